import type { Title } from '../titles/title';
import { entriesOfType, findEntry, type Canon, type CanonEntry } from './canon';
import { isPrevious, onRandomSides, openContest, type Couple, type Pair, type PairOptions } from './contest';
import { gainOf, shortlist } from './gain';
import { timesMet } from './meetings';
import { closenessReason, genreReason, RANDOM_REASON, shareGenre } from './reasons';

const NEIGHBOR_SHARE = 0.5;
const GENRE_SHARE = 0.3;
const PARTNERS_EACH_WAY = 3;
const MAX_DISTANCE = 25;
const TOP_BONUS = 1.3;
const TOP_WIDTH = 20;
const BOTTOM_WEIGHT = 0.2;
const BOTTOM_SHARE = 0.3;

/** The next matchup: half are neighbours, three in ten share a genre, and the rest are random. */
export function choosePair(canon: Canon, options: PairOptions): Pair | null {
  const { previous, random, type = 'all' } = options;
  const pool = entriesOfType(canon, type);
  if (pool.length < 2 || (pool.length === 2 && isPrevious(pool[0], pool[1], previous))) return null;

  const roll = random();
  if (roll < NEIGHBOR_SHARE) {
    const couple = bestNearby(canon, pool, options, () => true);
    const reason = couple && closenessReason(canon, ...couple);
    if (reason) return onRandomSides(couple, 'neighbors', reason, random);
  }
  if (roll < NEIGHBOR_SHARE + GENRE_SHARE) {
    const couple = bestNearby(canon, pool, options, shareGenre);
    const reason = couple && genreReason(couple[0].title, couple[1].title);
    if (reason) return onRandomSides(couple, 'genre', reason, random);
  }
  return onRandomSides(randomCouple(pool, options), 'random', RANDOM_REASON, random);
}

/** Rank now: one title against the nearest score among those that it has faced least. */
export function choosePairFor(canon: Canon, titleId: string, options: PairOptions): Pair | null {
  const entry = findEntry(canon, titleId);
  if (!entry) return null;
  let best: CanonEntry | undefined;
  let bestGap = Infinity;
  let fewest = Infinity;
  for (const other of entriesOfType(canon, options.type ?? 'all')) {
    const gap = Math.abs(other.displayScore - entry.displayScore);
    if ((fewest === 0 && gap >= bestGap) || other === entry || isPrevious(entry, other, options.previous))
      continue;
    const met = timesMet(canon.meetings, entry.slot, other.slot);
    if (met < fewest || (met === fewest && gap < bestGap)) [best, bestGap, fewest] = [other, gap, met];
  }
  if (!best) return null;
  const reason = closenessReason(canon, entry, best) ?? 'Finding its place in your ranking';
  return onRandomSides([entry, best], 'neighbors', reason, options.random);
}

/** Doubt matters most at the top, and least at the very bottom. */
function weightAt(position: number, size: number): number {
  const depth = position / TOP_WIDTH;
  const base = Math.min(1, BOTTOM_WEIGHT + (size - position) / (size * BOTTOM_SHARE));
  return base + TOP_BONUS / (1 + depth * depth * depth * depth);
}

/** The most useful couple of a shortlisted title and one of the nearest that `qualify` above or below it. */
function bestNearby(
  canon: Canon,
  pool: CanonEntry[],
  options: PairOptions,
  qualify: (a: Title, b: Title) => boolean,
): Couple | null {
  const contest = openContest(canon, options);
  for (const position of shortlist(pool.length, (at) => -pool[at].information)) {
    const entry = pool[position];
    const weight = weightAt(position, pool.length);
    for (let direction = -1; direction <= 1; direction += 2) {
      for (let distance = 1, found = 0; distance <= MAX_DISTANCE && found < PARTNERS_EACH_WAY; distance++) {
        const at = position + direction * distance;
        if (at < 0 || at >= pool.length) break;
        if (!qualify(entry.title, pool[at].title)) continue;
        found++;
        contest.offer(entry, pool[at], gainOf(entry, weight, pool[at], weightAt(at, pool.length)));
      }
    }
  }
  return contest.winner();
}

/** Uniform over every pair but the previous one. */
function randomCouple(pool: CanonEntry[], { previous, random }: PairOptions): Couple {
  const coupleAt = (index: number): Couple => {
    const high = Math.floor((1 + Math.sqrt(1 + 8 * index)) / 2);
    return [pool[index - (high * (high - 1)) / 2], pool[high]];
  };
  const count = (pool.length * (pool.length - 1)) / 2;
  const index = Math.floor(random() * count);
  if (!isPrevious(...coupleAt(index), previous)) return coupleAt(index);
  return coupleAt((index + 1 + Math.floor(random() * (count - 1))) % count);
}
