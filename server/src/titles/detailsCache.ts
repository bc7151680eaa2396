import { titleIdSchema, type TitleDetails, type TitleList, type TitleLookup } from '@reelbout/core';
import { LRUCache } from 'lru-cache';
import { parseInput } from '../platform/errors';
import type { Cached } from './answerCache';
import type { CatalogContext } from './context';
import { nullIfUnavailable, TitlesUnavailable } from './errors';
import { DETAILS_FRESH_MS, DETAILS_USABLE_MS, PARTIAL_DETAILS_FRESH_MS } from './lifetimes';
import type { StoredTitle, TitleStore } from './titleStore';
import type { Lane } from './tmdb/backlog';
import type { TmdbCaller } from './tmdb/client';
import { detailsRequest } from './tmdb/requests';
import { createSingleFlight, MAX_WAIT_MS, MAX_WAIT_WITH_COPY_MS, within } from './waiting';

const TITLES_IN_MEMORY = 5_000;
const LOOKUP_BUDGET_MS = 4_000;
/** All but the offers is the same everywhere, so any country's copy serves. */
export const ANY_COUNTRY = 'US';

export interface DetailsCache {
  /** Null for a title that neither TMDB nor we know. */
  details(id: string, country: string): Promise<Cached<TitleDetails> | null>;
  /**
   * Never fails for TMDB's sake. Titles that are not fetched within `budgetMs` come back as
   * `missing`, and their fetches go on.
   */
  lookup(ids: string[], country: string, options?: { budgetMs?: number }): Promise<TitleLookup>;
  /** Empty for a title that TMDB does not have. */
  recommendations(id: string): Promise<TitleList>;
}

export function createDetailsCache(
  { logger, now }: CatalogContext,
  store: TitleStore,
): (tmdb: TmdbCaller) => DetailsCache {
  const memory = new LRUCache<string, StoredTitle>({ max: TITLES_IN_MEMORY });
  const loadOnce = createSingleFlight<Cached<TitleDetails> | null>();
  const renewOnce = createSingleFlight<boolean>();

  const isYoungerThan = (ms: number, title?: StoredTitle): boolean =>
    !!title?.checkedAt && now().getTime() - title.checkedAt.getTime() < ms;
  const isFresh = (title?: StoredTitle): boolean =>
    isYoungerThan(title?.details?.offers === null ? PARTIAL_DETAILS_FRESH_MS : DETAILS_FRESH_MS, title);

  /** From memory, and in one query for the rest. */
  async function read(ids: string[], country: string): Promise<Map<string, StoredTitle>> {
    const found = new Map<string, StoredTitle>();
    for (const id of ids) {
      const title = memory.get(country + id);
      if (title && isFresh(title)) found.set(id, title);
    }
    const rest = ids.filter((id) => !found.has(id));
    if (rest.length === 0) return found;
    for (const title of await store.readDetails(rest, country)) {
      memory.set(country + title.id, title);
      found.set(title.id, title);
    }
    return found;
  }

  /** Says whether it worked. It never rejects, since often nobody waits for it. */
  function renew(tmdb: TmdbCaller, id: string, lane: Lane): Promise<boolean> {
    // The id becomes part of TMDB's address, and not every caller is a checked route.
    const request = detailsRequest(parseInput(titleIdSchema, id));
    if (lane === 'urgent') tmdb.hurry(request);
    return renewOnce(id, async () => {
      try {
        const fetched = await tmdb.get(request, lane);
        await (fetched ? store.saveDetails(id, fetched) : store.markGone(id));
        return true;
      } catch (err) {
        if (!(err instanceof TitlesUnavailable)) logger.warn({ err }, 'could not save a title');
        return false;
      }
    });
  }

  async function load(tmdb: TmdbCaller, id: string, country: string): Promise<Cached<TitleDetails> | null> {
    let title = (await read([id], country)).get(id);
    if (!isFresh(title)) {
      const patience = title?.checkedAt ? MAX_WAIT_WITH_COPY_MS : MAX_WAIT_MS;
      const renewed = await within(patience, renew(tmdb, id, 'urgent')).catch(nullIfUnavailable);
      if (renewed) title = (await read([id], country)).get(id);
      else if (!title) throw new TitlesUnavailable();
      else return title.details && { ...title.details, stale: !title.gone };
    }
    return title?.details ? { ...title.details, stale: false } : null;
  }

  const details = (tmdb: TmdbCaller, id: string, country: string): ReturnType<typeof load> =>
    loadOnce(country + id, () => load(tmdb, id, country));

  return (tmdb) => ({
    details: (id, country) => details(tmdb, id, country),

    async lookup(askedIds, country, { budgetMs = LOOKUP_BUDGET_MS } = {}) {
      const ids = [...new Set(askedIds)];
      const found = await read(ids, country);
      const isUsable = (id: string): boolean =>
        found.get(id)?.gone || isYoungerThan(DETAILS_USABLE_MS, found.get(id));
      const expired = ids.filter((id) => !isFresh(found.get(id)));
      const needed = expired.filter((id) => !isUsable(id));

      let stale = false;
      const renewals = needed.map(async (id) => {
        if (!(await renew(tmdb, id, 'bulk'))) stale = true;
      });
      for (const id of expired.filter(isUsable)) void renew(tmdb, id, 'idle');
      if (needed.length > 0) {
        await within(budgetMs, Promise.all(renewals)).catch(nullIfUnavailable);
        for (const [id, title] of await read(needed, country)) found.set(id, title);
      }
      return {
        titles: ids.flatMap((id) => found.get(id)?.details ?? []),
        missing: needed.filter((id) => !isUsable(id)),
        gone: ids.filter((id) => found.get(id)?.gone),
        stale,
      };
    },

    async recommendations(id) {
      const title = await details(tmdb, id, ANY_COUNTRY);
      return { titles: title ? await store.readRecommended(id) : [], stale: title?.stale ?? false };
    },
  });
}
