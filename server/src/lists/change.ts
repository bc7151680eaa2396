import { listChannel, type Opinion } from '@reelbout/core';
import { and, eq, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Context } from '../platform/context';
import type { Database } from '../platform/database';
import { forbidden } from '../platform/errors';
import type { Live } from '../platform/live';
import { listGone, notAMember } from './refusals';
import { listMembers, lists } from './tables';

export type ListRow = typeof lists.$inferSelect;

/** A member's hold on a list that is locked. */
export interface Seat {
  tx: Database;
  list: ListRow;
  uid: string;
  unseenIds: string[];
}

/** What an edit did. One that changed nothing gives undefined. */
export interface Change {
  /** New values for the list's own row. */
  fields?: Partial<ListRow>;
  /** Given if it is all that changed. */
  opinion?: Opinion;
}

export type Edit = (seat: Seat) => Promise<Change | undefined>;
export type Announcement = (live: Live) => void;

export function ofMember(
  table: Record<'listId' | 'uid', PgColumn>,
  listId: string,
  uid: string,
): SQL | undefined {
  return and(eq(table.listId, listId), eq(table.uid, uid));
}

export function requireOwner({ list, uid }: Seat, deed: string): void {
  if (list.ownerUid !== uid) throw forbidden(`Only the list's owner can ${deed}.`);
}

/** Locks the list, if there is one, and seats the member, if they are one. */
export async function lockList(
  tx: Database,
  id: string,
  uid: string,
): Promise<{ list?: ListRow; seat?: Seat }> {
  const [list] = await tx.select().from(lists).where(eq(lists.id, id)).for('update');
  // A statement of its own, so that it sees what the last holder of the lock did.
  const [member] = await tx
    .select({ unseenIds: listMembers.unseenIds })
    .from(listMembers)
    .where(ofMember(listMembers, id, uid));
  return { list, seat: list && member && { tx, list, uid, ...member } };
}

/** Gives the list its next version, and what to tell its sockets once that has committed. */
export async function record(tx: Database, list: ListRow, change: Change | undefined): Promise<Announcement> {
  if (!change) return () => {};
  const version = list.version + 1;
  await tx
    .update(lists)
    .set({ ...change.fields, version })
    .where(eq(lists.id, list.id));
  return (live) => live.publish(listChannel, list.feedKey, { version, opinion: change.opinion });
}

/** Makes a member's edit under the list's lock, then tells its sockets. */
export async function editList({ db, live }: Context, id: string, uid: string, edit: Edit): Promise<void> {
  const announce = await db.transaction(async (tx) => {
    const { list, seat } = await lockList(tx, id, uid);
    if (!seat) throw list ? notAMember() : listGone();
    return record(tx, seat.list, await edit(seat));
  });
  announce(live);
}
