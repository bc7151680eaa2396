import type { Steps } from './steps';
import { overPairs, type Workspace } from './workspace';

const MAX_SOLVER_PASSES = 50;
/** The share of the squared residual that a rough solution may leave. */
const ROUGHNESS = 0.01;

/** Sets `step` to Newton's, solved roughly by diagonally preconditioned conjugate gradients. */
export function* planNewtonStep(work: Workspace): Steps<void> {
  yield* measureDerivatives(work);
  const { size, gradient: residual, information, step } = work;
  const [direction, product] = work.scratch;
  step.fill(0);
  let error = 0;
  for (let slot = 0; slot < size; slot++) error += (residual[slot] * residual[slot]) / information[slot];
  const goal = error * ROUGHNESS;

  for (let pass = 0, momentum = 0; pass < MAX_SOLVER_PASSES && error > goal; pass++) {
    for (let slot = 0; slot < size; slot++) {
      direction[slot] = residual[slot] / information[slot] + momentum * direction[slot];
      product[slot] = information[slot] * direction[slot];
    }
    yield* overPairs(work, multiplyByPairs);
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
}

function* measureDerivatives(work: Workspace): Steps<void> {
  const { size, strengths, points, gradient, information } = work;
  for (let slot = 0; slot < size; slot++) {
    const chance = strengths[slot] / (strengths[slot] + 1);
    gradient[slot] = points[slot] - chance;
    information[slot] = chance * (1 - chance);
  }
  yield* overPairs(work, addPairDerivatives);
}

function addPairDerivatives(work: Workspace, from: number, to: number): void {
  const { strengths, gradient, information, pairInformation } = work;
  const { low, high, votes } = work.pairs;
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
}

/** The part of curvature × direction that lies off the diagonal. */
function multiplyByPairs({ pairs, pairInformation, scratch }: Workspace, from: number, to: number): void {
  const { low, high } = pairs;
  const [direction, product] = scratch;
  for (let pair = from; pair < to; pair++) {
    const a = low[pair];
    const b = high[pair];
    const weight = pairInformation[pair];
    product[a] -= weight * direction[b];
    product[b] -= weight * direction[a];
  }
}
