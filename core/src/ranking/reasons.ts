import { comparableGenres, GENRES } from '../titles/genres';
import type { Title, TitleType } from '../titles/title';
import { findEntry, type Canon, type CanonEntry } from './canon';
import type { Pair } from './contest';
import { canChangeTopTen } from './topTen';

/** The most places apart that two titles can be and still be called close. */
const CLOSE_PLACES = 5;

export const RANDOM_REASON = 'A random matchup';
const CLOSE_REASON = 'Close in your ranking';
const CLOSE_IN_TYPE_REASONS: Record<TitleType, string> = {
  film: 'Close in your film ranking',
  tv: 'Close in your TV ranking',
};

/** TMDB's double TV genres promise only one of their halves, and so take in the films of either. */
const DOUBLE_GENRE_PLURALS: Readonly<Record<number, string | undefined>> = {
  10759: 'action or adventure stories',
  10765: 'sci-fi or fantasy stories',
  10768: 'stories of war or politics',
};
const DOUBLE_GENRE_OF_HALF: Readonly<Record<number, number | undefined>> = Object.fromEntries(
  Object.keys(DOUBLE_GENRE_PLURALS)
    .map(Number)
    .flatMap((double) => comparableGenres([double]).map((half) => [half, double])),
);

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

/** The genre that two tags both fall under, if any. */
function commonGenre(a: number, b: number): number | undefined {
  if (a === b || DOUBLE_GENRE_OF_HALF[b] === a) return a;
  return DOUBLE_GENRE_OF_HALF[a] === b ? b : undefined;
}

/** Plain loops, since choosing one pair asks this of thousands. */
export function shareGenre({ genres: ours }: Title, { genres: theirs }: Title): boolean {
  for (let i = 0; i < ours.length; i++) {
    for (let j = 0; j < theirs.length; j++) if (commonGenre(ours[i], theirs[j]) !== undefined) return true;
  }
  return false;
}

/** Null unless the two share a genre. It reads the same with the titles swapped. */
export function genreReason(a: Title, b: Title): string | null {
  if (a.id > b.id) return genreReason(b, a);
  const shared = a.genres.flatMap((ours) => b.genres.flatMap((theirs) => commonGenre(ours, theirs) ?? []));
  if (shared.length === 0) return null;
  const [plural] = shared.flatMap((genre) => DOUBLE_GENRE_PLURALS[genre] ?? GENRES[genre]?.plural ?? []);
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
  if (pair.settles) return canChangeTopTen(canon, pair.settles, left, right);
  if (pair.rule === 'genre') return genreReason(left.title, right.title) === pair.reason;
  if (pair.reason === CLOSE_REASON) return Math.abs(left.rank - right.rank) <= CLOSE_PLACES;
  if (pair.reason === CLOSE_IN_TYPE_REASONS[left.title.type]) return closeInType(canon, left, right);
  return true;
}
