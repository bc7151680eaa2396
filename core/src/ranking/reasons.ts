import { comparableGenres, GENRES } from '../titles/genres';
import type { Title, TitleType } from '../titles/title';
import { findEntry, type Canon, type CanonEntry } from './canon';

export type PairRule = 'neighbors' | 'genre' | 'random';

export interface Pair {
  leftId: string;
  rightId: string;
  rule: PairRule;
  reason: string;
}

/** The most places apart that two titles can be and still be called close. */
const CLOSE_PLACES = 5;

export const RANDOM_REASON = 'A random matchup';
const CLOSE_REASON = 'Close in your ranking';
const CLOSE_IN_TYPE_REASONS: Record<TitleType, string> = {
  film: 'Close in your film ranking',
  tv: 'Close in your TV ranking',
};

/** TMDB's double TV genres promise only one of their halves. */
const EITHER_GENRES: Readonly<Record<number, string | undefined>> = {
  10759: 'action or adventure stories',
  10765: 'sci-fi or fantasy stories',
  10768: 'stories of war or politics',
};

/** Null unless the two are close in the whole canon or among the titles of their type. */
export function closenessReason(canon: Canon, a: CanonEntry, b: CanonEntry): string | null {
  if (Math.abs(a.rank - b.rank) <= CLOSE_PLACES) return CLOSE_REASON;
  return closeInType(canon, a, b) ? CLOSE_IN_TYPE_REASONS[a.title.type] : null;
}

function closeInType({ entries }: Canon, a: CanonEntry, b: CanonEntry): boolean {
  const { type } = a.title;
  if (b.title.type !== type) return false;
  const between = entries.slice(Math.min(a.rank, b.rank), Math.max(a.rank, b.rank));
  return between.filter((entry) => entry.title.type === type).length <= CLOSE_PLACES;
}

/** A double TV genre also covers the films of either half. */
function covers(genre: number, other: Title): boolean {
  return (
    other.genres.includes(genre) ||
    (genre in EITHER_GENRES && comparableGenres([genre]).some((half) => other.genres.includes(half)))
  );
}

/** Null unless the two share a genre. It reads the same with the titles swapped. */
export function genreReason(a: Title, b: Title): string | null {
  if (a.id > b.id) return genreReason(b, a);
  const shared = [...a.genres.filter((id) => covers(id, b)), ...b.genres.filter((id) => covers(id, a))];
  if (shared.length === 0) return null;
  const [plural] = shared.flatMap((genre) => EITHER_GENRES[genre] ?? GENRES[genre]?.plural ?? []);
  if (!plural) return 'Both in the same genre';
  const decade = decadeOf(a);
  return decade && decade === decadeOf(b) ? `Both ${decade}s ${plural}` : `Both ${plural}`;
}

function decadeOf({ year }: Title): number | null {
  return year ? year - (year % 10) : null;
}

/** Whether a pair chosen earlier can still be shown: both titles are seen and its reason is true. */
export function reasonHolds(canon: Canon, pair: Pair): boolean {
  const left = findEntry(canon, pair.leftId);
  const right = findEntry(canon, pair.rightId);
  if (!left || !right) return false;
  if (pair.rule === 'genre') return genreReason(left.title, right.title) === pair.reason;
  if (pair.reason === CLOSE_REASON) return Math.abs(left.rank - right.rank) <= CLOSE_PLACES;
  if (pair.reason === CLOSE_IN_TYPE_REASONS[left.title.type]) return closeInType(canon, left, right);
  return true;
}
