import type { Steps } from './steps';
import type { PairTable, Tally } from './tally';

/** What a fit works on. It is allocated once, since new typed arrays would cost more than a small fit. */
export interface Workspace {
  size: number;
  pairs: PairTable;
  /** Wins, with half a win for each draw and for the virtual one. */
  points: Float64Array;
  strengths: Float64Array;
  /** The log-likelihood's slope in log strength. */
  gradient: Float64Array;
  /** Its curvature: the Fisher information of each title, and of each pair. */
  information: Float64Array;
  pairInformation: Float64Array;
  /** The next move, in log strength. */
  step: Float64Array;
  /** Free for any stage to overwrite. */
  scratch: [Float64Array, Float64Array];
}

export function openWorkspace({ wins, draws, pairs }: Tally): Workspace {
  const size = wins.length;
  const vector = (): Float64Array => new Float64Array(size);
  return {
    size,
    pairs,
    points: vector().map((_, slot) => wins[slot] + (draws[slot] + 1) / 2),
    strengths: vector().fill(1),
    gradient: vector(),
    information: vector(),
    pairInformation: new Float64Array(pairs.votes.length),
    step: vector(),
    scratch: [vector(), vector()],
  };
}

const PAIRS_PER_STEP = 4096;

/** One pass over the pairs, a stretch at a time. */
export function* overPairs(
  work: Workspace,
  visit: (work: Workspace, from: number, to: number) => void,
): Steps<void> {
  const { length } = work.pairs.votes;
  for (let from = 0; from < length; from += PAIRS_PER_STEP) {
    visit(work, from, Math.min(length, from + PAIRS_PER_STEP));
    yield;
  }
}
