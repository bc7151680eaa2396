import {
  INBOX_PAGE_SIZE,
  MAX_UNREAD_COUNTED,
  NOTIFICATION_KINDS,
  type InboxItem,
  type NotificationKind,
} from '@reelbout/core';
import { subDays } from 'date-fns';
import { and, desc, eq, isNull, lt, lte, not, or, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { isShownTo, personFor } from '../people/visibility';
import type { Context } from '../platform/context';
import { notifications } from './tables';

const KEPT_DAYS: Record<NotificationKind, number> = { follower: 90, request: 90, showdown: 7, tonight: 7 };

const { id, uid, kind, actorUid, subject, posterPath, service, read, withdrawn, createdAt } = notifications;

// These three go together, in a query that left-joins `users` on `isActor`.
export const isActor = eq(users.uid, actorUid);
export const isListed = and(not(withdrawn), or(isNull(actorUid), isShownTo(uid)));
export const newsColumns = {
  kind,
  subject,
  titleId: notifications.titleId,
  service,
  actor: sql<InboxItem['actor']>`case when ${actorUid} is not null then ${personFor(uid)} end`,
};

interface Inboxes {
  page(member: string, cursor?: number): Promise<{ items: InboxItem[]; cursor: number | null }>;
  unreadIds(member: string): Promise<number[]>;
  markRead(member: string, itemId: number): Promise<void>;
  markReadThrough(member: string, itemId: number): Promise<void>;
  purge(): Promise<void>;
}

export function createInboxes({ db, now }: Context): Inboxes {
  const isMine = eq(uid, sql.placeholder('member'));
  const readPage = db
    .select({ id, ...newsColumns, posterPath, read, createdAt })
    .from(notifications)
    .leftJoin(users, isActor)
    .where(and(isMine, isListed, lt(id, sql.placeholder('cursor'))))
    .orderBy(desc(id))
    .limit(INBOX_PAGE_SIZE + 1)
    .prepare('read_inbox');
  const readUnread = db
    .select({ id })
    .from(notifications)
    .leftJoin(users, isActor)
    .where(and(isMine, isListed, not(read)))
    .orderBy(desc(id))
    .limit(MAX_UNREAD_COUNTED)
    .prepare('read_unread');

  async function mark(member: string, which: SQL): Promise<void> {
    await db
      .update(notifications)
      .set({ read: true })
      .where(and(eq(uid, member), not(read), which));
  }

  return {
    async page(member, cursor) {
      const rows = await readPage.execute({ member, cursor: cursor ?? Number.MAX_SAFE_INTEGER });
      const items = rows
        .slice(0, INBOX_PAGE_SIZE)
        .map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
      return { items, cursor: rows.length > items.length ? items[items.length - 1].id : null };
    },
    unreadIds: async (member) => (await readUnread.execute({ member })).map((row) => row.id),
    markRead: (member, itemId) => mark(member, eq(id, itemId)),
    markReadThrough: (member, itemId) => mark(member, lte(id, itemId)),
    async purge() {
      const expired = NOTIFICATION_KINDS.map((each) =>
        and(eq(kind, each), lte(createdAt, subDays(now(), KEPT_DAYS[each]))),
      );
      await db.delete(notifications).where(or(...expired));
    },
  };
}
