import { entriesOfType, findEntry, type Canon, type CanonEntry } from './canon';
import { isPrevious, onRandomSides, openContest, type Couple, type PairOptions } from './contest';
import { timesMet } from './meetings';
import { closenessReason, genreReason, RANDOM_REASON, type Pair } from './reasons';
import { winChance } from './scores';

const NEIGHBOR_SHARE = 0.5;
const GENRE_SHARE = 0.3;
const NEIGHBOR_REACH = 3;
const GENRE_REACH = 3;
const TOP_ANCHORS = 40;
const OTHER_ANCHORS = 60;

/** The next matchup: half are neighbours, three in ten share a genre, and the rest are random. */
export function choosePair(canon: Canon, options: PairOptions): Pair | null {
  const { previous, random, type = 'all' } = options;
  const pool = entriesOfType(canon, type);
  if (pool.length < 2 || (pool.length === 2 && isPrevious(pool[0], pool[1], previous))) return null;

  const roll = random();
  if (roll < NEIGHBOR_SHARE) {
    const couple = bestNeighbors(canon, pool, options);
    const reason = couple && closenessReason(canon, ...couple);
    if (reason) return onRandomSides(couple, 'neighbors', reason, random);
  }
  if (roll < NEIGHBOR_SHARE + GENRE_SHARE) {
    const couple = bestInGenre(canon, pool, options);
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

function doubtAbout(entry: CanonEntry): number {
  return 1 / (entry.information + 0.25);
}

function weightAt(position: number): number {
  return 1 + 1 / (1 + (position / 20) ** 4);
}

/** How much a vote is expected to reduce the doubt about two titles, counting the top for more. */
function gainOf(pool: CanonEntry[], i: number, j: number): number {
  const chance = winChance(pool[i].displayScore, pool[j].displayScore);
  const information = chance * (1 - chance);
  const a = doubtAbout(pool[i]);
  const b = doubtAbout(pool[j]);
  return (information * (weightAt(i) * a * a + weightAt(j) * b * b)) / (1 + information * (a + b));
}

/** The positions to build pairs around: the top, and the least known title in each stretch of the rest. */
function anchorsIn(pool: CanonEntry[]): number[] {
  const stretch = Math.ceil((pool.length - TOP_ANCHORS) / OTHER_ANCHORS);
  const anchors: number[] = [];
  for (let position = 0; position < pool.length;) {
    const end = Math.min(pool.length, position + (position < TOP_ANCHORS ? 1 : stretch));
    let anchor = position;
    for (; position < end; position++) {
      if (pool[position].information < pool[anchor].information) anchor = position;
    }
    anchors.push(anchor);
  }
  return anchors;
}

function bestNeighbors(canon: Canon, pool: CanonEntry[], options: PairOptions): Couple | null {
  const contest = openContest(canon, options);
  for (const i of anchorsIn(pool)) {
    const last = Math.min(pool.length - 1, i + NEIGHBOR_REACH);
    for (let j = Math.max(0, i - NEIGHBOR_REACH); j <= last; j++)
      contest.offer(pool[i], pool[j], gainOf(pool, i, j));
  }
  return contest.best;
}

function bestInGenre(canon: Canon, pool: CanonEntry[], options: PairOptions): Couple | null {
  const contest = openContest(canon, options);
  for (const i of anchorsIn(pool)) {
    const { genres } = pool[i].title;
    for (let j = i + 1, found = 0; j < Math.min(pool.length, i + 100) && found < GENRE_REACH; j++) {
      if (!pool[j].title.genres.some((genre) => genres.includes(genre))) continue;
      found++;
      contest.offer(pool[i], pool[j], gainOf(pool, i, j));
    }
  }
  return contest.best;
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
