import { randomInt } from 'node:crypto';
import type { ListKind } from '@reelbout/core';
import { eq } from 'drizzle-orm';
import { refuseOffensive } from '../accounts/offensiveWords';
import { lockUser } from '../accounts/users';
import type { Database } from '../platform/database';
import { ApiError } from '../platform/errors';
import { lockList, requireOwner, type Change, type Seat } from './change';
import { seatMember } from './members';
import { listRemovals, lists } from './tables';

const INVITE_CODE_LENGTH = 10;
/** Without the characters that look like others. */
const INVITE_ALPHABET = '23456789abcdefghjkmnpqrstuvwxyz';

export function newInviteCode(): string {
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
  ).join('');
}

export async function createList(
  db: Database,
  uid: string,
  list: { id: string; name: string; kind: ListKind },
): Promise<void> {
  refuseOffensive(list.name, 'name');
  await db.transaction(async (tx) => {
    await lockUser(tx, uid);
    const { rowCount } = await tx
      .insert(lists)
      .values({ ...list, ownerUid: uid, inviteCode: newInviteCode() })
      .onConflictDoNothing({ target: lists.id });
    if (rowCount) await seatMember(tx, list.id, uid);
    else if (!(await lockList(tx, list.id, uid)).seat)
      throw new ApiError(409, 'taken_id', 'Another list has that id.');
  });
}

export async function renameList(seat: Seat, { name }: { name: string }): Promise<Change> {
  requireOwner(seat, 'rename it');
  refuseOffensive(name, 'name');
  return { fields: { name } };
}

export async function renewInvite(seat: Seat, inviteCode: string): Promise<Change> {
  requireOwner(seat, 'replace its invite');
  await seat.tx.delete(listRemovals).where(eq(listRemovals.listId, seat.list.id));
  return { fields: { inviteCode } };
}

export async function deleteList(seat: Seat): Promise<Change> {
  requireOwner(seat, 'delete it');
  await seat.tx.delete(lists).where(eq(lists.id, seat.list.id));
  return {};
}
