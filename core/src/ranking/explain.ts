import { findEntry, type Canon, type CanonEntry } from './canon';
import { POINTS_PER_LOG } from './scores';
import { countsIn, type CountedVote } from './tally';
import type { Vote } from './vote';

export interface RankRange {
  best: number;
  worst: number;
}

/** A vote, seen from the side of one of its titles. */
export interface Bout<V = Vote> {
  vote: V;
  opponent: CanonEntry;
  outcome: 'win' | 'draw' | 'loss';
}

/** Each list starts with the best opponent. */
export interface RankExplanation<V = Vote> {
  wins: Bout<V>[];
  draws: Bout<V>[];
  losses: Bout<V>[];
  /** Wins over titles ranked higher, and losses to titles ranked lower. */
  contradicted: Bout<V>[];
}

/** Half the range, in standard deviations of the title's score. Calibrated by the `votes` benchmark. */
const RANGE_DEVIATIONS = 1.28;
/** How softly another title counts as above or below a score, in standard deviations of its own. */
const BLUR = 0.4;

/** The ranks that a title most likely lies between. One with no votes could be anywhere. */
export function likelyRankRange(canon: Canon, titleId: string): RankRange {
  const entry = findEntry(canon, titleId);
  if (!entry?.votes) return { best: 1, worst: canon.entries.length + (entry ? 0 : 1) };

  const deviationOf = (of: CanonEntry): number =>
    POINTS_PER_LOG * Math.sqrt(canon.dispersion / of.information);
  const reach = RANGE_DEVIATIONS * deviationOf(entry);
  let best = 1;
  let worst = 1;
  for (const other of canon.entries) {
    if (other === entry) continue;
    const lead = entry.displayScore - other.displayScore;
    const blur = BLUR * deviationOf(other);
    best += 1 / (1 + Math.exp((lead + reach) / blur));
    worst += 1 / (1 + Math.exp((lead - reach) / blur));
  }
  return { best: Math.min(entry.rank, Math.round(best)), worst: Math.max(entry.rank, Math.round(worst)) };
}

/** The votes behind a title's rank. Those that rest, or count in a list, are left out as they are in the fit. */
export function explainRank<V extends CountedVote>(
  canon: Canon,
  titleId: string,
  votes: Iterable<V>,
): RankExplanation<V> {
  const entry = findEntry(canon, titleId);
  if (!entry) return { wins: [], draws: [], losses: [], contradicted: [] };

  const bouts: Bout<V>[] = [];
  for (const vote of votes) {
    if (vote.leftId !== titleId && vote.rightId !== titleId) continue;
    const side = vote.leftId === titleId ? 'left' : 'right';
    const opponent = findEntry(canon, side === 'left' ? vote.rightId : vote.leftId);
    if (!opponent || !countsIn(vote, null)) continue;
    const outcome = vote.result === 'draw' ? 'draw' : vote.result === side ? 'win' : 'loss';
    bouts.push({ vote, opponent, outcome });
  }
  bouts.sort((a, b) => a.opponent.rank - b.opponent.rank);
  return {
    wins: bouts.filter(({ outcome }) => outcome === 'win'),
    draws: bouts.filter(({ outcome }) => outcome === 'draw'),
    losses: bouts.filter(({ outcome }) => outcome === 'loss'),
    contradicted: bouts.filter(
      ({ outcome, opponent }) => outcome === (opponent.rank < entry.rank ? 'win' : 'loss'),
    ),
  };
}
