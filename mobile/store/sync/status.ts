import { selectOffline } from '../slices/connection';
import { selectSignedIn, selectUser } from '../slices/session';
import type { RootState } from '../types';
import { countUnsent } from '../unsent';

export type SyncPhase = 'guest' | 'lapsed' | 'offline' | 'heldUp' | 'syncing' | 'synced';

export function selectUnsentRankingCount({ votes, marks }: RootState): number {
  return countUnsent(votes.pages) + countUnsent(Object.values(marks.buckets));
}

/** The changes that the server has yet to acknowledge. A guest's votes and titles wait for nothing. */
export function selectWaitingCount(state: RootState): number {
  const writes = state.outbox.writes.filter(({ stage }) => stage !== 'done').length;
  if (!selectUser(state)) return writes;
  return writes + selectUnsentRankingCount(state) + state.preferences.unsent.length;
}

export const selectHoldUp = (state: RootState): string | undefined => Object.values(state.sync.holdUps)[0];

export function selectSyncPhase(state: RootState): SyncPhase {
  const signedIn = selectSignedIn(state);
  if (!signedIn && selectUser(state)) return 'lapsed';
  const isWaiting = selectWaitingCount(state) > 0;
  if (!signedIn && !isWaiting) return 'guest';
  if (selectOffline(state)) return 'offline';
  if (selectHoldUp(state)) return 'heldUp';
  return isWaiting || !state.sync.caughtUp ? 'syncing' : 'synced';
}

/** Whether changes are held up or were refused, or the session has lapsed. */
export function selectSyncNeedsAttention(state: RootState): boolean {
  if (state.outbox.refusals.length > 0 || (selectUser(state) && !selectSignedIn(state))) return true;
  return (selectOffline(state) || selectHoldUp(state) !== undefined) && selectWaitingCount(state) > 0;
}
