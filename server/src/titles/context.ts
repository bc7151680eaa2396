import type { Context } from '../platform/context';
import type { Settings } from '../platform/settings';

/** What the catalog needs: little enough for a script to make one without a server. */
export interface CatalogContext extends Pick<Context, 'db' | 'logger' | 'now'> {
  settings: Pick<Settings, 'TMDB_TOKEN' | 'TMDB_BASE_URL' | 'TMDB_CALLS_PER_SECOND'>;
}
