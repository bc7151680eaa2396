import { isAnyOf } from '@reduxjs/toolkit';
import { historyEndpoints, titleCluesSchema } from '@reelbout/core';
import { callEndpoint } from '../../services/api';
import { selectOffline } from '../slices/connection';
import {
  importBegan,
  importClosed,
  pauseChanged,
  selectDoubtCount,
  selectWaitingCount,
} from '../slices/importJob';
import { importFailed, pageMatched, selectHeldCount, selectImportFailure } from '../slices/importRun';
import { savedDataOpened } from '../slices/saving';
import { showToast } from '../slices/toast';
import type { Listen, RootState } from '../types';
import { settleHeldPages } from './importSteps';

/** Writing marks saves nearly every bucket and starts a refit, so answers are gathered first. */
const MAX_HELD_ROWS = 500;
const MAX_FRUITLESS_CALLS = 3;
const RETRY_PAUSE_MS = 1000;

const changesCourse = isAnyOf(importBegan, importClosed, pauseChanged, savedDataOpened);

function nextPage({ importJob, importRun }: RootState): number {
  const lastHeld = importRun.held.at(-1)?.page ?? -1;
  return importJob.waiting.findIndex((rows, page) => page > lastHeld && rows.length > 0);
}

/** Works through an import whichever screen is open, and picks it up after a restart or a lost connection. */
export function runImports(listen: Listen): void {
  listen({
    predicate: (action, state, before) =>
      changesCourse(action) ||
      (selectImportFailure(state) !== null && selectOffline(before) && !selectOffline(state)),
    effect: async (_action, { getState, dispatch, cancelActiveListeners, delay, pause }) => {
      cancelActiveListeners();
      if (selectImportFailure(getState())) return void dispatch(pauseChanged(false));
      if (getState().importJob.report?.paused || selectWaitingCount(getState()) === 0) return;
      const stop = (message: string): void => {
        dispatch(settleHeldPages());
        dispatch(importFailed(message));
      };

      let fruitless = 0;
      while (selectWaitingCount(getState()) > 0) {
        await delay(fruitless * RETRY_PAUSE_MS);
        const page = nextPage(getState());
        // The server is not told what was seen and what is wanted.
        const rows = getState().importJob.waiting[page].map((row) => titleCluesSchema.parse(row));
        const { data, error } = await pause(dispatch(callEndpoint(historyEndpoints.match, { rows })));
        if (error) return stop(error.message);
        dispatch(pageMatched({ page, matches: data.matches }));
        fruitless = data.matches.every(({ outcome }) => outcome === 'retry') ? fruitless + 1 : 0;
        if (fruitless === MAX_FRUITLESS_CALLS)
          return stop("The film database can't be reached. Try again in a moment.");
        if (selectHeldCount(getState()) >= MAX_HELD_ROWS || nextPage(getState()) < 0)
          dispatch(settleHeldPages());
      }

      const doubts = selectDoubtCount(getState());
      const text = doubts > 0 ? `Imported, with ${doubts} to review` : 'Import finished';
      dispatch(showToast({ text, tone: 'success' }));
    },
  });
}
