import { syncChannel, syncEndpoints } from '@reelbout/core';
import type { Context, Feature } from '../platform/context';
import { ownFeed } from '../platform/live';
import { route } from '../platform/route';
import type { TitleCatalog } from '../titles/catalog';
import { createAnnouncer } from './announcer';
import { createChangeReader } from './pull';
import { createBatchStore } from './push';

export function syncFeature({ db, live, now }: Context, catalog: TitleCatalog): Feature {
  const storeBatch = createBatchStore(db);
  const readChanges = createChangeReader(db, catalog);
  const { announce, stop } = createAnnouncer(live);
  return {
    stop,
    routes: [
      route(syncEndpoints.push, async ({ viewer, input }) => {
        const stored = await storeBatch(viewer.uid, input);
        const results = [stored.results, stored.retractionResults, stored.statusResults].flat();
        if (results.some(({ outcome }) => outcome === 'applied')) announce(viewer.uid, stored.cursor);
        return { ...stored, serverTime: now().toISOString() };
      }),
      route(syncEndpoints.pull, async ({ viewer, input }) => ({
        ...(await readChanges(viewer.uid, input.cursor)),
        serverTime: now().toISOString(),
      })),
    ],
    feeds: [ownFeed(syncChannel)],
  };
}
