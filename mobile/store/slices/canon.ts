import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { applyEloStep, EMPTY_CANON, findEntry, type Canon } from '@reelbout/core';
import { GUEST, savedDataOpened } from './saving';
import { voteCast } from './votes';

/** Derived from votes and marks, and never saved. */
interface CanonState {
  owner: string;
  /** Null until the owner's first fit. */
  current: Canon | null;
  /** False while `current` is an estimate and a refit is on its way. */
  fitted: boolean;
}

const initialState: CanonState = { owner: GUEST, current: null, fitted: false };

// Immer leaves a frozen object alone; otherwise it would visit every entry on every vote.
const holding = (owner: string, canon: Canon, fitted: boolean): CanonState => ({
  owner,
  current: Object.freeze(canon),
  fitted,
});

export const canonSlice = createSlice({
  name: 'canon',
  initialState,
  reducers: {
    canonEstimated: ({ owner }, { payload }: PayloadAction<Canon>) => holding(owner, payload, false),
    canonFitted: ({ owner }, { payload }: PayloadAction<Canon>) => holding(owner, payload, true),
  },
  extraReducers: (builder) =>
    builder
      .addCase(savedDataOpened, (state, { payload: { owner } }) =>
        owner === state.owner ? undefined : { ...initialState, owner },
      )
      .addCase(voteCast, (state, { payload }) => {
        const { owner, current } = original(state) as CanonState;
        return current ? holding(owner, applyEloStep(current, payload), false) : undefined;
      }),
  selectors: {
    selectCanon: (state): Canon => state.current ?? EMPTY_CANON,
    selectCanonLoaded: (state) => state.current !== null,
    selectCanonFitted: (state) => state.fitted,
    selectEntry: (state, titleId: string) => findEntry(state.current ?? EMPTY_CANON, titleId),
  },
});

export const { canonEstimated, canonFitted } = canonSlice.actions;
export const { selectCanon, selectCanonLoaded, selectCanonFitted, selectEntry } = canonSlice.selectors;
