import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { api } from '../services/api';
import { canonSlice } from './slices/canon';
import { connectionSlice } from './slices/connection';
import { deckSlice } from './slices/deck';
import { deviceSlice } from './slices/device';
import { importJobSlice } from './slices/importJob';
import { importRunSlice } from './slices/importRun';
import { lockSlice } from './slices/lock';
import { marksSlice } from './slices/marks';
import { onboardingSlice } from './slices/onboarding';
import { outboxSlice } from './slices/outbox';
import { preferencesSlice } from './slices/preferences';
import { pushSlice } from './slices/push';
import { recentTitlesSlice } from './slices/recentTitles';
import { reelsSlice } from './slices/reels';
import { savedDataOpened, savingSlice } from './slices/saving';
import { sessionSlice } from './slices/session';
import { signInPromptSlice } from './slices/signInPrompt';
import { syncSlice } from './slices/sync';
import { toastSlice } from './slices/toast';
import { votesSlice } from './slices/votes';
import { waitingInviteSlice } from './slices/waitingInvite';
import { watchFactsSlice } from './slices/watchFacts';

const slices = combineSlices(
  api,
  canonSlice,
  connectionSlice,
  deckSlice,
  deviceSlice,
  importJobSlice,
  importRunSlice,
  lockSlice,
  marksSlice,
  onboardingSlice,
  outboxSlice,
  preferencesSlice,
  pushSlice,
  recentTitlesSlice,
  reelsSlice,
  savingSlice,
  sessionSlice,
  signInPromptSlice,
  syncSlice,
  toastSlice,
  votesSlice,
  waitingInviteSlice,
  watchFactsSlice,
);

export type RootState = ReturnType<typeof slices>;

/** Opening saved data replaces every saved slice at once; one with nothing saved starts afresh. */
export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  return slices(savedDataOpened.match(action) ? { ...state, ...action.payload.slices } : state, action);
}
