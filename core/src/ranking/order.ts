import type { Title } from '../titles/title';
import { TIERS, type Canon, type CanonEntry, type Tier } from './canon';
import { AVERAGE_SCORE } from './scores';

export const MIN_TITLES_FOR_TIERS = 5;
const TIER_END_PERCENTS = [10, 30, 60, 85, 100];
const VIRTUAL_DRAW_INFORMATION = 0.25;

export function unvotedEntry(title: Title, slot: number): CanonEntry {
  return {
    titleId: title.id,
    title,
    rank: 0,
    displayScore: AVERAGE_SCORE,
    votes: 0,
    wins: 0,
    draws: 0,
    confidence: 0,
    tier: null,
    opponents: 0,
    information: VIRTUAL_DRAW_INFORMATION,
    slot,
  };
}

export function bestFirst(a: CanonEntry, b: CanonEntry): number {
  return b.displayScore - a.displayScore || b.votes - a.votes || (a.titleId < b.titleId ? -1 : 1);
}

/** Gives sorted entries their ranks and tiers. An entry that already has the right ones is kept. */
export function numberEntries(
  sorted: readonly CanonEntry[],
  slotCount: number,
): Pick<Canon, 'entries' | 'positions'> {
  const size = sorted.length;
  const tierEnds = TIER_END_PERCENTS.map((percent) => Math.round((size * percent) / 100));
  const entries = sorted.slice();
  const positions = new Int32Array(slotCount);
  for (let position = 0, tierIndex = 0; position < size;) {
    const score = sorted[position].displayScore;
    let lastTied = position;
    while (lastTied + 1 < size && sorted[lastTied + 1].displayScore === score) lastTied++;
    const middle = (position + lastTied) >> 1;
    while (middle >= tierEnds[tierIndex]) tierIndex++;
    const tier = size < MIN_TITLES_FOR_TIERS ? null : TIERS[tierIndex];
    for (; position <= lastTied; position++) {
      const entry = sorted[position];
      positions[entry.slot] = position;
      if (entry.rank !== position + 1 || entry.tier !== tier) {
        entries[position] = placed(entry, position + 1, tier);
      }
    }
  }
  return { entries, positions };
}

/** Spelled out because one tap can shift every entry, and Hermes spreads objects slowly. */
function placed(entry: CanonEntry, rank: number, tier: Tier | null): CanonEntry {
  const { titleId, title, displayScore, votes, wins, draws, confidence, opponents, information, slot } =
    entry;
  return {
    titleId,
    title,
    rank,
    displayScore,
    votes,
    wins,
    draws,
    confidence,
    tier,
    opponents,
    information,
    slot,
  };
}
