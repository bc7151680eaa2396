import type { Title, TypeFilter } from '../titles/title';
import { NO_MEETINGS, type Meetings } from './meetings';

export const CANON_SIZE = 100;

export const TIERS = ['S', 'A', 'B', 'C', 'D'] as const;
export type Tier = (typeof TIERS)[number];

export interface CanonEntry {
  titleId: string;
  title: Title;
  /** From 1. */
  rank: number;
  displayScore: number;
  votes: number;
  wins: number;
  draws: number;
  /** From 0 to 1. */
  confidence: number;
  tier: Tier | null;
  /** How many different titles it has faced. */
  opponents: number;
  /** Fisher information about its log strength: the higher, the surer the score. */
  information: number;
  /** Its index in the canon's tables, which holds until the next refit. */
  slot: number;
}

/** Never mutated: every change makes a new canon. */
export interface Canon {
  /** Every seen title, best first. */
  entries: CanonEntry[];
  slots: ReadonlyMap<string, number>;
  /** Each slot's index in `entries`. */
  positions: Int32Array;
  meetings: Meetings;
  /** How far votes stray from the scores, where 1 is what the model expects. Steady voters are lower. */
  dispersion: number;
}

export const EMPTY_CANON: Canon = Object.freeze({
  entries: [],
  slots: new Map(),
  positions: new Int32Array(0),
  meetings: NO_MEETINGS,
  dispersion: 1,
});

export function findEntry(canon: Canon, titleId: string): CanonEntry | undefined {
  const slot = canon.slots.get(titleId);
  return slot === undefined ? undefined : canon.entries[canon.positions[slot]];
}

/** The entries of one type, best first, with their ranks in the whole canon. */
export function entriesOfType(canon: Canon, filter: TypeFilter): CanonEntry[] {
  return filter === 'all' ? canon.entries : canon.entries.filter((entry) => entry.title.type === filter);
}

/** What My Canon shows: filtered, renumbered and cut to 100. Tiers stay those of the whole canon. */
export function topOfCanon(canon: Canon, filter: TypeFilter): CanonEntry[] {
  return entriesOfType(canon, filter)
    .slice(0, CANON_SIZE)
    .map((entry, index) => (entry.rank === index + 1 ? entry : { ...entry, rank: index + 1 }));
}
