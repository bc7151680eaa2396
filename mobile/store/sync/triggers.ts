import { isAnyOf } from '@reduxjs/toolkit';
import { retryDelay } from '../../services/backoff';
import { connectionChanged } from '../slices/connection';
import { marksWritten } from '../slices/marks';
import { changePreferences } from '../slices/preferences';
import { savedDataOpened } from '../slices/saving';
import { tokenChanged } from '../slices/session';
import { importVotes, voteCast, voteRetracted } from '../slices/votes';
import type { Listen } from '../types';

const RELAPSE_MS = 15_000;
const MAX_EAGER_RELAPSES = 3;

export function syncOnChanges(listen: Listen): void {
  listen({
    matcher: isAnyOf(voteCast, voteRetracted, importVotes, marksWritten),
    effect: (_action, { extra }) => extra.sync.syncSoon('ranking'),
  });
  listen({
    actionCreator: changePreferences,
    effect: (_action, { extra }) => extra.sync.syncSoon('account'),
  });
  listen({
    matcher: isAnyOf(savedDataOpened, tokenChanged),
    effect: (_action, { extra }) => extra.sync.restart(),
  });

  // When one call keeps failing on a healthy server, the successes of others must not undo its backoff.
  let lastOnlineAt = -Infinity;
  let relapses = 0;
  listen({
    actionCreator: connectionChanged,
    effect: ({ payload }, { extra: { sync, now } }) => {
      if (payload.offline) {
        relapses = now() - lastOnlineAt < RELAPSE_MS ? relapses + 1 : 0;
        sync.probeIn(retryDelay(relapses));
      } else {
        lastOnlineAt = now();
        if (relapses < MAX_EAGER_RELAPSES) void sync.wake();
      }
    },
  });
}
