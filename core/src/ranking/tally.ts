import type { Steps } from './steps';
import type { Vote } from './vote';

/** What the fit reads of a vote. */
export type CountedVote = Pick<Vote, 'leftId' | 'rightId' | 'result' | 'listId'>;

/** The distinct pairs of slots that have met, with `low < high`, sorted by `low` and then `high`. */
export interface PairTable {
  low: Int32Array;
  high: Int32Array;
  votes: Int32Array;
  /** The pairs whose `low` is `slot` run from `starts[slot]` up to `starts[slot + 1]`. */
  starts: Int32Array;
}

/** Each slot's record. Nothing in it depends on the order of the votes. */
export interface Tally {
  votes: Int32Array;
  wins: Int32Array;
  draws: Int32Array;
  opponents: Int32Array;
  pairs: PairTable;
}

const VOTES_PER_STEP = 4096;

export function countsIn(vote: CountedVote, listId: string | null): boolean {
  return (vote.listId ?? null) === listId;
}

export function* tallyVotes(
  slots: ReadonlyMap<string, number>,
  allVotes: Iterable<CountedVote>,
  listId: string | null,
): Steps<Tally> {
  const votes = new Int32Array(slots.size);
  const wins = new Int32Array(slots.size);
  const draws = new Int32Array(slots.size);
  const lowsByHigh = Array.from(votes, (): number[] => []);
  let read = 0;
  for (const vote of allVotes) {
    if (++read % VOTES_PER_STEP === 0) yield;
    const left = slots.get(vote.leftId);
    const right = slots.get(vote.rightId);
    if (left === undefined || right === undefined || left === right || !countsIn(vote, listId)) continue;
    votes[left]++;
    votes[right]++;
    if (vote.result === 'draw') {
      draws[left]++;
      draws[right]++;
    } else wins[vote.result === 'left' ? left : right]++;
    if (left < right) lowsByHigh[right].push(left);
    else lowsByHigh[left].push(right);
  }
  return { votes, wins, draws, ...(yield* tablePairs(lowsByHigh)) };
}

/** A counting sort: unlike `Array.sort`, it can pause. */
function* tablePairs(lowsByHigh: number[][]): Steps<Pick<Tally, 'opponents' | 'pairs'>> {
  const size = lowsByHigh.length;
  const opponents = new Int32Array(size);
  const starts = new Int32Array(size + 1);
  const lastHigh = new Int32Array(size);
  yield* eachRow(lowsByHigh, (lows, high) => {
    for (const low of lows) {
      if (lastHigh[low] === high) continue;
      lastHigh[low] = high;
      starts[low + 1]++;
      opponents[low]++;
      opponents[high]++;
    }
  });
  for (let slot = 0; slot < size; slot++) starts[slot + 1] += starts[slot];

  const column = (): Int32Array => new Int32Array(starts[size]);
  const pairs = { low: column(), high: column(), votes: column(), starts };
  const ends = starts.slice();
  lastHigh.fill(0);
  yield* eachRow(lowsByHigh, (lows, high) => {
    for (const low of lows) {
      if (lastHigh[low] !== high) {
        lastHigh[low] = high;
        pairs.low[ends[low]] = low;
        pairs.high[ends[low]++] = high;
      }
      pairs.votes[ends[low] - 1]++;
    }
  });
  return { opponents, pairs };
}

function* eachRow(rows: number[][], visit: (row: number[], index: number) => void): Steps<void> {
  let sincePause = 0;
  for (let index = 0; index < rows.length; index++) {
    visit(rows[index], index);
    sincePause += rows[index].length;
    if (sincePause >= VOTES_PER_STEP) {
      sincePause = 0;
      yield;
    }
  }
}

const PAIRS_PER_STEP = 8192;

/** One pass over the pairs, a stretch at a time. */
export function* overPairs(pairs: PairTable, work: (from: number, to: number) => void): Steps<void> {
  const { length } = pairs.votes;
  for (let from = 0; from < length; from += PAIRS_PER_STEP) {
    work(from, Math.min(length, from + PAIRS_PER_STEP));
    yield;
  }
}
