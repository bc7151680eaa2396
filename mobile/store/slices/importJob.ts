import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MAX_MATCH_ROWS, SKIP_REASONS, type History, type HistoryRow } from '@reelbout/core';

/** Where a row ended up. `known` was marked already, and `passed` was skipped in review. */
export const FATES = ['seen', 'want', 'known', 'passed', 'cancelled', ...SKIP_REASONS] as const;
export type Fate = (typeof FATES)[number];
export type FateCounts = Partial<Record<Fate, number>>;

export interface ImportReport {
  fileName: string;
  /** The titles to match, which leaves out the rows that were skipped on reading. */
  titleCount: number;
  counts: FateCounts;
  paused: boolean;
}

/** Each row of the file is in exactly one of `waiting`, `doubts` and the report's counts. */
interface ImportJob {
  report: ImportReport | null;
  /** In pages, each matched in one call and saved under one key. A finished page is left empty. */
  waiting: HistoryRow[][];
  doubts: HistoryRow[][];
}

export interface SettledPages {
  pages: number[];
  counts: FateCounts;
  doubts: HistoryRow[];
  retries: HistoryRow[];
}

export const NO_IMPORT: ImportJob = { report: null, waiting: [], doubts: [] };

const inPages = (rows: HistoryRow[]): HistoryRow[][] =>
  Array.from({ length: Math.ceil(rows.length / MAX_MATCH_ROWS) }, (_, page) =>
    rows.slice(page * MAX_MATCH_ROWS, (page + 1) * MAX_MATCH_ROWS),
  );

const rowCount = (pages: HistoryRow[][]): number => pages.reduce((sum, page) => sum + page.length, 0);

function addCounts({ report }: ImportJob, counts: FateCounts): void {
  if (report)
    for (const fate of FATES) report.counts[fate] = (report.counts[fate] ?? 0) + (counts[fate] ?? 0);
}

export const importJobSlice = createSlice({
  name: 'importJob',
  initialState: NO_IMPORT,
  reducers: {
    importBegan: (
      _state,
      { payload: { fileName, rows, skipped } }: PayloadAction<History & { fileName: string }>,
    ) => ({
      report: { fileName, titleCount: rows.length, counts: skipped, paused: false },
      waiting: inPages(rows),
      doubts: [],
    }),
    pauseChanged({ report }, { payload }: PayloadAction<boolean>) {
      if (report) report.paused = payload;
    },
    pagesSettled(state, { payload }: PayloadAction<SettledPages>) {
      for (const page of payload.pages) state.waiting[page] = [];
      state.waiting.push(...inPages(payload.retries));
      state.doubts.push(...inPages(payload.doubts));
      addCounts(state, payload.counts);
    },
    importCancelled(state) {
      addCounts(state, { cancelled: rowCount(state.waiting) });
      state.waiting.fill([]);
    },
    doubtSettled(state, { payload: fate }: PayloadAction<Fate>) {
      if (state.doubts.find((page) => page.length > 0)?.shift()) addCounts(state, { [fate]: 1 });
    },
    importClosed: () => NO_IMPORT,
  },
  selectors: {
    selectImportReport: (state) => state.report,
    selectWaitingCount: (state) => rowCount(state.waiting),
    selectDoubtCount: (state) => rowCount(state.doubts),
    selectNextDoubt: (state): HistoryRow | undefined => state.doubts.find((page) => page.length > 0)?.[0],
  },
});

export const { importBegan, pauseChanged, pagesSettled, importCancelled, doubtSettled, importClosed } =
  importJobSlice.actions;
export const { selectImportReport, selectWaitingCount, selectDoubtCount, selectNextDoubt } =
  importJobSlice.selectors;
