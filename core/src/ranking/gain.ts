import type { CanonEntry } from './canon';
import { varianceFrom, winChance } from './scores';

const TOP_POSITIONS = 40;
const STRETCHES = 60;

/** How much a vote is expected to shrink two titles' variances, each counted by its weight. */
export function gainOf(a: CanonEntry, weightA: number, b: CanonEntry, weightB: number): number {
  const chance = winChance(a.displayScore, b.displayScore);
  const information = chance * (1 - chance);
  const varianceA = varianceFrom(a.information);
  const varianceB = varianceFrom(b.information);
  const atStake = weightA * varianceA * varianceA + weightB * varianceB * varianceB;
  return (information * atStake) / (1 + information * (varianceA + varianceB));
}

/** At most 100 positions to build pairs around: the top, and the neediest in each stretch of the rest. */
export function shortlist(size: number, needAt: (position: number) => number): number[] {
  const stretch = Math.ceil((size - TOP_POSITIONS) / STRETCHES);
  const positions: number[] = [];
  for (let position = 0; position < size;) {
    const end = Math.min(size, position + (position < TOP_POSITIONS ? 1 : stretch));
    let neediest = position;
    for (let most = -Infinity; position < end; position++) {
      const need = needAt(position);
      if (need <= most) continue;
      most = need;
      neediest = position;
    }
    positions.push(neediest);
  }
  return positions;
}
