import { planNewtonStep } from './newton';
import { varianceFrom } from './scores';
import type { Steps } from './steps';
import type { Tally } from './tally';
import { openWorkspace, overPairs, type Workspace } from './workspace';

const MAX_FIT_ITERATIONS = 50;
const TOLERANCE = 1e-6;
/** MM barely moves titles with many votes, however far off they are, so the correction must be small too. */
const CORRECTION_TOLERANCE = 1e-5;

export interface Fit {
  strengths: Float64Array;
  information: Float64Array;
  dispersion: number;
  iterations: number;
}

/**
 * Bradley–Terry strengths. The MM update alone needs hundreds of iterations, so each is followed by
 * a correction toward the same optimum. Only + − × ÷ √ are used, which every engine rounds alike.
 */
export function* fitStrengths(tally: Tally): Steps<Fit> {
  const work = openWorkspace(tally);
  const groups = yield* connectedGroups(work);
  let iterations = 0;
  for (let settled = false; !settled && iterations < MAX_FIT_ITERATIONS; iterations++) {
    const change = yield* updateByMM(work);
    yield* planNewtonStep(work);
    const correction = takeStep(work);
    planCentringStep(work, groups);
    takeStep(work);
    settled = change < TOLERANCE && correction < CORRECTION_TOLERANCE;
    yield;
  }
  const dispersion = yield* measureDispersion(work, tally);
  return { strengths: work.strengths, information: work.information, dispersion, iterations };
}

/** Updates all titles at once, and returns the largest relative change. */
export function* updateByMM(work: Workspace): Steps<number> {
  const { size, strengths, points } = work;
  const [sums] = work.scratch;
  for (let slot = 0; slot < size; slot++) sums[slot] = 1 / (strengths[slot] + 1);
  yield* overPairs(work, addPairTerms);
  let change = 0;
  for (let slot = 0; slot < size; slot++) {
    const next = points[slot] / sums[slot];
    change = Math.max(change, Math.abs(next / strengths[slot] - 1));
    strengths[slot] = next;
  }
  return change;
}

function addPairTerms(work: Workspace, from: number, to: number): void {
  const { strengths } = work;
  const [sums] = work.scratch;
  const { low, high, votes } = work.pairs;
  for (let pair = from; pair < to; pair++) {
    const a = low[pair];
    const b = high[pair];
    const term = votes[pair] / (strengths[a] + strengths[b]);
    sums[a] += term;
    sums[b] += term;
  }
}

/** Moves by `step`, with u + √(1 + u²) as a damped exp(u), and returns the largest move. */
function takeStep({ size, strengths, step }: Workspace): number {
  let largestSquare = 0;
  for (let slot = 0; slot < size; slot++) {
    const square = step[slot] * step[slot];
    strengths[slot] *= step[slot] + Math.sqrt(1 + square);
    if (square > largestSquare) largestSquare = square;
  }
  return Math.sqrt(largestSquare);
}

/** Votes say nothing about a group's common level, which a rough step misses: only virtual draws set it. */
function planCentringStep({ size, strengths, step, scratch }: Workspace, groups: Int32Array): void {
  const [pull, stiffness] = scratch.map((vector) => vector.fill(0));
  for (let slot = 0; slot < size; slot++) {
    const chance = strengths[slot] / (strengths[slot] + 1);
    pull[groups[slot]] += 0.5 - chance;
    stiffness[groups[slot]] += chance * (1 - chance);
  }
  for (let slot = 0; slot < size; slot++) step[slot] = pull[groups[slot]] / stiffness[groups[slot]];
}

/** The votes' squared errors over those that the model expects. Both start at 1, so few votes give about 1. */
function* measureDispersion(work: Workspace, { draws }: Tally): Steps<number> {
  const { strengths, information, pairs } = work;
  // The pass takes a draw for half a win and half a loss, which overstates its squared error by a quarter.
  const drawnVotes = draws.reduce((sum, count) => sum + count, 0) / 2;
  const errors = { observed: 1 - drawnVotes / 4, expected: 1 };
  yield* overPairs(work, (_, from, to) => {
    const { low, high, votes, lowHalves } = pairs;
    for (let pair = from; pair < to; pair++) {
      const chance = strengths[low[pair]] / (strengths[low[pair]] + strengths[high[pair]]);
      const won = lowHalves[pair] / 2;
      errors.observed += won * (1 - chance) * (1 - chance) + (votes[pair] - won) * chance * chance;
      const variance = chance * (1 - chance);
      // The fit has already bent toward each vote, most of all between titles with few.
      const leverage =
        variance * (varianceFrom(information[low[pair]]) + varianceFrom(information[high[pair]]));
      errors.expected += votes[pair] * variance * (1 - leverage);
    }
  });
  return errors.observed / errors.expected;
}

/** For each slot, one slot that stands for all those linked to it by votes. */
function* connectedGroups(work: Workspace): Steps<Int32Array> {
  const { size, pairs } = work;
  const parents = new Int32Array(size).map((_, slot) => slot);
  const rootOf = (start: number): number => {
    let slot = start;
    for (; parents[slot] !== slot; slot = parents[slot]) parents[slot] = parents[parents[slot]];
    return slot;
  };
  yield* overPairs(work, (_, from, to) => {
    for (let pair = from; pair < to; pair++) parents[rootOf(pairs.high[pair])] = rootOf(pairs.low[pair]);
  });
  return parents.map(rootOf);
}
