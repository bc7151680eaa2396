import { learnTaste, tonightPicks, type TonightPick, type User } from '@reelbout/core';
import type { MemberCanons } from '../people/canons';
import type { Database } from '../platform/database';
import { createSyncQueries } from '../sync/queries';
import type { TitleCatalog } from '../titles/catalog';
import type { Evening } from './evening';

/** The newest of a watchlist. Older titles take part without their offers. */
const MAX_TITLES_LOOKED_UP = 3_000;
const DEFAULT_COUNTRY = 'US';

export type Watcher = Pick<User, 'uid' | 'services' | 'country'>;

/** What Tonight would show the member first. Undefined if there is nothing, or it is better to ask again later. */
export type PickTonight = (member: Watcher, evening: Evening) => Promise<TonightPick | undefined>;

export function createTonightPicker(db: Database, catalog: TitleCatalog, canons: MemberCanons): PickTonight {
  const { marksWithStatus } = createSyncQueries(db);
  return async ({ uid, services, country }, { date, isLastHour }) => {
    const marks = await marksWithStatus(uid, 'want');
    const wanted = marks.sort((a, b) => b.updatedAt - a.updatedAt).map(({ title }) => title);
    const ids = wanted.slice(0, MAX_TITLES_LOOKED_UP).map(({ id }) => id);
    const { titles, missing, stale } = await catalog.lookup(ids, country ?? DEFAULT_COUNTRY);
    const offersAreComing = missing.length > 0 && !stale;
    if (offersAreComing && !isLastHour) return undefined;

    const detailsOf = new Map(titles.map((details) => [details.id, details]));
    // As on the device, taste goes by the member's own summary of a title.
    const watchlist = wanted.map((title) => {
      const { popularity = title.popularity, releaseDate, offers } = detailsOf.get(title.id) ?? {};
      return { ...title, popularity, releaseDate, offers };
    });
    return tonightPicks(learnTaste(await canons.of(uid)), watchlist, { services, today: date }).at(0);
  };
}
