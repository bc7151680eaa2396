import { countOf, type ListVote } from '@reelbout/core';
import { and, eq, not } from 'drizzle-orm';
import { ApiError } from '../platform/errors';
import { ofMember, type Change, type Seat } from './change';
import { readTitleIds, readVotes, refit } from './scores';
import { listVotes } from './tables';

const MAX_VOTES_PER_MEMBER = 4_000;

function requireListed(listedIds: string[], ...titleIds: string[]): void {
  if (!titleIds.every((titleId) => listedIds.includes(titleId)))
    throw new ApiError(409, 'not_in_list', "That title isn't in the list any more.");
}

export async function castVote(
  seat: Seat,
  { voteId, leftId, rightId, result }: ListVote,
): Promise<Change | undefined> {
  const { tx, list, uid } = seat;
  const votes = await readVotes(tx, list.id, uid);
  if (votes.some(({ id }) => id === voteId)) return;
  if (votes.length >= MAX_VOTES_PER_MEMBER) {
    const message = `You can cast at most ${countOf(MAX_VOTES_PER_MEMBER, 'vote')} in one list.`;
    throw new ApiError(409, 'too_many_votes', message);
  }
  const listedIds = await readTitleIds(seat);
  requireListed(listedIds, leftId, rightId);
  const vote = { id: voteId, leftId, rightId, result, retracted: false };
  await tx.insert(listVotes).values({ ...vote, listId: list.id, uid, version: list.version });
  return { opinion: await refit(seat, listedIds, [...votes, vote]) };
}

export async function undoVote(seat: Seat, { voteId }: { voteId: string }): Promise<Change | undefined> {
  const { rowCount } = await seat.tx
    .update(listVotes)
    .set({ retracted: true })
    .where(
      and(ofMember(listVotes, seat.list.id, seat.uid), eq(listVotes.id, voteId), not(listVotes.retracted)),
    );
  if (rowCount) return { opinion: await refit(seat, await readTitleIds(seat)) };
}

export async function markSeen(
  seat: Seat,
  { titleId, seen }: { titleId: string; seen: boolean },
): Promise<Change | undefined> {
  if (seat.unseenIds.includes(titleId) !== seen) return;
  const listedIds = await readTitleIds(seat);
  requireListed(listedIds, titleId);
  // Going by the titles drops the marks on removed ones, which keeps the marks bounded.
  const unseenIds = listedIds.filter((id) => (id === titleId ? !seen : seat.unseenIds.includes(id)));
  return { opinion: await refit({ ...seat, unseenIds }, listedIds) };
}
