import { watchEndpoints } from '@reelbout/core';
import type { Feature } from '../platform/context';
import { route } from '../platform/route';
import type { TitleCatalog } from '../titles/catalog';
import { findCandidates } from './candidates';

export function watchFeature(catalog: TitleCatalog): Feature {
  return {
    routes: [
      route(watchEndpoints.candidates, ({ input, request }) => findCandidates(catalog.for(request), input)),
    ],
  };
}
