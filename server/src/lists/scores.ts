import { buildCanon, type Opinion, type Title } from '@reelbout/core';
import { eq } from 'drizzle-orm';
import type { Database } from '../platform/database';
import { ofMember, type Seat } from './change';
import { listMembers, listTitles, listVotes } from './tables';

type StoredVote = Pick<typeof listVotes.$inferSelect, 'id' | 'leftId' | 'rightId' | 'result' | 'retracted'>;
type StoredOpinion = Pick<typeof listMembers.$inferSelect, 'uid' | 'scores' | 'unseenIds'>;

export async function readTitles({ tx, list }: Seat): Promise<Title[]> {
  const rows = await tx
    .select({ title: listTitles.title })
    .from(listTitles)
    .where(eq(listTitles.listId, list.id))
    .orderBy(listTitles.position);
  return rows.map(({ title }) => title);
}

/** Oldest first, with those that were taken back. */
export function readVotes(db: Database, listId: string, uid: string): Promise<StoredVote[]> {
  const { id, leftId, rightId, result, retracted } = listVotes;
  return db
    .select({ id, leftId, rightId, result, retracted })
    .from(listVotes)
    .where(ofMember(listVotes, listId, uid))
    .orderBy(listVotes.version);
}

export function opinionOf({ uid, scores, unseenIds }: StoredOpinion, titles: Title[]): Opinion {
  return { uid, unseenIds, scores: titles.map(({ id }) => scores[id] ?? null) };
}

/** Fits one member's scores to their votes, and saves them with the seat's unseen titles. */
export async function refit(seat: Seat, titles: Title[], votes?: StoredVote[]): Promise<Opinion> {
  const { tx, list, uid, unseenIds } = seat;
  const unseen = new Set(unseenIds);
  const { entries } = buildCanon(
    titles.filter(({ id }) => !unseen.has(id)),
    (votes ?? (await readVotes(tx, list.id, uid))).filter(({ retracted }) => !retracted),
  );
  const scores = Object.fromEntries(
    entries
      .filter((entry) => entry.votes > 0)
      .map((entry) => [entry.titleId, Math.round(entry.displayScore * 100) / 100]),
  );
  await tx
    .update(listMembers)
    .set({ scores, unseenIds })
    .where(ofMember(listMembers, list.id, uid));
  return opinionOf({ uid, scores, unseenIds }, titles);
}
