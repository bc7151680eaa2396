import { mediaTypeOf, tmdbIdOf, type CatalogueTitle } from './catalogue';
import { Refusal } from './errors';
import { logoPathOf, PROVIDERS } from './providers';

export type Query = Partial<Record<string, string>>;

export const PAGE_SIZE = 20;
const LAST_PAGE = 500;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** The year is the title's, and the day is made up. TMDB gives an unknown date as "". */
export function releaseDateOf(title: CatalogueTitle): string {
  const id = tmdbIdOf(title);
  return title.year ? `${title.year}-${twoDigits(1 + (id % 12))}-${twoDigits(1 + (id % 28))}` : '';
}

/** What list rows and details have in common. */
export function commonFields(title: CatalogueTitle): object {
  const { name } = title;
  const date = releaseDateOf(title);
  return {
    id: tmdbIdOf(title),
    adult: false,
    softcore: false,
    overview: title.overview,
    original_language: title.language,
    popularity: title.popularity,
    poster_path: title.posterPath,
    backdrop_path: title.backdropPath,
    vote_average: title.voteAverage,
    vote_count: title.voteCount,
    ...(mediaTypeOf(title) === 'movie'
      ? { title: name, original_title: name, release_date: date, video: false }
      : { name, original_name: name, first_air_date: date, origin_country: [] }),
  };
}

export const listRow = (title: CatalogueTitle): object => ({
  ...commonFields(title),
  genre_ids: title.genres,
});

/** A row of a list that can mix films and shows. */
export const taggedRow = (title: CatalogueTitle): object => ({
  ...listRow(title),
  media_type: mediaTypeOf(title),
});

export function providerRow(id: number): object {
  const provider = PROVIDERS.find((known) => known.id === id);
  return {
    provider_id: id,
    provider_name: provider?.name ?? `Provider ${id}`,
    logo_path: provider ? logoPathOf(provider) : null,
    display_priority: provider ? PROVIDERS.indexOf(provider) : PROVIDERS.length,
  };
}

export function pageOf<Item>(items: readonly Item[], query: Query, toRow: (item: Item) => object): object {
  const page = Number(query.page ?? 1);
  if (!Number.isInteger(page) || page < 1 || page > LAST_PAGE) throw new Refusal('badPage');
  return {
    page,
    results: items.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE).map(toRow),
    total_pages: Math.max(1, Math.ceil(items.length / PAGE_SIZE)),
    total_results: items.length,
  };
}
