import {
  discoverEndpoints,
  healthEndpoint,
  historyEndpoints,
  titleEndpoints as titles,
  watchEndpoints,
} from '@reelbout/core';
import { ANYONE, call } from '../rules';

export const rules = [
  call(healthEndpoint, ANYONE),
  call(titles.search, ANYONE, () => ({ q: 'matrix' })),
  call(titles.trending, ANYONE),
  call(titles.wellKnown, ANYONE),
  call(titles.details, ANYONE, () => ({ id: 'movie:603' })),
  call(titles.lookup, ANYONE, () => ({ ids: ['movie:603'] })),
  call(titles.countries, ANYONE),
  call(titles.services, ANYONE),
  call(titles.image, ANYONE, () => ({ size: 'w92', file: 'poster-movie-603.jpg' })),
  call(discoverEndpoints.page, ANYONE),
  call(historyEndpoints.match, ANYONE, () => ({ rows: [{ name: 'The Matrix', year: 1999 }] })),
  call(watchEndpoints.candidates, ANYONE),
];
