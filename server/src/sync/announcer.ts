import { syncChannel } from '@reelbout/core';
import type { Live } from '../platform/live';

const GATHER_MS = 1_000;

interface Announcer {
  announce(uid: string, cursor: number): void;
  /** Drops what is still gathering. A device catches up when it rejoins or returns to the foreground. */
  stop(): void;
}

/** Tells a member's devices of a run of batches once, so that they don't pull and refit after each. */
export function createAnnouncer(live: Live): Announcer {
  const gathering = new Map<string, number>();

  function publish(uid: string): void {
    const cursor = gathering.get(uid);
    if (gathering.delete(uid)) live.publish(syncChannel, uid, { cursor });
  }

  return {
    announce(uid, cursor) {
      if (!gathering.has(uid)) setTimeout(publish, GATHER_MS, uid).unref();
      gathering.set(uid, Math.max(cursor, gathering.get(uid) ?? 0));
    },
    stop: () => gathering.clear(),
  };
}
