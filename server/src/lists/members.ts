import { randomUUID } from 'node:crypto';
import { MAX_LIST_MEMBERS } from '@reelbout/core';
import { and, eq, isNotNull } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { lockUser, type AccountHook } from '../accounts/users';
import type { Context } from '../platform/context';
import type { Database } from '../platform/database';
import { ApiError } from '../platform/errors';
import {
  lockList,
  ofMember,
  record,
  requireOwner,
  type Announcement,
  type Change,
  type Seat,
} from './change';
import { findInvite } from './queries';
import { deadInvite } from './refusals';
import { listMembers, listRemovals, lists, listTitles } from './tables';

const MAX_LISTS_PER_MEMBER = 200;

/** The user's row must be locked, and before the list's. */
export async function seatMember(tx: Database, listId: string, uid: string): Promise<void> {
  if ((await tx.$count(listMembers, eq(listMembers.listId, listId))) >= MAX_LIST_MEMBERS)
    throw new ApiError(409, 'list_full', `This list is full. It holds at most ${MAX_LIST_MEMBERS} members.`);
  if ((await tx.$count(listMembers, eq(listMembers.uid, uid))) >= MAX_LISTS_PER_MEMBER)
    throw new ApiError(
      409,
      'too_many_lists',
      `You can be in at most ${MAX_LISTS_PER_MEMBER} lists. Leave one first.`,
    );
  await tx.insert(listMembers).values({ listId, uid });
}

export async function joinList(
  { db, live }: Context,
  uid: string,
  { id, inviteCode }: { id: string; inviteCode: string },
): Promise<void> {
  const announce = await db.transaction(async (tx) => {
    await lockUser(tx, uid);
    const { list, seat } = await lockList(tx, id, uid);
    if (seat) return;
    if (list?.inviteCode !== inviteCode || !(await findInvite(tx, inviteCode, uid))) throw deadInvite();
    await seatMember(tx, id, uid);
    return record(tx, list, {});
  });
  announce?.(live);
}

/** Takes a member out with their votes. The list passes on if it was theirs, and ends with its last member. */
export async function leaveList({ tx, list, uid }: Seat): Promise<Change> {
  await tx.delete(listMembers).where(ofMember(listMembers, list.id, uid));
  await tx
    .update(listTitles)
    .set({ addedBy: null })
    .where(and(eq(listTitles.listId, list.id), eq(listTitles.addedBy, uid)));
  const [heir] = await tx
    .select({ uid: users.uid })
    .from(listMembers)
    .innerJoin(users, eq(users.uid, listMembers.uid))
    .where(eq(listMembers.listId, list.id))
    .orderBy(isNotNull(users.suspendedAt), listMembers.position)
    .limit(1);
  if (!heir) {
    await tx.delete(lists).where(eq(lists.id, list.id));
    return {};
  }
  // An order to stop their watch could be lost or overtaken between servers. A key that they never learn cannot.
  return { fields: { feedKey: randomUUID(), ownerUid: list.ownerUid === uid ? heir.uid : list.ownerUid } };
}

export async function removeMember(owner: Seat, { uid }: { uid: string }): Promise<Change | undefined> {
  requireOwner(owner, 'remove members');
  if (uid === owner.uid) throw new ApiError(400, 'bad_input', 'To remove yourself, leave the list.');
  const { seat } = await lockList(owner.tx, owner.list.id, uid);
  if (!seat) return;
  await owner.tx.insert(listRemovals).values({ listId: owner.list.id, uid });
  return leaveList(seat);
}

/** For an account that is being deleted. */
export function leaveAllLists({ live }: Context): AccountHook {
  return async (tx, uid) => {
    const memberships = await tx
      .select({ listId: listMembers.listId })
      .from(listMembers)
      .where(eq(listMembers.uid, uid))
      .orderBy(listMembers.listId);
    const announcements: Announcement[] = [];
    for (const { listId } of memberships) {
      const { seat } = await lockList(tx, listId, uid);
      if (seat) announcements.push(await record(tx, seat.list, await leaveList(seat)));
    }
    return () => announcements.forEach((announce) => announce(live));
  };
}
