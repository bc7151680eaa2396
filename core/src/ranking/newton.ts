import type { Steps } from './steps';
import { overPairs, type PairTable } from './tally';

/** The log-likelihood's first and second derivatives in log strength. */
export interface Slope {
  gradient: Float64Array;
  /** Each title's Fisher information, the virtual draw's included. */
  information: Float64Array;
  pairInformation: Float64Array;
}

const MAX_SOLVER_PASSES = 50;
/** The share of the squared residual that a rough solution may leave. */
const ROUGHNESS = 0.01;

export function emptySlope(size: number, pairs: PairTable): Slope {
  return {
    gradient: new Float64Array(size),
    information: new Float64Array(size),
    pairInformation: new Float64Array(pairs.votes.length),
  };
}

/** Writes the derivatives at `strengths` into `slope`. */
export function* measureSlope(
  slope: Slope,
  strengths: Float64Array,
  points: Float64Array,
  pairs: PairTable,
): Steps<void> {
  for (let slot = 0; slot < strengths.length; slot++) {
    const chance = strengths[slot] / (strengths[slot] + 1);
    slope.gradient[slot] = points[slot] - chance;
    slope.information[slot] = chance * (1 - chance);
  }
  yield* overPairs(pairs, (from, to) => {
    const { gradient, information, pairInformation } = slope;
    const { low, high, votes } = pairs;
    for (let pair = from; pair < to; pair++) {
      const a = low[pair];
      const b = high[pair];
      const chance = strengths[a] / (strengths[a] + strengths[b]);
      const expected = votes[pair] * chance;
      const weight = expected * (1 - chance);
      gradient[a] -= expected;
      gradient[b] -= votes[pair] - expected;
      information[a] += weight;
      information[b] += weight;
      pairInformation[pair] = weight;
    }
  });
}

/** Newton's step in log strength, solved roughly by diagonally preconditioned conjugate gradients. */
export function* newtonStep(slope: Slope, pairs: PairTable): Steps<Float64Array> {
  const { gradient, information, pairInformation } = slope;
  const size = gradient.length;
  const step = new Float64Array(size);
  const direction = new Float64Array(size);
  const product = new Float64Array(size);
  const residual = gradient.slice();
  let error = 0;
  for (let slot = 0; slot < size; slot++) error += (residual[slot] * residual[slot]) / information[slot];
  const goal = error * ROUGHNESS;

  for (let pass = 0, momentum = 0; pass < MAX_SOLVER_PASSES && error > goal; pass++) {
    for (let slot = 0; slot < size; slot++) {
      direction[slot] = residual[slot] / information[slot] + momentum * direction[slot];
      product[slot] = information[slot] * direction[slot];
    }
    yield* overPairs(pairs, (from, to) =>
      subtractPairs(product, direction, pairInformation, pairs, from, to),
    );
    let curvature = 0;
    for (let slot = 0; slot < size; slot++) curvature += direction[slot] * product[slot];
    const length = error / curvature;
    let nextError = 0;
    for (let slot = 0; slot < size; slot++) {
      step[slot] += length * direction[slot];
      const left = (residual[slot] -= length * product[slot]);
      nextError += (left * left) / information[slot];
    }
    momentum = nextError / error;
    error = nextError;
  }
  return step;
}

function subtractPairs(
  product: Float64Array,
  direction: Float64Array,
  weights: Float64Array,
  { low, high }: PairTable,
  from: number,
  to: number,
): void {
  for (let pair = from; pair < to; pair++) {
    const a = low[pair];
    const b = high[pair];
    const weight = weights[pair];
    product[a] -= weight * direction[b];
    product[b] -= weight * direction[a];
  }
}
