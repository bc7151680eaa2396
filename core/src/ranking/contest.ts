import type { TypeFilter } from '../titles/title';
import type { Canon, CanonEntry } from './canon';
import { timesMet } from './meetings';
import type { Pair, PairRule } from './reasons';

export interface PairOptions {
  /** The pair shown last, which is never chosen again straight away. */
  previous: Pick<Pair, 'leftId' | 'rightId'> | null;
  /** Gives numbers in [0, 1). */
  random: () => number;
  type?: TypeFilter;
}

export type Couple = readonly [CanonEntry, CanonEntry];

export interface Contest {
  offer: (a: CanonEntry, b: CanonEntry, gain: number) => void;
  best: Couple | null;
  /** A gain at or under this cannot win. */
  bar: number;
}

const REPEAT_PENALTY = 4;
/** Chance takes up to this share off each gain, so that skipping does not circle between two pairs. */
const JITTER = 0.2;

export function isPrevious(a: CanonEntry, b: CanonEntry, previous: PairOptions['previous']): boolean {
  return (
    (a.titleId === previous?.leftId && b.titleId === previous.rightId) ||
    (b.titleId === previous?.leftId && a.titleId === previous.rightId)
  );
}

/** Keeps the most useful of the couples offered to it, marking down those that have met before. */
export function openContest(canon: Canon, { previous, random }: PairOptions): Contest {
  const contest: Contest = {
    best: null,
    bar: -1,
    offer(a, b, gain) {
      if (gain <= contest.bar || a === b || isPrevious(a, b, previous)) return;
      const jittered = gain * (1 - JITTER * random());
      if (jittered <= contest.bar) return;
      const worth = jittered / (1 + REPEAT_PENALTY * timesMet(canon.meetings, a.slot, b.slot));
      if (worth <= contest.bar) return;
      contest.bar = worth;
      contest.best = [a, b];
    },
  };
  return contest;
}

export function onRandomSides([a, b]: Couple, rule: PairRule, reason: string, random: () => number): Pair {
  const [left, right] = random() < 0.5 ? [a, b] : [b, a];
  return { leftId: left.titleId, rightId: right.titleId, rule, reason };
}
