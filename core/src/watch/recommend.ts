import type { TitleCard } from '../titles/title';
import { MAX_ASKED_GENRES, MAX_SEEDS, type CandidateQuery } from './api';
import { genresOf, tasteScore, type Prospect, type Taste } from './taste';
import { tasteReason } from './tasteReason';

const DAY_MS = 86_400_000;
const STEADY_SEEDS = 6;
const FAME_WEIGHT = 1.2;
const SIMILAR_WEIGHT = 1.2;
const ERA_WEIGHT = 0.7;
const SERVICES_BOOST = 1.5;
/** What a title loses when every pick so far has its genres, or its type. */
const SAME_GENRE_COST = 4;
const SAME_TYPE_COST = 5;

export interface Viewing {
  country: string;
  services: string[];
  /** The local date, as YYYY-MM-DD. */
  today: string;
}

export interface Recommendation<T> {
  title: T;
  reason: string;
}

/** The very best every day, and the other favourites in turn. */
function seedsOf({ favourites }: Taste, today: string): string[] {
  const ids = [...favourites.keys()];
  if (ids.length <= MAX_SEEDS) return ids;
  const others = ids.slice(STEADY_SEEDS);
  const turns = MAX_SEEDS - STEADY_SEEDS;
  const start = ((Date.parse(today) / DAY_MS) * turns) % others.length;
  return [...ids.slice(0, STEADY_SEEDS), ...[...others, ...others].slice(start, start + turns)];
}

/** All that the server is told. The lists are sorted by id, so they give no ranking away. */
export function candidateQuery(
  taste: Taste,
  { country, services, today }: Viewing,
  page: number,
): CandidateQuery {
  const genres = [...taste.favouriteGenres]
    .map(([genre, share]) => ({ genre, pull: share + (taste.genreLeans.get(genre) ?? 0) }))
    .sort((a, b) => b.pull - a.pull)
    .slice(0, MAX_ASKED_GENRES)
    .map(({ genre }) => genre)
    .sort((a, b) => a - b);
  return { seeds: page === 1 ? seedsOf(taste, today).sort() : [], genres, country, services, page };
}

/** TMDB leaves the date empty for titles that are only announced. */
export function isReleased({ releaseDate }: Pick<TitleCard, 'releaseDate'>, today: string): boolean {
  return releaseDate !== null && releaseDate <= today;
}

/** How many seen titles came out within a year of this one. */
function seenFromEra({ seenYears, seenCount }: Taste, { year }: Prospect): number {
  const era = year ? [year - 1, year, year + 1] : [];
  return seenCount * era.reduce((sum, each) => sum + (seenYears.get(each) ?? 0), 0);
}

/** The taste score, plus what makes a user likelier to watch a title at all. */
function appealOf(taste: Taste, title: Prospect): number {
  return (
    tasteScore(taste, title) +
    FAME_WEIGHT * Math.log1p(title.crowdVotes ?? 0) +
    ERA_WEIGHT * Math.log1p(seenFromEra(taste, title)) +
    SIMILAR_WEIGHT * Math.sqrt(title.similarTo?.length ?? 0) +
    (title.onServices ? SERVICES_BOOST : 0)
  );
}

/** Up to `count` different titles, best first, mixing genres, films and shows. */
export function recommend<T extends Prospect>(
  taste: Taste,
  titles: readonly T[],
  count: number,
): Recommendation<T>[] {
  let pool = titles.map((title) => ({ title, genres: genresOf(title), appeal: appealOf(taste, title) }));
  const picks: Recommendation<T>[] = [];
  const uses = new Map<number | string, number>();
  const shareOf = (trait: number | string): number => (uses.get(trait) ?? 0) / (picks.length + 1);
  const worthOf = ({ title, genres, appeal }: (typeof pool)[number]): number =>
    appeal -
    SAME_TYPE_COST * shareOf(title.type) -
    (SAME_GENRE_COST * genres.reduce((sum, genre) => sum + shareOf(genre), 0)) / (genres.length || 1);

  while (picks.length < count && pool.length > 0) {
    const worths = pool.map(worthOf);
    const { title, genres } = pool[worths.indexOf(worths.reduce((a, b) => Math.max(a, b)))];
    for (const trait of [title.type, ...genres]) uses.set(trait, (uses.get(trait) ?? 0) + 1);
    const plainReason = title.onServices ? 'Streaming on your services' : 'Something new for your canon';
    picks.push({ title, reason: tasteReason(taste, title) ?? plainReason });
    pool = pool.filter((each) => each.title.id !== title.id);
  }
  return picks;
}
