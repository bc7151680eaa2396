import { Router } from 'express';
import { mediaTypeOf, tmdbIdOf, type CatalogueTitle } from './catalogue';
import { DAY_MS, detailsOf, extraOf } from './details';
import { discover } from './discover';
import { Refusal } from './errors';
import type { Library } from './library';
import { adultRow, EPISODE_IMDB_ID, EPISODE_ROW, personRow } from './oddities';
import { COUNTRIES, PROVIDERS } from './providers';
import { listRow, PAGE_SIZE, pageOf, providerRow, taggedRow, type Query } from './rows';

type Answers = Record<string, (query: Query, params: Record<string, string>) => object>;

const countryNames = new Intl.DisplayNames('en', { type: 'region' });
const dayOf = (now: Date, shift = 0): string =>
  new Date(now.getTime() + shift * DAY_MS).toISOString().slice(0, 10);

/** TMDB caches its pages at different moments, so page 2 can open with the last row of page 1. */
function withRepeat<Item>(items: Item[]): Item[] {
  return items.length > PAGE_SIZE ? items.toSpliced(PAGE_SIZE, 0, items[PAGE_SIZE - 1]) : items;
}

function untidyPage(titles: CatalogueTitle[], query: Query, strayName: string): object {
  const rows = titles.map((title) => () => taggedRow(title));
  if (rows.length > 0)
    rows.splice(
      1,
      0,
      () => personRow(strayName),
      () => adultRow(`${strayName} After Dark`),
    );
  return pageOf(withRepeat(rows), query, (row) => row());
}

function mixedAnswers(library: Library, now: () => Date): Answers {
  return {
    '/authentication': () => ({ success: true }),
    '/trending/:type/:window': (query, { type, window }) => {
      if (type !== 'all' && type !== 'movie' && type !== 'tv') throw new Refusal('badParameters');
      return untidyPage(library.trending(type, `${window} ${dayOf(now())}`), query, 'Marlo Quill');
    },
    '/movie/now_playing': (query) => ({
      dates: { minimum: dayOf(now(), -40), maximum: dayOf(now(), 2) },
      ...pageOf(withRepeat(library.nowPlaying(query.region ?? 'US', dayOf(now()))), query, listRow),
    }),
    '/search/multi': ({ query = '', page }) => untidyPage(library.search(query), { page }, query),
    '/find/:imdbId': (query, { imdbId }) => {
      if (query.external_source !== 'imdb_id') throw new Refusal('badParameters');
      const found = library.list('all').filter((title) => title.imdbId === imdbId);
      return {
        movie_results: found.filter((title) => mediaTypeOf(title) === 'movie').map(taggedRow),
        tv_results: found.filter((title) => mediaTypeOf(title) === 'tv').map(taggedRow),
        tv_episode_results: imdbId === EPISODE_IMDB_ID ? [EPISODE_ROW] : [],
        tv_season_results: [],
        person_results: [],
      };
    },
    '/watch/providers/regions': () => ({
      results: COUNTRIES.toSorted().map((code) => ({
        iso_3166_1: code,
        english_name: countryNames.of(code),
        native_name: countryNames.of(code),
      })),
    }),
  };
}

function answersFor(type: 'movie' | 'tv', library: Library, now: () => Date): Answers {
  const titleOf = (id: string): CatalogueTitle => {
    const title = library.get(`${type}:${id}`);
    if (!title) throw new Refusal('notFound');
    return title;
  };
  const extraAlone = (name: string, id: string, query: Query): object => {
    const title = titleOf(id);
    const extra = extraOf(name, title, { library, query, now: now() });
    if (!extra) throw new Refusal('notFound');
    return { id: tmdbIdOf(title), ...extra };
  };
  return {
    [`/discover/${type}`]: (query) => pageOf(discover(library.list(type), query), query, listRow),
    [`/search/${type}`]: (query) => {
      const year = Number(query.primary_release_year ?? query.first_air_date_year ?? query.year);
      const fits = (title: CatalogueTitle): boolean =>
        mediaTypeOf(title) === type && (!year || title.year === year);
      return pageOf(library.search(query.query ?? '').filter(fits), query, listRow);
    },
    [`/watch/providers/${type}`]: ({ watch_region: region }) => ({
      results: PROVIDERS.filter(({ countries }) => !region || countries.includes(region)).map(
        ({ id, countries }, priority) => ({
          ...providerRow(id),
          display_priorities: Object.fromEntries(countries.map((code) => [code, priority])),
        }),
      ),
    }),
    [`/${type}/:id`]: (query, { id }) => {
      const title = titleOf(id);
      const names = query.append_to_response?.split(',') ?? [];
      const extras = names.map((name) => [name, extraOf(name, title, { library, query, now: now() })]);
      return { ...detailsOf(title), ...Object.fromEntries(extras) };
    },
    [`/${type}/:id/watch/providers`]: (query, { id }) => extraAlone('watch/providers', id, query),
    [`/${type}/:id/:extra`]: (query, { id, extra }) => extraAlone(extra, id, query),
  };
}

/** The calls of TMDB's v3 API that Reelbout makes. */
export function apiRouter(library: Library, now: () => Date): Router {
  const answers = {
    ...mixedAnswers(library, now),
    ...answersFor('movie', library, now),
    ...answersFor('tv', library, now),
  };
  const router = Router();
  for (const [path, answer] of Object.entries(answers)) {
    router.get<string, Record<string, string>>(path, (request, response) => {
      const query = Object.fromEntries(new URL(request.url, 'http://127.0.0.1').searchParams);
      response.json(answer(query, request.params));
    });
  }
  return router;
}
