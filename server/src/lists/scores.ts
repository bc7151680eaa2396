import { buildCanon, type Opinion, type Title } from '@reelbout/core';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../platform/database';
import { ofMember, type Seat } from './change';
import { listMembers, listTitles, listVotes } from './tables';

type StoredVote = Pick<typeof listVotes.$inferSelect, 'id' | 'leftId' | 'rightId' | 'result' | 'retracted'>;
type VoteTuple = [string, string, string, StoredVote['result'], boolean];
type StoredOpinion = Pick<typeof listMembers.$inferSelect, 'uid' | 'scores' | 'unseenIds'>;

export async function readTitleIds({ tx, list }: Seat): Promise<string[]> {
  const [{ ids }] = await tx
    .select({ ids: sql<string[] | null>`json_agg(${listTitles.titleId} order by ${listTitles.position})` })
    .from(listTitles)
    .where(eq(listTitles.listId, list.id));
  return ids ?? [];
}

/** Oldest first, with those that were taken back. They come as one value, since rows cost more to read than to fit. */
export async function readVotes(db: Database, listId: string, uid: string): Promise<StoredVote[]> {
  const tuple = sql`json_build_array(
    ${listVotes.id}, ${listVotes.leftId}, ${listVotes.rightId}, ${listVotes.result}, ${listVotes.retracted})`;
  const [{ votes }] = await db
    .select({ votes: sql<VoteTuple[] | null>`json_agg(${tuple} order by ${listVotes.version})` })
    .from(listVotes)
    .where(ofMember(listVotes, listId, uid));
  return (votes ?? []).map(([id, leftId, rightId, result, retracted]) => ({
    id,
    leftId,
    rightId,
    result,
    retracted,
  }));
}

export function opinionOf({ uid, scores, unseenIds }: StoredOpinion, titleIds: string[]): Opinion {
  return { uid, unseenIds, scores: titleIds.map((id) => scores[id] ?? null) };
}

/** Fits one member's scores to their votes, and saves them with the seat's unseen titles. */
export async function refit(seat: Seat, titleIds: string[], votes?: StoredVote[]): Promise<Opinion> {
  const { tx, list, uid, unseenIds } = seat;
  const unseen = new Set(unseenIds);
  const { entries } = buildCanon(
    // The fit reads nothing of a title but its id.
    titleIds.filter((id) => !unseen.has(id)).map((id) => ({ id }) as Title),
    (votes ?? (await readVotes(tx, list.id, uid))).filter(({ retracted }) => !retracted),
  );
  const scores: StoredOpinion['scores'] = {};
  for (const entry of entries)
    if (entry.votes > 0) scores[entry.titleId] = Math.round(entry.displayScore * 100) / 100;
  await tx
    .update(listMembers)
    .set({ scores, unseenIds })
    .where(ofMember(listMembers, list.id, uid));
  return opinionOf({ uid, scores, unseenIds }, titleIds);
}
