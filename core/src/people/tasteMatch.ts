import { findEntry, type Canon } from '../ranking/canon';
import { AVERAGE_SCORE } from '../ranking/scores';
import type { Title } from '../titles/title';
import type { ShownEntry, VotedOrder } from './person';

export const MIN_TITLES_IN_COMMON = 5;
const MAX_UNSEEN_FAVOURITES = 10;

export interface CommonTitle {
  title: Title;
  myRank: number;
  theirRank: number;
}

export interface TasteMatch {
  /** How many titles both have voted on. */
  inCommon: number;
  /** The share of their pairs that both order the same way. Null with too few in common. */
  agreement: number | null;
  /** The pair that both feel most strongly about, in opposite ways: my pick and theirs. */
  argument: { mine: CommonTitle; theirs: CommonTitle } | null;
}

export function votedOrderOf({ entries }: Canon): VotedOrder {
  const voted = entries.filter(({ votes }) => votes > 0);
  const ranks: number[] = [];
  voted.forEach(({ rank, displayScore }, index) => {
    ranks.push(displayScore === voted[index - 1]?.displayScore ? ranks[index - 1] : rank);
  });
  return { titleIds: voted.map(({ titleId }) => titleId), ranks };
}

function countTiedPairs(keys: (number | string)[]): number {
  const counts = new Map<number | string, number>();
  let pairs = 0;
  for (const key of keys) {
    const earlier = counts.get(key) ?? 0;
    pairs += earlier;
    counts.set(key, earlier + 1);
  }
  return pairs;
}

/** Pairs with the larger rank first, counted with a Fenwick tree. */
function countInversions(ranks: number[]): number {
  const tree = new Int32Array(ranks.reduce((most, rank) => Math.max(most, rank), 0) + 1);
  let inversions = 0;
  ranks.forEach((rank, earlier) => {
    inversions += earlier;
    for (let node = rank; node > 0; node -= node & -node) inversions -= tree[node];
    for (let node = rank; node < tree.length; node += node & -node) tree[node]++;
  });
  return inversions;
}

/** A pair that only one of us has level counts as half an agreement. */
function agreementOver(inMyOrder: CommonTitle[]): number {
  const theirRanks = inMyOrder.map(({ theirRank }) => theirRank);
  const levelForOne =
    countTiedPairs(inMyOrder.map(({ myRank }) => myRank)) +
    countTiedPairs(theirRanks) -
    2 * countTiedPairs(inMyOrder.map(({ myRank, theirRank }) => `${myRank} ${theirRank}`));
  const pairs = (inMyOrder.length * (inMyOrder.length - 1)) / 2;
  return 1 - (countInversions(theirRanks) + levelForOne / 2) / pairs;
}

/** A pair in which each of us has our own pick at least `gap` places above the other's. */
function argumentWithGap(inMyOrder: CommonTitle[], gap: number): TasteMatch['argument'] {
  let mine: CommonTitle | undefined;
  let next = 0;
  for (const theirs of inMyOrder) {
    for (; inMyOrder[next].myRank + gap <= theirs.myRank; next++) {
      if (!mine || inMyOrder[next].theirRank > mine.theirRank) mine = inMyOrder[next];
    }
    if (mine && mine.theirRank - theirs.theirRank >= gap) return { mine, theirs };
  }
  return null;
}

function biggestArgument(inMyOrder: CommonTitle[]): TasteMatch['argument'] {
  let biggest: TasteMatch['argument'] = null;
  for (let low = 1, high = inMyOrder[inMyOrder.length - 1].myRank; low <= high;) {
    const gap = (low + high) >> 1;
    const argument = argumentWithGap(inMyOrder, gap);
    if (argument) [biggest, low] = [argument, gap + 1];
    else high = gap - 1;
  }
  return biggest;
}

/** Compares my canon with another's order, over all that both have voted on, in O(n log n). */
export function matchTastes(canon: Canon, theirs: VotedOrder): TasteMatch {
  const theirRanks = new Map(theirs.titleIds.map((id, index) => [id, theirs.ranks[index]]));
  const { titleIds, ranks } = votedOrderOf(canon);
  const common: CommonTitle[] = [];
  titleIds.forEach((id, index) => {
    const theirRank = theirRanks.get(id);
    if (theirRank) common.push({ title: findEntry(canon, id)!.title, myRank: ranks[index], theirRank });
  });
  if (common.length < MIN_TITLES_IN_COMMON)
    return { inCommon: common.length, agreement: null, argument: null };
  common.sort((a, b) => a.myRank - b.myRank || a.theirRank - b.theirRank);
  return { inCommon: common.length, agreement: agreementOver(common), argument: biggestArgument(common) };
}

/** The best of their above-average titles that are not in my canon. */
export function unseenFavourites(canon: Canon, theirTop: ShownEntry[]): ShownEntry[] {
  return theirTop
    .filter(({ titleId, displayScore }) => displayScore > AVERAGE_SCORE && !findEntry(canon, titleId))
    .slice(0, MAX_UNSEEN_FAVOURITES);
}
