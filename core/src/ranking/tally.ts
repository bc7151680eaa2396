import type { Steps } from './steps';
import type { Vote, VoteResult } from './vote';

/** What the fit reads of a vote. */
export type CountedVote = Pick<Vote, 'leftId' | 'rightId' | 'result' | 'listId'>;

/** The distinct pairs of slots that have met, with `low < high`, sorted by `low` and then `high`. */
export interface PairTable {
  low: Int32Array;
  high: Int32Array;
  votes: Int32Array;
  /** What `low` took from those votes: 2 for a win and 1 for a draw. */
  lowHalves: Int32Array;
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

/** The votes as linked lists, each under its higher slot. */
interface Filing {
  /** Each slot's last vote, and each vote's predecessor, or -1. */
  latest: Int32Array;
  earlier: number[];
  /** Each vote's lower slot × 4, plus the half points that slot took. */
  codes: number[];
}

const VOTES_PER_STEP = 4096;

export function leftPoints(result: VoteResult): number {
  return result === 'draw' ? 0.5 : Number(result === 'left');
}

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
  const filing: Filing = { latest: new Int32Array(slots.size).fill(-1), earlier: [], codes: [] };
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
    const leftHalves = 2 * leftPoints(vote.result);
    const high = left < right ? right : left;
    filing.earlier.push(filing.latest[high]);
    filing.latest[high] = filing.codes.length;
    filing.codes.push(left < right ? (left << 2) | leftHalves : (right << 2) | (2 - leftHalves));
  }
  return { votes, wins, draws, ...(yield* tablePairs(filing)) };
}

/** A counting sort: unlike `Array.sort`, it can pause. */
function* tablePairs({ latest, earlier, codes }: Filing): Steps<Pick<Tally, 'opponents' | 'pairs'>> {
  const size = latest.length;
  const opponents = new Int32Array(size);
  const starts = new Int32Array(size + 1);
  const lastHigh = new Int32Array(size);
  yield* overSlots(size, (high) => {
    let read = 0;
    for (let vote = latest[high]; vote >= 0; vote = earlier[vote], read++) {
      const low = codes[vote] >> 2;
      if (lastHigh[low] === high) continue;
      lastHigh[low] = high;
      starts[low + 1]++;
      opponents[low]++;
      opponents[high]++;
    }
    return read;
  });
  for (let slot = 0; slot < size; slot++) starts[slot + 1] += starts[slot];

  const column = (): Int32Array => new Int32Array(starts[size]);
  const pairs = { low: column(), high: column(), votes: column(), lowHalves: column(), starts };
  const ends = starts.slice();
  lastHigh.fill(0);
  yield* overSlots(size, (high) => {
    let read = 0;
    for (let vote = latest[high]; vote >= 0; vote = earlier[vote], read++) {
      const low = codes[vote] >> 2;
      const pair = lastHigh[low] === high ? ends[low] - 1 : ends[low]++;
      lastHigh[low] = high;
      pairs.low[pair] = low;
      pairs.high[pair] = high;
      pairs.votes[pair]++;
      pairs.lowHalves[pair] += codes[vote] & 3;
    }
    return read;
  });
  return { opponents, pairs };
}

/** `visit` returns how many votes it read. */
function* overSlots(size: number, visit: (slot: number) => number): Steps<void> {
  for (let slot = 0, read = 0; slot < size; slot++) {
    read += visit(slot);
    if (read < VOTES_PER_STEP) continue;
    read = 0;
    yield;
  }
}
