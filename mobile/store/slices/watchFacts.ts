import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiFailure } from '../../services/http';
import type { FactSheet } from '../watch/factSheet';

/** Only `sheet` is saved. */
interface WatchFactsState {
  sheet?: FactSheet;
  fetching?: boolean;
  failure?: ApiFailure;
}

export const watchFactsSlice = createSlice({
  name: 'watchFacts',
  initialState: {} as WatchFactsState,
  reducers: {
    factsRequested(state) {
      state.fetching = true;
    },
    factsReceived(state, { payload }: PayloadAction<FactSheet>) {
      // Frozen, so that Immer does not visit every row.
      state.sheet = Object.freeze(payload);
    },
    factsSettled(state, { payload }: PayloadAction<{ failure?: ApiFailure }>) {
      state.fetching = false;
      state.failure = payload.failure;
    },
  },
});

export const { factsRequested, factsReceived, factsSettled } = watchFactsSlice.actions;
