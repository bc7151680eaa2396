import { healthFeature } from './health/feature';
import type { Clock, Context, Feature } from './platform/context';
import type { WebApp } from './platform/webApp';
import { createTitleCatalog } from './titles/catalog';
import { titlesFeature } from './titles/feature';
import { watchFeature } from './watch/feature';

/** What an entry point hands to the server. */
export interface ServerServices {
  now: Clock;
  webApp: WebApp;
}

/** Every area of the server, each given the parts of the others that it needs. */
export function createFeatures(context: Context, _services: ServerServices): Feature[] {
  const catalog = createTitleCatalog(context);
  return [healthFeature(context), titlesFeature(context, catalog), watchFeature(catalog)];
}
