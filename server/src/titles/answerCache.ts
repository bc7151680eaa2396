import { hash } from 'node:crypto';
import type { TitleCard } from '@reelbout/core';
import { addMilliseconds } from 'date-fns';
import { eq, lt, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { CatalogContext } from './context';
import { nullIfUnavailable, TitlesUnavailable } from './errors';
import type { Lifetime } from './lifetimes';
import { tmdbAnswers } from './tables';
import type { TitleStore } from './titleStore';
import type { Lane } from './tmdb/backlog';
import type { FetchedCard } from './tmdb/cards';
import type { TmdbCaller, TmdbRequest } from './tmdb/client';
import { createSingleFlight, MAX_WAIT_MS, MAX_WAIT_WITH_COPY_MS, within } from './waiting';

const ANSWERS_IN_MEMORY = 500;

/** `stale` is true when TMDB failed and the value is an expired copy. */
export type Cached<Value> = Value & { stale: boolean };
export type TitlePage = Cached<{ titles: TitleCard[]; more: boolean }>;

/** TMDB's answers from memory, then PostgreSQL, then TMDB itself. Callers share them, and must not change them. */
export interface AnswerCache {
  read<Value extends object>(request: TmdbRequest<Value>, lifetime: Lifetime): Promise<Cached<Value>>;
  /** Also files each of the answer's titles under its own id. */
  readTitles<Value extends { titles: FetchedCard[] }>(
    request: TmdbRequest<Value>,
    lifetime: Lifetime,
    lane?: Lane,
  ): Promise<Cached<Omit<Value, 'titles'> & { titles: TitleCard[] }>>;
  purge(): Promise<void>;
}

interface Copy {
  value: unknown;
  freshUntil: Date;
}

export function createAnswerCache(
  { db, now }: CatalogContext,
  store: TitleStore,
): (tmdb: TmdbCaller) => AnswerCache {
  const memory = new LRUCache<string, Copy>({ max: ANSWERS_IN_MEMORY });
  const loadOnce = createSingleFlight<Cached<Copy>>();
  const renewOnce = createSingleFlight<Copy>();
  const selectCopy = db
    .select({ value: tmdbAnswers.value, freshUntil: tmdbAnswers.freshUntil })
    .from(tmdbAnswers)
    .where(eq(tmdbAnswers.key, sql.placeholder('key')))
    .prepare('tmdb_answer');

  async function ask<Value>(tmdb: TmdbCaller, request: TmdbRequest<Value>, lane: Lane): Promise<Value> {
    const value = await tmdb.get(request, lane);
    if (value === null) throw new TitlesUnavailable();
    return value;
  }

  async function save(key: string, { freshMs, keepMs }: Lifetime, value: unknown): Promise<Copy> {
    const copy = {
      value,
      freshUntil: addMilliseconds(now(), freshMs),
      keepUntil: addMilliseconds(now(), keepMs),
    };
    await db
      .insert(tmdbAnswers)
      .values({ key, ...copy })
      .onConflictDoUpdate({ target: tmdbAnswers.key, set: copy });
    return copy;
  }

  async function load(
    address: string,
    lifetime: Lifetime,
    fetchValue: () => Promise<unknown>,
  ): Promise<Cached<Copy>> {
    const key = hash('sha256', address, 'base64url');
    const [kept] = await selectCopy.execute({ key });
    if (kept && kept.freshUntil > now()) return { ...kept, stale: false };
    const renewal = renewOnce(key, async () => save(key, lifetime, await fetchValue()));
    if (!kept) return { ...(await within(MAX_WAIT_MS, renewal)), stale: false };
    const renewed = await within(MAX_WAIT_WITH_COPY_MS, renewal).catch(nullIfUnavailable);
    return { ...(renewed ?? kept), stale: !renewed };
  }

  async function cached<Value>(
    address: string,
    lifetime: Lifetime,
    fetchValue: () => Promise<Value>,
  ): Promise<Cached<Value>> {
    const remembered = memory.get(address);
    if (remembered && remembered.freshUntil > now()) return { ...(remembered.value as Value), stale: false };
    const copy = await loadOnce(address, () => load(address, lifetime, fetchValue));
    memory.set(address, copy);
    return { ...(copy.value as Value), stale: copy.stale };
  }

  return (tmdb) => ({
    read: (request, lifetime) => cached(request.address, lifetime, () => ask(tmdb, request, 'urgent')),
    readTitles: (request, lifetime, lane = 'urgent') =>
      cached(request.address, lifetime, async () => {
        const { titles, ...rest } = await ask(tmdb, request, lane);
        return { ...rest, titles: await store.saveCards(titles) };
      }),
    async purge() {
      await db.delete(tmdbAnswers).where(lt(tmdbAnswers.keepUntil, now()));
    },
  });
}
