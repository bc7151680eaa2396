import { titleEndpoints } from '@reelbout/core';
import type { Context, Feature } from '../platform/context';
import { notFound } from '../platform/errors';
import { route } from '../platform/route';
import type { TitleCatalog } from './catalog';
import { imageRoute } from './images';

export function titlesFeature(context: Context, catalog: TitleCatalog): Feature {
  return {
    routes: [
      route(titleEndpoints.search, ({ input }) => catalog.search(input.q)),
      route(titleEndpoints.trending, async () => {
        const { titles, stale } = await catalog.trending('week');
        return { titles, stale };
      }),
      route(titleEndpoints.wellKnown, ({ input }) => catalog.wellKnown(input.page)),
      route(titleEndpoints.details, async ({ input }) => {
        const title = await catalog.details(input.id, input.country);
        if (!title) throw notFound('That title isn’t in the film database.');
        return title;
      }),
      route(titleEndpoints.lookup, ({ input }) => catalog.lookup(input.ids, input.country)),
      route(titleEndpoints.countries, () => catalog.countries()),
      route(titleEndpoints.services, ({ input }) => catalog.services(input.country)),
      imageRoute(context),
    ],
    jobs: [{ name: 'purge_titles', schedule: '20 4 * * *', run: catalog.purge }],
    stop: catalog.stop,
  };
}
