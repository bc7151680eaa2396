import { countsOfRounds, showdownChannel } from '@reelbout/core';
import type { Context } from '../platform/context';
import type { Tournaments } from './tournaments';

const GATHER_MS = 400;

interface LiveCounts {
  changed(id: string): void;
  stop(): void;
}

/** Sends watchers the stored totals once for all the ballots of a short while, however many those are. */
export function createLiveCounts({ live, logger }: Context, tournaments: Tournaments): LiveCounts {
  const gathering = new Set<string>();
  let stopped = false;

  async function publish(id: string): Promise<void> {
    // Before the read, so that a ballot which the read misses starts another wait.
    gathering.delete(id);
    if (stopped) return;
    try {
      const { rounds } = await tournaments.read(id, null);
      if (!stopped) live.publish(showdownChannel, id, { counts: countsOfRounds(rounds) });
    } catch (err) {
      logger.warn({ err }, 'could not send Showdown counts');
      changed(id);
    }
  }

  function changed(id: string): void {
    if (!gathering.has(id)) setTimeout(publish, GATHER_MS, id).unref();
    gathering.add(id);
  }

  return { changed, stop: () => void (stopped = true) };
}
