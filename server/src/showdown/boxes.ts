import { randomInt } from 'node:crypto';
import { matchesInRound, type RoundCounts, type ShowdownMatch } from '@reelbout/core';
import { eq } from 'drizzle-orm';
import type { Database } from '../platform/database';
import { ballotBoxes } from './tables';

const BOXES_PER_ROUND = 64;

const boxesPerMatch = (round: number): number => BOXES_PER_ROUND / matchesInRound(round);

export const anySlot = (round: number): number => randomInt(boxesPerMatch(round));

export async function setOutBoxes(
  tx: Database,
  showdownId: string,
  round: number,
  matches: ShowdownMatch[],
): Promise<void> {
  const slots = [...Array(boxesPerMatch(round)).keys()];
  const boxes = matches.flatMap(({ a, b }, match) =>
    slots.map((slot) => ({ showdownId, round, match, slot, leftId: a, rightId: b })),
  );
  await tx.insert(ballotBoxes).values(boxes);
}

/** Waits for the ballots under way, takes the boxes away, and gives what was in them. */
export async function collectBoxes(tx: Database, showdownId: string): Promise<RoundCounts> {
  const boxes = await tx.delete(ballotBoxes).where(eq(ballotBoxes.showdownId, showdownId)).returning();
  const counts: RoundCounts = [];
  for (const { match, votesLeft, votesRight } of boxes) {
    const [left, right] = counts[match] ?? [0, 0];
    counts[match] = [left + votesLeft, right + votesRight];
  }
  return counts;
}
