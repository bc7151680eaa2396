import type { TitleType } from './title';

/** TMDB's genres: the label, and how several titles of it are called in a sentence. */
export const GENRES: Readonly<Record<number, { label: string; plural: string } | undefined>> = {
  12: { label: 'Adventure', plural: 'adventures' },
  14: { label: 'Fantasy', plural: 'fantasies' },
  16: { label: 'Animation', plural: 'animated stories' },
  18: { label: 'Drama', plural: 'dramas' },
  27: { label: 'Horror', plural: 'horror stories' },
  28: { label: 'Action', plural: 'action stories' },
  35: { label: 'Comedy', plural: 'comedies' },
  36: { label: 'History', plural: 'historical stories' },
  37: { label: 'Western', plural: 'westerns' },
  53: { label: 'Thriller', plural: 'thrillers' },
  80: { label: 'Crime', plural: 'crime stories' },
  99: { label: 'Documentary', plural: 'documentaries' },
  878: { label: 'Science Fiction', plural: 'sci-fi stories' },
  9648: { label: 'Mystery', plural: 'mysteries' },
  10402: { label: 'Music', plural: 'music stories' },
  10749: { label: 'Romance', plural: 'romances' },
  10751: { label: 'Family', plural: 'family stories' },
  10752: { label: 'War', plural: 'war stories' },
  10759: { label: 'Action & Adventure', plural: 'action and adventure shows' },
  10762: { label: 'Kids', plural: "kids' shows" },
  10763: { label: 'News', plural: 'news shows' },
  10764: { label: 'Reality', plural: 'reality shows' },
  10765: { label: 'Sci-Fi & Fantasy', plural: 'sci-fi and fantasy shows' },
  10766: { label: 'Soap', plural: 'soaps' },
  10767: { label: 'Talk', plural: 'talk shows' },
  10768: { label: 'War & Politics', plural: 'war and politics shows' },
  10770: { label: 'TV Movie', plural: 'TV movies' },
};

const FILM_GENRES_OF_TV_GENRE: Readonly<Record<number, number[] | undefined>> = {
  10759: [28, 12],
  10765: [878, 14],
  10768: [10752],
};

/** Genres in film terms, so that a film and a show can be compared. */
export function comparableGenres(genres: readonly number[]): number[] {
  return [...new Set(genres.flatMap((genre) => FILM_GENRES_OF_TV_GENRE[genre] ?? genre))];
}

const TV_ONLY_GENRES = [10759, 10762, 10763, 10764, 10765, 10766, 10767, 10768];
const TV_GENRES = [16, 18, 35, 37, 80, 99, 9648, 10751, ...TV_ONLY_GENRES];

/** Genres as TMDB files them for one type. Those that it lacks there, such as horror on TV, are dropped. */
export function genresForType(genres: readonly number[], type: TitleType): number[] {
  const wanted = comparableGenres(genres);
  if (type === 'film') return wanted.filter((genre) => !TV_ONLY_GENRES.includes(genre));
  return TV_GENRES.filter((genre) => comparableGenres([genre]).some((each) => wanted.includes(each)));
}

export function genreLabels(genres: readonly number[]): string[] {
  return genres.flatMap((genre) => GENRES[genre]?.label ?? []);
}
