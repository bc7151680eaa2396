import type { Canon, CanonEntry } from '../ranking/canon';
import { AVERAGE_SCORE } from '../ranking/scores';
import { comparableGenres } from '../titles/genres';
import type { Title } from '../titles/title';

// Scores are in points of TMDB's ten-point scale.
const TYPICAL_AVERAGE = 6;
const CROWD_PRIOR_VOTES = 500;
/** The distance from the bottom of a canon to its top. */
const CANON_SPAN = 7;
const LEAN_PRIOR_TITLES = 8;
const FAVOURITE_GENRE_BOOST = 0.2;
const SIMILAR_BOOST = 0.2;

/** What a canon says about its owner. */
export interface Taste {
  /** The S and A titles by id, best first. Before there are any, those that are not below average. */
  favourites: ReadonlyMap<string, CanonEntry>;
  /** For each genre, the share of the favourites that have it. */
  favouriteGenres: ReadonlyMap<number, number>;
  /** For each genre, the best S or A title that has it as its main one. */
  genreChampions: ReadonlyMap<number, CanonEntry>;
  /** How much higher than the crowd the user ranks a genre or a decade. */
  genreLeans: ReadonlyMap<number, number>;
  decadeLeans: ReadonlyMap<number, number>;
  seenCount: number;
  /** For each year, the share of the seen titles that came out in it. */
  seenYears: ReadonlyMap<number, number>;
}

/** A title, with what is known of its ties to the user. */
export type Prospect = Title & { similarTo?: readonly string[]; onServices?: boolean };

export const isTopTier = ({ tier }: CanonEntry): boolean => tier === 'S' || tier === 'A';
export const genresOf = ({ type, genres }: Title): number[] =>
  type === 'tv' ? comparableGenres(genres) : genres;
export const decadesOf = ({ year }: Title): number[] => (year ? [year - (year % 10)] : []);

const meanAt = (table: ReadonlyMap<number, number>, keys: number[]): number =>
  keys.reduce((sum, key) => sum + (table.get(key) ?? 0), 0) / (keys.length || 1);

/** The crowd's average, trusted as far as its count allows. */
export function crowdScore({ crowdAverage = 0, crowdVotes = 0 }: Title): number {
  return (crowdAverage * crowdVotes + TYPICAL_AVERAGE * CROWD_PRIOR_VOTES) / (crowdVotes + CROWD_PRIOR_VOTES);
}

/** Each key's mean surprise, shrunk toward none while few titles have the key. */
function leansOf(keysOfTitles: number[][], surprises: number[]): Map<number, number> {
  const totals = new Map<number, { sum: number; count: number }>();
  keysOfTitles.forEach((keys, index) => {
    for (const key of keys) {
      const total = totals.get(key) ?? { sum: 0, count: LEAN_PRIOR_TITLES };
      total.sum += surprises[index];
      total.count++;
      totals.set(key, total);
    }
  });
  return new Map([...totals].map(([key, { sum, count }]) => [key, sum / count]));
}

/** From 0.5 at the top to -0.5 at the bottom. Equal scores share their middle place. */
function heightsOf(entries: CanonEntry[]): number[] {
  const heights: number[] = [];
  for (let first = 0, end = 0; first < entries.length; first = end) {
    while (entries[end]?.displayScore === entries[first].displayScore) end++;
    while (heights.length < end) heights.push(0.5 - (first + end) / 2 / entries.length);
  }
  return heights;
}

function sharesOf(entries: CanonEntry[], keysOf: (title: Title) => number[]): Map<number, number> {
  const shares = new Map<number, number>();
  for (const key of entries.flatMap(({ title }) => keysOf(title))) {
    shares.set(key, (shares.get(key) ?? 0) + 1 / entries.length);
  }
  return shares;
}

export function learnTaste({ entries }: Pick<Canon, 'entries'>): Taste {
  const ranked = entries.filter(({ votes }) => votes > 0);
  const genres = ranked.map(({ title }) => genresOf(title));
  const crowd = ranked.map(({ title }) => crowdScore(title));
  const crowdMean = crowd.reduce((sum, score) => sum + score, 0) / crowd.length;
  const surprises = heightsOf(ranked).map((height, index) => height * CANON_SPAN - crowd[index] + crowdMean);
  const genreLeans = leansOf(genres, surprises);
  const decadeLeans = leansOf(
    ranked.map(({ title }) => decadesOf(title)),
    surprises.map((surprise, index) => surprise - meanAt(genreLeans, genres[index])),
  );

  const topTiers = entries.filter(isTopTier);
  const favourites =
    topTiers.length > 0 ? topTiers : entries.filter(({ displayScore }) => displayScore >= AVERAGE_SCORE);
  return {
    favourites: new Map(favourites.map((entry) => [entry.titleId, entry])),
    favouriteGenres: sharesOf(favourites, genresOf),
    genreChampions: new Map(topTiers.map((entry) => [genresOf(entry.title)[0], entry] as const).reverse()),
    genreLeans,
    decadeLeans,
    seenCount: entries.length,
    seenYears: sharesOf(entries, ({ year }) => (year ? [year] : [])),
  };
}

/** Predicts how high the user will rank a title. */
export function tasteScore(taste: Taste, title: Prospect): number {
  const genres = genresOf(title);
  return (
    crowdScore(title) +
    meanAt(taste.genreLeans, genres) * Math.sqrt(genres.length) +
    meanAt(taste.decadeLeans, decadesOf(title)) +
    FAVOURITE_GENRE_BOOST * meanAt(taste.favouriteGenres, genres) +
    SIMILAR_BOOST * Math.sqrt(title.similarTo?.length ?? 0)
  );
}
