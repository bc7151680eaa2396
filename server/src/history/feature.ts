import { historyEndpoints } from '@reelbout/core';
import { clientOf } from '../platform/client';
import type { Context, Feature } from '../platform/context';
import { createLimit } from '../platform/limits';
import { route } from '../platform/route';
import type { TitleCatalog } from '../titles/catalog';
import { matchRows } from './matcher';

export function historyFeature(context: Context, catalog: TitleCatalog): Feature {
  const limitRows = createLimit(context, {
    name: 'import_rows',
    count: 100_000,
    perSeconds: 60 * 60,
    refusal: 'Too many titles have been imported from this network.',
  });
  return {
    routes: [
      route(historyEndpoints.match, async ({ input: { rows }, request }) => {
        await limitRows(clientOf(request), rows.length);
        return { matches: await matchRows(catalog.for(request), rows) };
      }),
    ],
  };
}
