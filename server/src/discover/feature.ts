import { discoverEndpoints, trailersToday, type DiscoverPage, type Title } from '@reelbout/core';
import type { Feature } from '../platform/context';
import { route } from '../platform/route';
import type { TitleCatalog } from '../titles/catalog';
import { distinct } from '../titles/distinct';
import { nullIfUnavailable, TitlesUnavailable } from '../titles/errors';

/** With the longest wait for the lists, this stays under the app's timeout. */
const TRAILERS_BUDGET_MS = 2_500;

const idsOf = (titles: Title[]): string[] => titles.map((title) => title.id);

async function discoverPage(catalog: TitleCatalog, country: string): Promise<DiscoverPage> {
  const lists = await Promise.all([
    catalog.trending('day').catch(nullIfUnavailable),
    catalog.nowPlaying(country).catch(nullIfUnavailable),
  ]);
  if (lists.every((list) => !list)) throw new TitlesUnavailable();

  const cards = distinct(lists.flatMap((list) => list?.titles ?? []));
  const details = await catalog.lookup(idsOf(cards), country, { budgetMs: TRAILERS_BUDGET_MS });
  const trailersById = new Map(details.titles.map((title) => [title.id, title.trailers]));
  const titles = cards.map((card) => ({ ...card, trailers: trailersById.get(card.id)?.slice(0, 1) ?? [] }));

  const [trending, theaters] = lists.map((list) => list && idsOf(list.titles));
  const newest = idsOf(trailersToday(titles));
  const trailers = newest.length === 0 && details.missing.length > 0 ? null : newest;
  return { titles, sections: { trending, theaters, trailers }, stale: lists.some((list) => list?.stale) };
}

export function discoverFeature(catalog: TitleCatalog): Feature {
  return {
    routes: [
      route(discoverEndpoints.page, ({ input, request }) =>
        discoverPage(catalog.for(request), input.country),
      ),
    ],
  };
}
