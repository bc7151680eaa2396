import { EVERY_INBOX, inboxChannel, notificationEndpoints as endpoints } from '@reelbout/core';
import type { Context, Feature } from '../platform/context';
import { ownFeed } from '../platform/live';
import { route } from '../platform/route';
import { tellEveryoneJob } from './everyone';
import { createInboxes } from './inbox';
import { nightlyJobs } from './nightly';
import { createPusher } from './pusher';
import type { PushSender } from './pushSender';
import { registerPushToken } from './pushTokens';
import { queuedJob } from './queue';
import { readToggles, setToggle } from './toggles';
import type { PickTonight } from './tonightPick';

export function notificationsFeature(
  context: Context,
  pickTonight: PickTonight,
  sender?: PushSender,
): Feature {
  const { db, live } = context;
  const inboxes = createInboxes(context);
  const pusher = createPusher(context, sender);
  const announce = (uid: string): void => live.publish(inboxChannel, uid, {});
  return {
    routes: [
      route(endpoints.inbox, ({ viewer, input }) => inboxes.page(viewer.uid, input.cursor)),
      route(endpoints.unread, async ({ viewer }) => ({ ids: await inboxes.unreadIds(viewer.uid) })),
      route(endpoints.markRead, async ({ viewer, input }) => {
        await inboxes.markRead(viewer.uid, input.id);
        announce(viewer.uid);
        return {};
      }),
      route(endpoints.markAllRead, async ({ viewer, input }) => {
        await inboxes.markReadThrough(viewer.uid, input.throughId);
        announce(viewer.uid);
        return {};
      }),
      route(endpoints.toggles, ({ viewer }) => readToggles(db, viewer.uid)),
      route(endpoints.setToggle, async ({ viewer, input }) => {
        await setToggle(db, viewer.uid, input.kind, input.enabled);
        return {};
      }),
      route(endpoints.registerPush, async ({ viewer, input }) => {
        await registerPushToken(db, viewer.sessionId, input);
        return {};
      }),
    ],
    feeds: [ownFeed(inboxChannel, EVERY_INBOX)],
    jobs: [
      queuedJob('announce_inbox', async ({ uid, freshId }) => {
        announce(uid);
        if (freshId) void pusher.push([freshId]);
      }),
      tellEveryoneJob(context, pusher),
      ...nightlyJobs(context, pickTonight, pusher),
      { name: 'purge_notifications', schedule: '25 * * * *', run: inboxes.purge },
    ],
    stop: pusher.drain,
  };
}
