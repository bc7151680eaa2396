import { MAX_UNREAD_COUNTED, type NotificationKind } from '@reelbout/core';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { IconName } from '../ui';

export const KINDS: Record<NotificationKind, { icon: IconName; label: string; detail: string }> = {
  follower: { icon: 'people-outline', label: 'New followers', detail: 'When someone follows you' },
  request: { icon: 'person-add-outline', label: 'Follow requests', detail: 'While your profile is private' },
  showdown: { icon: 'trophy-outline', label: 'Weekly Showdown', detail: 'When voting opens' },
  tonight: {
    icon: 'moon-outline',
    label: "Tonight's pick",
    detail: 'Each evening at 7',
  },
};

export function describeUnread(count: number): string {
  return `${count < MAX_UNREAD_COUNTED ? count : `${MAX_UNREAD_COUNTED - 1}+`} unread`;
}

export function describeAge(createdAt: string, now: number): string {
  // Also for a time that is ahead of the device's clock.
  if (now - Date.parse(createdAt) < 60_000) return 'Just now';
  return `${formatDistanceStrict(createdAt, now, { roundingMethod: 'floor' })} ago`;
}
