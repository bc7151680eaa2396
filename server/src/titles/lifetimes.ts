import { milliseconds } from 'date-fns';

export interface Lifetime {
  /** How long a copy is served without asking TMDB. */
  freshMs: number;
  /** How long it is kept, to be served when TMDB fails. */
  keepMs: number;
}

/** TMDB's terms allow six months, and the purge runs once a day. */
export const MAX_KEEP_MS = milliseconds({ days: 178 });

const WEEK_MS = milliseconds({ days: 7 });

export const LIFETIMES = {
  search: { freshMs: milliseconds({ hours: 6 }), keepMs: milliseconds({ days: 3 }) },
  trending: { freshMs: milliseconds({ hours: 1 }), keepMs: MAX_KEEP_MS },
  nowPlaying: { freshMs: milliseconds({ hours: 6 }), keepMs: MAX_KEEP_MS },
  discover: { freshMs: milliseconds({ hours: 12 }), keepMs: WEEK_MS },
  imdbMatch: { freshMs: WEEK_MS, keepMs: milliseconds({ days: 30 }) },
  /** Onboarding's titles, the countries and their services. */
  reference: { freshMs: WEEK_MS, keepMs: MAX_KEEP_MS },
} satisfies Record<string, Lifetime>;

export const DETAILS_FRESH_MS = milliseconds({ hours: 24 });
/** For details that came without their offers. */
export const PARTIAL_DETAILS_FRESH_MS = milliseconds({ minutes: 10 });
/** A lookup of many titles serves copies up to this age at once, and renews them afterwards. */
export const DETAILS_USABLE_MS = WEEK_MS;
