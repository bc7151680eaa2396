import type { TypeFilter } from '../titles/title';
import { entriesOfType, type Canon, type CanonEntry } from './canon';
import { onRandomSides, openContest, type Couple, type Pair, type PairOptions } from './contest';
import { gainOf, shortlist } from './gain';
import { timesMet } from './meetings';
import { POINTS_PER_LOG, varianceFrom } from './scores';

export interface TopTenProgress {
  /** From 0 to 1, and 1 only when settled. An upset can lower it. */
  share: number;
  settled: boolean;
}

const TOP = 10;
/** A gap of this many standard deviations is taken as real. */
const CLEAR_GAP = 2;
/** About a dozen even votes. A title this well known that is still at the cut is simply a close call. */
const ENOUGH_INFORMATION = 3;
/** How fast doubt fades with distance from the cut, in standard deviations. */
const FOCUS = 0.6;
const CONTENDERS_PER_CHOICE = 6;

const REASONS: Record<TypeFilter, string> = {
  all: 'Could change your top ten',
  film: 'Could change your top ten films',
  tv: 'Could change your top ten shows',
};

/**
 * Asks first who belongs in the top ten, then in what order. No pair is asked twice, so it always ends.
 * Null once the top ten is settled, or when the one question left is `previous`.
 */
export function chooseTopTenPair(canon: Canon, options: PairOptions): Pair | null {
  const { random, type = 'all' } = options;
  const pool = entriesOfType(canon, type);
  const contest = openContest(canon, options);

  const doubts = pool.map(doubtMeter(canon, pool));
  const needAt = (position: number): number =>
    doubts[position] && doubts[position] * varianceFrom(pool[position].information) ** 2;
  const positions = shortlist(pool.length, needAt);
  const contenders = positions.filter(needAt).sort((a, b) => needAt(b) - needAt(a));
  for (const i of contenders.slice(0, CONTENDERS_PER_CHOICE)) {
    for (const j of positions) {
      if (isNewPair(canon, pool[i], pool[j])) {
        contest.offer(pool[i], pool[j], gainOf(pool[i], doubts[i], pool[j], doubts[j]));
      }
    }
  }
  if (!contest.winner()) {
    for (const [a, b] of unorderedNeighbors(canon, pool)) contest.offer(a, b, gainOf(a, 1, b, 1));
  }
  const couple = contest.winner();
  return couple && { ...onRandomSides(couple, 'neighbors', REASONS[type], random), settles: type };
}

export function topTenProgress(canon: Canon, type: TypeFilter = 'all'): TopTenProgress {
  const pool = entriesOfType(canon, type);
  const doubtAbout = doubtMeter(canon, pool);
  // Work is counted in rough votes: the titles around the cut take several times as many as the rest.
  let whole = 3 * Math.min(TOP, pool.length - 1);
  let left = 3 * unorderedNeighbors(canon, pool).length;
  if (pool.length > TOP) {
    pool.forEach((entry, position) => {
      const work = position < 2 * TOP ? 4 : 1;
      whole += work;
      if (doubtAbout(entry) > 0)
        left += work * (entry.votes === 0 ? 1 : 1 - entry.information / ENOUGH_INFORMATION);
    });
  }
  return left === 0 ? { share: 1, settled: true } : { share: 1 - left / whole, settled: false };
}

export function canChangeTopTen(canon: Canon, type: TypeFilter, a: CanonEntry, b: CanonEntry): boolean {
  const pool = entriesOfType(canon, type);
  return (
    [a, b].some(doubtMeter(canon, pool)) ||
    unorderedNeighbors(canon, pool).some((couple) => couple.includes(a) && couple.includes(b))
  );
}

function isNewPair(canon: Canon, a: CanonEntry, b: CanonEntry): boolean {
  return a !== b && (a.votes === 0 || timesMet(canon.meetings, a.slot, b.slot) === 0);
}

/** Measures, from 0 to 1, the doubt about which side of the cut after tenth place a title belongs on. */
function doubtMeter(canon: Canon, pool: CanonEntry[]): (entry: CanonEntry) => number {
  if (pool.length <= TOP) return () => 0;
  const cut = (pool[TOP - 1].displayScore + pool[TOP].displayScore) / 2;
  const gatekeepers = pool.slice(TOP - 3, TOP + 3);
  return (entry) => {
    if (entry.information >= ENOUGH_INFORMATION) return 0;
    const gap = (entry.displayScore - cut) / POINTS_PER_LOG;
    const squaredDeviations = (gap * gap) / varianceFrom(entry.information);
    // A title is never ruled out before something has at least held it to a draw.
    const unbeatenOutsider = gap < 0 && entry.wins === entry.votes;
    if (squaredDeviations >= CLEAR_GAP * CLEAR_GAP && !unbeatenOutsider) return 0;
    const mayHaveMetAll = entry.opponents >= gatekeepers.length - 1;
    if (mayHaveMetAll && !gatekeepers.some((other) => isNewPair(canon, entry, other))) return 0;
    return Math.exp(-squaredDeviations / (2 * FOCUS * FOCUS));
  };
}

/** Neighbours down to eleventh place that have not met and are not clearly apart. */
function unorderedNeighbors(canon: Canon, pool: CanonEntry[]): Couple[] {
  const couples = pool.slice(1, TOP + 1).map((entry, above): Couple => [pool[above], entry]);
  return couples.filter(([a, b]) => {
    const deviation = POINTS_PER_LOG * Math.sqrt(varianceFrom(a.information) + varianceFrom(b.information));
    return a.displayScore - b.displayScore < CLEAR_GAP * deviation && isNewPair(canon, a, b);
  });
}
