import { emptySlope, measureSlope, newtonStep } from './newton';
import type { Steps } from './steps';
import { overPairs, type PairTable, type Tally } from './tally';

export const MAX_FIT_ITERATIONS = 50;
const TOLERANCE = 1e-6;
/** MM barely moves titles with many votes, however far off they are, so the correction must be small too. */
const CORRECTION_TOLERANCE = 1e-5;

export interface Fit {
  strengths: Float64Array;
  information: Float64Array;
  iterations: number;
}

/**
 * Bradley–Terry strengths. The MM update alone needs hundreds of iterations, so each is followed by
 * a correction toward the same optimum. Only + − × ÷ √ are used, which every engine rounds alike.
 */
export function* fitStrengths({ wins, draws, pairs }: Tally): Steps<Fit> {
  const size = wins.length;
  // A draw is half a win, and every title has one virtual draw against strength 1.
  const points = new Float64Array(wins).map((won, slot) => won + (draws[slot] + 1) / 2);
  const strengths = new Float64Array(size).fill(1);
  const slope = emptySlope(size, pairs);
  const groups = yield* connectedGroups(size, pairs);

  let iterations = 0;
  for (let settled = false; !settled && iterations < MAX_FIT_ITERATIONS; iterations++) {
    const change = yield* updateByMM(strengths, points, pairs);
    yield* measureSlope(slope, strengths, points, pairs);
    const correction = move(strengths, yield* newtonStep(slope, pairs));
    move(strengths, centringStep(strengths, groups));
    settled = change < TOLERANCE && correction < CORRECTION_TOLERANCE;
    yield;
  }
  return { strengths, information: slope.information, iterations };
}

/** Updates all titles at once, and returns the largest relative change. */
function* updateByMM(strengths: Float64Array, points: Float64Array, pairs: PairTable): Steps<number> {
  const sums = new Float64Array(strengths.length);
  for (let slot = 0; slot < sums.length; slot++) sums[slot] = 1 / (strengths[slot] + 1);
  yield* overPairs(pairs, (from, to) => {
    const { low, high, votes } = pairs;
    for (let pair = from; pair < to; pair++) {
      const a = low[pair];
      const b = high[pair];
      const term = votes[pair] / (strengths[a] + strengths[b]);
      sums[a] += term;
      sums[b] += term;
    }
  });
  let change = 0;
  for (let slot = 0; slot < sums.length; slot++) {
    const next = points[slot] / sums[slot];
    change = Math.max(change, Math.abs(next / strengths[slot] - 1));
    strengths[slot] = next;
  }
  return change;
}

/** Takes a step in log strength, with u + √(1 + u²) as a damped exp(u). Returns its largest part. */
function move(strengths: Float64Array, step: Float64Array): number {
  let largestSquare = 0;
  for (let slot = 0; slot < step.length; slot++) {
    const square = step[slot] * step[slot];
    strengths[slot] *= step[slot] + Math.sqrt(1 + square);
    if (square > largestSquare) largestSquare = square;
  }
  return Math.sqrt(largestSquare);
}

/** Votes say nothing about a group's common level, which a rough step misses: only virtual draws set it. */
function centringStep(strengths: Float64Array, groups: Int32Array): Float64Array {
  const size = strengths.length;
  const pull = new Float64Array(size);
  const stiffness = new Float64Array(size);
  for (let slot = 0; slot < size; slot++) {
    const chance = strengths[slot] / (strengths[slot] + 1);
    pull[groups[slot]] += 0.5 - chance;
    stiffness[groups[slot]] += chance * (1 - chance);
  }
  const step = new Float64Array(size);
  for (let slot = 0; slot < size; slot++) step[slot] = pull[groups[slot]] / stiffness[groups[slot]];
  return step;
}

/** For each slot, one slot that stands for all those linked to it by votes. */
function* connectedGroups(size: number, pairs: PairTable): Steps<Int32Array> {
  const parents = new Int32Array(size).map((_, slot) => slot);
  const rootOf = (start: number): number => {
    let slot = start;
    while (parents[slot] !== slot) slot = parents[slot] = parents[parents[slot]];
    return slot;
  };
  yield* overPairs(pairs, (from, to) => {
    for (let pair = from; pair < to; pair++) parents[rootOf(pairs.high[pair])] = rootOf(pairs.low[pair]);
  });
  return parents.map(rootOf);
}
