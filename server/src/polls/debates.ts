import { summaryOf, type Title } from '@reelbout/core';
import type { Database } from '../platform/database';
import { polls } from './tables';

export interface DebateSeed {
  left: Title;
  right: Title;
  question?: string;
  open: boolean;
}

/** A debate is known by its two titles in either order, so saving it again keeps its link, sides and votes. */
export async function saveDebates(db: Database, seeds: DebateSeed[], now: Date): Promise<void> {
  for (const [position, { left, right, question = null, open }] of seeds.entries()) {
    await db
      .insert(polls)
      .values({
        pair: [left.id, right.id].sort().join(' '),
        titles: [summaryOf(left), summaryOf(right)],
        // Debates are listed newest first, which this makes the order given.
        createdAt: new Date(now.getTime() - position),
        question,
        open,
      })
      .onConflictDoUpdate({ target: polls.pair, set: { question, open } });
  }
}
