import { summaryOf, type OfferCountry, type Provider, type Title } from '@reelbout/core';
import type { Request } from 'express';
import { clientOf } from '../platform/client';
import { createAnswerCache, type Cached, type TitlePage } from './answerCache';
import type { CatalogContext } from './context';
import { createDetailsCache, type DetailsCache } from './detailsCache';
import { distinct } from './distinct';
import { LIFETIMES, type Lifetime } from './lifetimes';
import { createTitleSearch, type TitleSearch } from './search';
import { createTitleStore } from './titleStore';
import { createTmdbClient } from './tmdb/client';
import {
  countriesRequest,
  discoverRequest,
  nowPlayingRequest,
  servicesRequest,
  trendingRequest,
  type DiscoverOptions,
  type TrendingPeriod,
} from './tmdb/requests';
import { MAX_WAIT_MS, within } from './waiting';
import { wellKnownPage } from './wellKnown';

/**
 * The server's only way to TMDB. When TMDB fails, a call gives an expired copy marked `stale`,
 * or throws TitlesUnavailable (a 503) if there is none. Answers are shared: copy before sorting.
 */
export interface TitleCatalog extends DetailsCache, TitleSearch {
  /** The same catalog, with its TMDB calls counted as this client's. Routes use it, so that clients share TMDB fairly. */
  for(request: Request): TitleCatalog;
  /** Those of the ids that PostgreSQL knows, in the order asked for. Never calls TMDB. */
  summaries(ids: string[]): Promise<Title[]>;
  trending(period: TrendingPeriod, page?: number): Promise<TitlePage>;
  nowPlaying(country: string, page?: number): Promise<TitlePage>;
  discover(options: DiscoverOptions): Promise<TitlePage>;
  wellKnown(page: number): Promise<TitlePage>;
  countries(): Promise<Cached<{ countries: OfferCountry[] }>>;
  /** Most popular first, without shops. */
  services(country: string): Promise<Cached<{ services: Provider[] }>>;
  /** Deletes what is too old to keep. */
  purge(): Promise<void>;
  /** Drops the calls that are still waiting. */
  stop(): void;
}

export function createTitleCatalog(context: CatalogContext): TitleCatalog {
  const tmdb = createTmdbClient(context);
  const store = createTitleStore(context);
  const [answersFor, detailsFor] = [createAnswerCache(context, store), createDetailsCache(context, store)];

  // The client is worked out only when TMDB is called, which a cached read never does.
  function catalogFor(client: () => string): TitleCatalog {
    const caller = tmdb.callerFor(client);
    const cache = answersFor(caller);

    async function discover(options: DiscoverOptions, lifetime: Lifetime): Promise<TitlePage> {
      const request = discoverRequest(options);
      return request ? cache.readTitles(request, lifetime) : { titles: [], more: false, stale: false };
    }

    return {
      ...detailsFor(caller),
      ...createTitleSearch(cache),
      for: (request) => catalogFor(() => clientOf(request)),
      summaries: async (ids) => (await store.readCards(ids)).map(summaryOf),
      trending: (period, page = 1) => cache.readTitles(trendingRequest(period, page), LIFETIMES.trending),
      nowPlaying: (country, page = 1) =>
        cache.readTitles(nowPlayingRequest(country, page), LIFETIMES.nowPlaying),
      discover: (options) => discover(options, LIFETIMES.discover),
      wellKnown: (page) =>
        within(
          MAX_WAIT_MS,
          wellKnownPage(page, (shelf) => discover(shelf, LIFETIMES.reference)),
        ),
      countries: () => cache.read(countriesRequest, LIFETIMES.reference),
      async services(country) {
        const [film, tv] = await Promise.all([
          cache.read(servicesRequest('film', country), LIFETIMES.reference),
          cache.read(servicesRequest('tv', country), LIFETIMES.reference),
        ]);
        const placed = distinct([...film.services, ...tv.services].sort((a, b) => a.place - b.place));
        return {
          services: placed.map(({ id, name, logoPath }) => ({ id, name, logoPath })),
          stale: film.stale || tv.stale,
        };
      },
      async purge() {
        await cache.purge();
        await store.purge();
      },
      stop: tmdb.stop,
    };
  }

  return catalogFor(() => 'the server itself');
}
