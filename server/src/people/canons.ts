import { setImmediate } from 'node:timers/promises';
import { buildCanonInSteps, runInSlices, type Canon } from '@reelbout/core';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import type { Database } from '../platform/database';
import { createSyncQueries } from '../sync/queries';
import { createSingleFlight } from '../titles/waiting';

const CACHE_BYTES = 32 * 2 ** 20;
const BYTES_PER_CANON = 2_000;
const BYTES_PER_TITLE = 700;
const BYTES_PER_VOTE = 16;
/** A fit holds all of a member's votes in memory. */
const FITS_AT_ONCE = 3;

export interface MemberCanons {
  /**
   * The canon that the member's own device computes. It is shared, so never change it. Its title
   * summaries are the member's own word: to anyone else, show the catalog's.
   */
  of(uid: string, knownChangeCounter?: number): Promise<Canon>;
}

export function createMemberCanons(db: Database): MemberCanons {
  const { changeCounter, marksWithStatus, standingVotes } = createSyncQueries(db);
  const cache = new LRUCache<string, { counter: number; canon: Canon }>({ maxSize: CACHE_BYTES });
  const fitOnce = createSingleFlight<Canon>();
  const fits = new PQueue({ concurrency: FITS_AT_ONCE });

  async function fit(uid: string, counter: number): Promise<Canon> {
    const seen = (await marksWithStatus(uid, 'seen')).map(({ title }) => title);
    const votes = await standingVotes(uid);
    const canon = await runInSlices(buildCanonInSteps(seen, votes), {
      now: () => performance.now(),
      pause: setImmediate,
      sliceMs: 2,
    });
    const size = BYTES_PER_CANON + seen.length * BYTES_PER_TITLE + votes.length * BYTES_PER_VOTE;
    // The cache would refuse anything larger than itself, which is also what costs most to fit again.
    cache.set(uid, { counter, canon }, { size: Math.min(size, CACHE_BYTES) });
    return canon;
  }

  return {
    async of(uid, knownChangeCounter) {
      const counter = knownChangeCounter ?? (await changeCounter(uid));
      const cached = cache.get(uid);
      if (cached?.counter === counter) return cached.canon;
      return fitOnce(`${uid} ${counter}`, () => fits.add(() => fit(uid, counter)));
    },
  };
}
