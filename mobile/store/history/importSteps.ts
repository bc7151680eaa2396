import { importChanges, type Title, type TitleStatus } from '@reelbout/core';
import {
  doubtSettled,
  importCancelled,
  pagesSettled,
  pauseChanged,
  selectNextDoubt,
  type SettledPages,
} from '../slices/importJob';
import { selectStatus, setStatus } from '../slices/marks';
import type { AppThunk } from '../types';

interface ImportedMark {
  title: Title;
  status: TitleStatus;
}

/** Writes the marks that add something, and counts them. */
export function mergeMarks(marks: ImportedMark[]): AppThunk<Record<'seen' | 'want' | 'dismissed', number>> {
  return (dispatch, getState) => {
    const write = (status: TitleStatus): number => {
      const state = getState();
      const added = marks.filter(
        (mark) => mark.status === status && importChanges(selectStatus(state, mark.title.id), status),
      );
      const titles = new Map(added.map(({ title }) => [title.id, title]));
      dispatch(setStatus([...titles.values()], status));
      return titles.size;
    };
    return { seen: write('seen'), want: write('want'), dismissed: write('dismissed') };
  };
}

export const settleHeldPages = (): AppThunk => (dispatch, getState) => {
  const { importJob, importRun } = getState();
  if (importRun.held.length === 0) return;
  const marks: ImportedMark[] = [];
  const settled: Omit<SettledPages, 'counts'> = { pages: [], doubts: [], retries: [] };
  let episode = 0;
  for (const { page, matches } of importRun.held) {
    settled.pages.push(page);
    importJob.waiting[page].forEach((row, index) => {
      const match = matches[index];
      if (match.outcome === 'matched') marks.push({ title: match.title, status: row.status });
      else if (match.outcome === 'episode') episode += 1;
      else settled[match.outcome === 'retry' ? 'retries' : 'doubts'].push(row);
    });
  }
  const { seen, want } = dispatch(mergeMarks(marks));
  dispatch(pagesSettled({ ...settled, counts: { seen, want, known: marks.length - seen - want, episode } }));
};

export const pauseImport = (): AppThunk => (dispatch) => {
  dispatch(settleHeldPages());
  dispatch(pauseChanged(true));
};

/** Keeps what has been imported so far. */
export const cancelImport = (): AppThunk => (dispatch) => {
  dispatch(pauseImport());
  dispatch(importCancelled());
};

/** Takes the user's word for which title the next doubtful row means. */
export function resolveDoubt(title: Title): AppThunk {
  return (dispatch, getState) => {
    const status = selectNextDoubt(getState())?.status;
    if (!status) return;
    const added = dispatch(mergeMarks([{ title, status }]));
    dispatch(doubtSettled(added[status] > 0 ? status : 'known'));
  };
}
