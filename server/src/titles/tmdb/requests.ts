import {
  genresForType,
  tmdbIdsOfService,
  typeOfTitleId,
  type OfferCountry,
  type TitleType,
} from '@reelbout/core';
import { imdbMatchAnswer, MEDIA_TYPES, pageAnswers, type FetchedImdbMatch, type FetchedPage } from './cards';
import type { TmdbRequest } from './client';
import { detailsAnswers, type FetchedDetails } from './details';
import { countriesAnswer, servicesAnswer, type PlacedService } from './providers';

export type TrendingPeriod = 'day' | 'week';

export interface DiscoverOptions {
  type: TitleType;
  /** Titles with any of these. Film and TV genres are translated to those of `type`. */
  genres?: number[];
  /** Titles that stream on any of these services (`Provider.id`) in the country. */
  streaming?: { services: string[]; country: string };
  /** Always highest or newest first. The default is popularity. */
  sort?: 'popularity' | 'votes' | 'rating' | 'date';
  minVotes?: number;
  fromYear?: number;
  toYear?: number;
  page?: number;
}

function addressOf(path: string, query: Record<string, string | number | undefined>): string {
  const given = Object.entries(query).flatMap(([name, value]) => (value ? [[name, String(value)]] : []));
  return `${path}?${new URLSearchParams(given)}`;
}

// Sorted, so that the same choice in any order shares one cached answer.
const anyOf = (ids: number[]): string => [...new Set(ids)].sort((a, b) => a - b).join('|');

/** Null when no title can match, as with horror shows: TMDB has no such genre. */
export function discoverRequest(options: DiscoverOptions): TmdbRequest<FetchedPage> | null {
  const { type, genres = [], streaming, sort = 'popularity', minVotes, fromYear, toYear, page = 1 } = options;
  const genreIds = anyOf(genresForType(genres, type));
  const providerIds = anyOf(streaming?.services.flatMap(tmdbIdsOfService) ?? []);
  if ((genres.length && !genreIds) || (streaming?.services.length && !providerIds)) return null;
  const date = type === 'film' ? 'primary_release_date' : 'first_air_date';
  const sortField = { popularity: 'popularity', votes: 'vote_count', rating: 'vote_average', date }[sort];
  const address = addressOf(`/discover/${MEDIA_TYPES[type]}`, {
    sort_by: `${sortField}.desc`,
    with_genres: genreIds,
    with_watch_providers: providerIds,
    with_watch_monetization_types: providerIds && 'flatrate|free|ads',
    watch_region: providerIds && streaming?.country,
    'vote_count.gte': minVotes,
    [`${date}.gte`]: fromYear && `${fromYear}-01-01`,
    [`${date}.lte`]: toYear && `${toYear}-12-31`,
    page,
  });
  return { address, answer: pageAnswers[type] };
}

export function trendingRequest(period: TrendingPeriod, page: number): TmdbRequest<FetchedPage> {
  return { address: addressOf(`/trending/all/${period}`, { page }), answer: pageAnswers.all };
}

export function nowPlayingRequest(country: string, page: number): TmdbRequest<FetchedPage> {
  return { address: addressOf('/movie/now_playing', { region: country, page }), answer: pageAnswers.film };
}

export function searchAllRequest(text: string, page: number): TmdbRequest<FetchedPage> {
  return { address: addressOf('/search/multi', { query: text, page }), answer: pageAnswers.all };
}

export function searchTypeRequest(text: string, type: TitleType, year?: number): TmdbRequest<FetchedPage> {
  const yearField = type === 'film' ? 'primary_release_year' : 'first_air_date_year';
  return {
    address: addressOf(`/search/${MEDIA_TYPES[type]}`, { query: text, [yearField]: year }),
    answer: pageAnswers[type],
  };
}

export function imdbMatchRequest(imdbId: string): TmdbRequest<FetchedImdbMatch> {
  return { address: addressOf(`/find/${imdbId}`, { external_source: 'imdb_id' }), answer: imdbMatchAnswer };
}

export function detailsRequest(titleId: string): TmdbRequest<FetchedDetails | null> {
  return {
    address: addressOf(`/${titleId.replace(':', '/')}`, {
      append_to_response: 'videos,watch/providers,recommendations',
    }),
    answer: detailsAnswers[typeOfTitleId(titleId)],
  };
}

export function servicesRequest(
  type: TitleType,
  country: string,
): TmdbRequest<{ services: PlacedService[] }> {
  return {
    address: addressOf(`/watch/providers/${MEDIA_TYPES[type]}`, { watch_region: country }),
    answer: servicesAnswer(country),
  };
}

export const countriesRequest: TmdbRequest<{ countries: OfferCountry[] }> = {
  address: '/watch/providers/regions',
  answer: countriesAnswer,
};
