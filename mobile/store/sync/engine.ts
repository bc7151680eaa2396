import type { UnknownAction } from '@reduxjs/toolkit';
import { healthEndpoint, syncChannel } from '@reelbout/core';
import { callEndpoint } from '../../services/api';
import { selectOffline } from '../slices/connection';
import { laneEnded, type LaneName } from '../slices/sync';
import type { AppDispatch } from '../types';
import { createAccountLane, revokeRetiredTokens } from './account';
import type { Lane, Run } from './lane';
import { createLoop, type Loop } from './loop';
import { syncRanking } from './ranking';
import { createWritesLane, type WriteOutcome } from './writes';

export interface SyncEngine {
  /** Nothing is sent before this. Gives the way to stop. */
  start(): () => void;
  /** Syncs now, whatever the backoff, and ends when each lane has had its try. */
  wake(): Promise<void>;
  /** Gathers quick changes into one call, and leaves a backoff as it is. */
  syncSoon(lane: LaneName): void;
  /** Starts asking whether the server is back, until it answers. */
  probeIn(delayMs: number): void;
  /** Tries the queue now, and says what became of this write. */
  send(writeId: string): Promise<WriteOutcome>;
  /** Drops the runs under way and starts afresh, because other data is open or the token has changed. */
  restart(): void;
}

const GATHER_MS = 400;

async function probeServer({ dispatch, getState }: Run): Promise<boolean> {
  if (selectOffline(getState())) await dispatch(callEndpoint(healthEndpoint, {}));
  return !selectOffline(getState());
}

export function createSyncEngine(store: () => Run): SyncEngine {
  const awaited = new Map<string, (outcome: WriteOutcome) => void>();
  let started = false;
  let era = 0;
  let unwatch: (() => void) | undefined;

  function loopOf(task: (run: Run) => Promise<boolean>): Loop {
    return createLoop(async () => {
      const { dispatch, getState, tools } = store();
      if (!started || !tools.saver.isOpen()) return true;
      const ownEra = era;
      const guarded = (action: UnknownAction): unknown => {
        if (era !== ownEra) throw new Error('This run belongs to data that is no longer open.');
        return dispatch(action);
      };
      return task({ dispatch: guarded as AppDispatch, getState, tools }).then(
        (succeeded) => succeeded || era !== ownEra,
        () => era !== ownEra,
      );
    });
  }

  const laneLoop = (name: LaneName, lane: Lane): Loop =>
    loopOf(async (run) => {
      const failure = await lane(run);
      run.dispatch(laneEnded({ lane: name, holdUp: failure?.message }));
      return !failure;
    });

  const loops = {
    ranking: laneLoop('ranking', syncRanking),
    account: laneLoop('account', createAccountLane()),
    writes: laneLoop(
      'writes',
      createWritesLane((id, outcome) => awaited.get(id)?.(outcome)),
    ),
    revoking: loopOf(({ tools }) => revokeRetiredTokens(tools)),
    probe: loopOf(probeServer),
  };

  async function hearOfWrite({ cursor }: { cursor?: number }): Promise<void> {
    if (cursor === undefined) return loops.account.runNow();
    // Word of this device's own batch can come before the reply to it.
    await loops.ranking.idle();
    if (cursor > store().getState().sync.cursor) loops.ranking.runNow();
  }

  function catchUp(): void {
    loops.ranking.runNow();
    loops.account.runNow();
  }

  async function wake(): Promise<void> {
    store().tools.live.retryNow();
    for (const loop of Object.values(loops)) loop.runNow();
    await Promise.all(Object.values(loops).map((loop) => loop.idle()));
  }

  function restart(): void {
    const { getState, tools } = store();
    const { user, token } = getState().session;
    era += 1;
    for (const loop of Object.values(loops)) loop.cancel();
    unwatch?.();
    unwatch = undefined;
    tools.live.setToken(token);
    if (!started) return;
    if (user && token)
      unwatch = tools.live.watch(syncChannel, user.uid, { onMessage: hearOfWrite, onRejoin: catchUp });
    void wake();
  }

  function setStarted(value: boolean): void {
    started = value;
    restart();
  }

  return {
    start() {
      setStarted(true);
      return () => setStarted(false);
    },
    wake,
    restart,
    syncSoon: (lane) => void (started && loops[lane].runIn(GATHER_MS)),
    probeIn: (delayMs) => void (started && loops.probe.runIn(delayMs)),
    send: (writeId) =>
      new Promise<WriteOutcome>((resolve) => {
        awaited.set(writeId, resolve);
        loops.writes.runNow();
        void loops.writes.idle().then(() => resolve({ state: 'waiting' }));
      }).finally(() => awaited.delete(writeId)),
  };
}
