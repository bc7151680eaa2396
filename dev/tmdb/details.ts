import { GENRES } from '@reelbout/core';
import { mediaTypeOf, tmdbIdOf, type CatalogueTitle } from './catalogue';
import { digestOf } from './chance';
import type { Library } from './library';
import { commonFields, pageOf, providerRow, taggedRow, type Query } from './rows';

export const DAY_MS = 86_400_000;
const TRAILER_CYCLE_DAYS = 7;
const EPISODES_PER_SEASON = 10;

export function detailsOf(title: CatalogueTitle): object {
  const { runtime, seasons } = title;
  const shared = {
    ...commonFields(title),
    genres: title.genres.map((id) => ({ id, name: GENRES[id]?.label ?? '' })),
    tagline: '',
  };
  if (mediaTypeOf(title) === 'movie') {
    return { ...shared, runtime, imdb_id: title.imdbId, status: 'Released', belongs_to_collection: null };
  }
  return {
    ...shared,
    type: 'Scripted',
    networks: [],
    number_of_seasons: seasons,
    number_of_episodes: (seasons ?? 0) * EPISODES_PER_SEASON,
    // Empty on TMDB too, even for the best-known shows.
    episode_run_time: [],
    last_episode_to_air: { season_number: seasons, episode_number: EPISODES_PER_SEASON, runtime },
  };
}

/** A clip comes before the trailer, which is published anew every few days. */
function videosOf(title: CatalogueTitle, now: Date): object[] {
  const today = Math.floor(now.getTime() / DAY_MS);
  const trailerDay = today - ((today + tmdbIdOf(title)) % TRAILER_CYCLE_DAYS);
  const video = (type: string, name: string, day: number): object => {
    const digest = digestOf(`${type} ${title.id}`);
    return {
      id: digest.toString('hex', 0, 12),
      key: digest.toString('base64url').slice(0, 11),
      type,
      name,
      site: 'YouTube',
      official: true,
      size: 1080,
      iso_639_1: 'en',
      iso_3166_1: 'US',
      published_at: new Date(day * DAY_MS).toISOString(),
    };
  };
  return [
    video('Clip', 'Opening Scene', today),
    video('Trailer', 'Official Trailer', trailerDay),
    video('Teaser', 'Teaser', trailerDay - 60),
  ];
}

function watchProvidersOf(title: CatalogueTitle): object {
  const page = `https://www.themoviedb.org/${mediaTypeOf(title)}/${tmdbIdOf(title)}/watch`;
  const countries = Object.entries(title.offers).map(([country, offers = {}]) => {
    const kinds = Object.entries(offers).map(([kind, ids]) => [kind, ids.map(providerRow)]);
    return [country, { link: `${page}?locale=${country}`, ...Object.fromEntries(kinds) }];
  });
  return Object.fromEntries(countries);
}

/** What can be appended to a title's details, or asked for under its path. */
export function extraOf(
  name: string,
  title: CatalogueTitle,
  { library, query, now }: { library: Library; query: Query; now: Date },
): object | undefined {
  switch (name) {
    case 'videos':
      return { results: videosOf(title, now) };
    case 'watch/providers':
      return { results: watchProvidersOf(title) };
    case 'recommendations':
      return pageOf(library.alike(title), query, taggedRow);
    case 'external_ids':
      return { imdb_id: title.imdbId };
    default:
      return undefined;
  }
}
