import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { RowMatch } from '@reelbout/core';
import { importBegan, importClosed, pagesSettled, pauseChanged } from './importJob';
import { savedDataOpened } from './saving';

interface MatchedPage {
  page: number;
  matches: RowMatch[];
}

/** Never saved: after a restart, the held pages are simply matched again. */
interface ImportRun {
  /** Answers that wait to be written together. */
  held: MatchedPage[];
  /** Why the import stopped by itself. */
  failure: string | null;
}

const initialState: ImportRun = { held: [], failure: null };

export const importRunSlice = createSlice({
  name: 'importRun',
  initialState,
  reducers: {
    pageMatched: (state, { payload }: PayloadAction<MatchedPage>) => void state.held.push(payload),
    importFailed: (state, { payload }: PayloadAction<string>) => void (state.failure = payload),
  },
  extraReducers: (builder) =>
    builder.addMatcher(
      isAnyOf(importBegan, importClosed, pagesSettled, pauseChanged, savedDataOpened),
      () => initialState,
    ),
  selectors: {
    selectImportFailure: (state) => state.failure,
    selectHeldCount: (state) =>
      state.held.reduce(
        (sum, { matches }) => sum + matches.filter(({ outcome }) => outcome !== 'retry').length,
        0,
      ),
  },
});

export const { pageMatched, importFailed } = importRunSlice.actions;
export const { selectImportFailure, selectHeldCount } = importRunSlice.selectors;
