import { titleEndpoints } from '@reelbout/core';
import type { Feature } from '../platform/context';
import { notFound } from '../platform/errors';
import { route } from '../platform/route';
import type { TitleCatalog } from './catalog';
import { imageRoute, type ImageLoader } from './images';

export function titlesFeature(catalog: TitleCatalog, loadImage: ImageLoader): Feature {
  return {
    routes: [
      route(titleEndpoints.search, ({ input, request }) => catalog.for(request).search(input.q)),
      route(titleEndpoints.trending, async ({ request }) => {
        const { titles, stale } = await catalog.for(request).trending('week');
        return { titles, stale };
      }),
      route(titleEndpoints.wellKnown, ({ input, request }) => catalog.for(request).wellKnown(input.page)),
      route(titleEndpoints.details, async ({ input, request }) => {
        const title = await catalog.for(request).details(input.id, input.country);
        if (!title) throw notFound("That title isn't in the film database.");
        return title;
      }),
      route(titleEndpoints.lookup, ({ input, request }) =>
        catalog.for(request).lookup(input.ids, input.country),
      ),
      route(titleEndpoints.countries, ({ request }) => catalog.for(request).countries()),
      route(titleEndpoints.services, ({ input, request }) => catalog.for(request).services(input.country)),
      imageRoute(loadImage),
    ],
    jobs: [{ name: 'purge_titles', schedule: '20 4 * * *', run: catalog.purge }],
    stop: catalog.stop,
  };
}
