import { once } from 'node:events';
import { describeNews } from '@reelbout/core';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { sessions, users } from '../accounts/tables';
import type { Context } from '../platform/context';
import { isActor, isListed, newsColumns } from './inbox';
import type { Push, PushSender } from './pushSender';
import { notifications, pushTokens } from './tables';

const SEND_TIMEOUT_MS = 10_000;

export interface Pusher {
  /** Pushes committed items to their members' devices. It never rejects, so nobody has to wait for it. */
  push(itemIds: number[]): Promise<void>;
  /** Waits for the pushes under way. */
  drain(): Promise<void>;
}

export function createPusher({ db, logger, now }: Context, sender: PushSender | undefined): Pusher {
  const underWay = new Set<Promise<void>>();

  async function pushesFor(itemIds: number[]): Promise<Push[]> {
    const rows = await db
      .select({
        token: pushTokens.token,
        platform: pushTokens.platform,
        uid: notifications.uid,
        itemId: notifications.id,
        ...newsColumns,
      })
      .from(notifications)
      .innerJoin(sessions, and(eq(sessions.uid, notifications.uid), gt(sessions.expiresAt, now())))
      .innerJoin(pushTokens, eq(pushTokens.sessionId, sessions.id))
      .leftJoin(users, isActor)
      .where(and(inArray(notifications.id, itemIds), isListed));
    return rows.map(({ token, platform, uid, itemId, ...news }) => ({
      token,
      platform,
      message: { uid, itemId, ...describeNews(news) },
    }));
  }

  async function send(itemIds: number[]): Promise<void> {
    if (!sender || itemIds.length === 0) return;
    const pushes = await pushesFor(itemIds);
    if (pushes.length === 0) return;
    const signal = AbortSignal.timeout(SEND_TIMEOUT_MS);
    const outcome = await Promise.race([sender.send(pushes, signal), once(signal, 'abort').then(() => null)]);
    if (outcome === null) throw signal.reason;
    if (outcome.deadTokens.length > 0)
      await db.delete(pushTokens).where(inArray(pushTokens.token, outcome.deadTokens));
  }

  return {
    push(itemIds) {
      const sending = send(itemIds)
        .catch((err) => logger.warn({ err }, 'push failed'))
        .finally(() => underWay.delete(sending));
      underWay.add(sending);
      return sending;
    },
    drain: async () => void (await Promise.all(underWay)),
  };
}
