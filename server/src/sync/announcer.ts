import { syncChannel } from '@reelbout/core';
import type { Live } from '../platform/live';

const GATHER_MS = 1_000;

interface Announcer {
  announce(uid: string, cursor: number): void;
  /** Sends what is still gathering, for the devices on other server processes. */
  stop(): void;
}

/** Tells a member's devices of a run of batches once, so that they don't pull and refit after each. */
export function createAnnouncer(live: Live): Announcer {
  const gathering = new Map<string, number>();
  let timer: NodeJS.Timeout | undefined;

  // All members' at once, so that they reach the other processes in one round trip.
  function publish(): void {
    clearTimeout(timer);
    for (const [uid, cursor] of gathering) live.publish(syncChannel, uid, { cursor });
    gathering.clear();
  }

  return {
    announce(uid, cursor) {
      if (gathering.size === 0) timer = setTimeout(publish, GATHER_MS).unref();
      gathering.set(uid, Math.max(cursor, gathering.get(uid) ?? 0));
    },
    stop: publish,
  };
}
