import type { TypeFilter } from '../titles/title';
import type { Canon, CanonEntry } from './canon';
import { timesMet } from './meetings';

export type PairRule = 'neighbors' | 'genre' | 'random';

export interface Pair {
  leftId: string;
  rightId: string;
  rule: PairRule;
  reason: string;
  /** On a pair chosen to settle a top ten: which one. */
  settles?: TypeFilter;
}

export interface PairOptions {
  /** The pair shown last, which is never chosen again straight away. */
  previous: Pick<Pair, 'leftId' | 'rightId'> | null;
  /** Gives numbers in [0, 1). */
  random: () => number;
  type?: TypeFilter;
  /** True while `previous` still awaits its vote. Its titles are about to move, so others are preferred. */
  ahead?: boolean;
}

export type Couple = readonly [CanonEntry, CanonEntry];

interface Contest {
  offer: (a: CanonEntry, b: CanonEntry, gain: number) => void;
  winner: () => Couple | null;
}

const REPEAT_PENALTY = 4;
const AWAITED_PENALTY = 4;
/** Chance takes up to this share off each gain, so that skipping does not circle between two pairs. */
const JITTER = 0.2;

export function isPrevious(a: CanonEntry, b: CanonEntry, previous: PairOptions['previous']): boolean {
  return (
    (a.titleId === previous?.leftId && b.titleId === previous.rightId) ||
    (b.titleId === previous?.leftId && a.titleId === previous.rightId)
  );
}

/** Keeps the most useful of the couples offered to it, marking down those that have met before. */
export function openContest(canon: Canon, { previous, random, ahead }: PairOptions): Contest {
  const awaited = ahead && previous ? [previous.leftId, previous.rightId] : [];
  let best: Couple | null = null;
  let bestWorth = -1;
  return {
    winner: () => best,
    offer(a, b, gain) {
      if (gain <= bestWorth || isPrevious(a, b, previous)) return;
      let penalty = 1 + REPEAT_PENALTY * timesMet(canon.meetings, a.slot, b.slot);
      if (awaited.includes(a.titleId) || awaited.includes(b.titleId)) penalty += AWAITED_PENALTY;
      const worth = (gain * (1 - JITTER * random())) / penalty;
      if (worth <= bestWorth) return;
      bestWorth = worth;
      best = [a, b];
    },
  };
}

export function onRandomSides([a, b]: Couple, rule: PairRule, reason: string, random: () => number): Pair {
  const [left, right] = random() < 0.5 ? [a, b] : [b, a];
  return { leftId: left.titleId, rightId: right.titleId, rule, reason };
}
