import { FINAL_ROUND, roundAt, summaryOf, type Title } from '@reelbout/core';
import { eq } from 'drizzle-orm';
import type { Database } from '../platform/database';
import { ballotBoxes, showdowns } from './tables';

export interface ShowdownSeed {
  id: string;
  theme: string;
  /** In the order of seeding. */
  titles: Title[];
}

export type SaveOutcome = 'added' | 'replaced' | 'unchanged' | 'over' | 'has_votes';

const lineUp = ({ theme, titles }: ShowdownSeed): string => [...titles.map(({ id }) => id), theme].join();

/** Schedules a Showdown inside the caller's transaction. One that has votes, or whose week is over, is left as it is. */
export async function saveShowdown(tx: Database, seed: ShowdownSeed, now: Date): Promise<SaveOutcome> {
  const { id, theme } = seed;
  const itsBoxes = eq(ballotBoxes.showdownId, id);
  const [stored] = await tx.select().from(showdowns).where(eq(showdowns.id, id)).for('update');
  if (stored) {
    if (lineUp(stored) === lineUp(seed)) return 'unchanged';
    // The locks keep a first ballot from slipping in between this look and the rewrite.
    const boxes = await tx.select().from(ballotBoxes).where(itsBoxes).for('update');
    const counts = [...stored.results.flat(2), ...boxes.map((box) => box.votesLeft + box.votesRight)];
    if (counts.some((count) => count > 0)) return 'has_votes';
  }
  if (roundAt(id, now.getTime()) > FINAL_ROUND) return 'over';

  const scheduled = { theme, titles: seed.titles.map(summaryOf), opened: false, results: [] };
  await tx.delete(ballotBoxes).where(itsBoxes);
  await tx
    .insert(showdowns)
    .values({ id, ...scheduled })
    .onConflictDoUpdate({ target: showdowns.id, set: scheduled });
  return stored ? 'replaced' : 'added';
}
