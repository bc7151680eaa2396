import { EVERY_INBOX, inboxChannel, notificationEndpoints as endpoints } from '@reelbout/core';
import { call, feed, MEMBERS, onlyOwner } from '../rules';

export const rules = [
  call(endpoints.inbox, MEMBERS),
  call(endpoints.unread, MEMBERS),
  call(endpoints.markRead, MEMBERS, () => ({ id: 1 })),
  call(endpoints.markAllRead, MEMBERS, () => ({ throughId: 1 })),
  call(endpoints.toggles, MEMBERS),
  call(endpoints.setToggle, MEMBERS, () => ({ kind: 'tonight', enabled: false })),
  call(endpoints.registerPush, MEMBERS, () => ({ token: 'a-phone', platform: 'ios' })),
  feed(inboxChannel, onlyOwner('forbidden'), ({ owner }) => owner.uid),
  feed(inboxChannel, MEMBERS, () => EVERY_INBOX),
];
