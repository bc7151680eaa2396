import type { Backup } from '@reelbout/core';
import { selectMarks } from '../slices/marks';
import { changePreferences } from '../slices/preferences';
import { importVotes, standingVotes } from '../slices/votes';
import type { AppThunk, RootState } from '../types';
import { mergeMarks } from './importSteps';

/** What a restore added. */
export interface Restored {
  titles: number;
  votes: number;
}

const voteCount = (state: RootState): number => state.votes.pages.reduce((sum, page) => sum + page.length, 0);

export function backupOf(state: RootState): Backup {
  return {
    marks: selectMarks(state).filter((mark) => mark.status !== 'unseen'),
    votes: [...standingVotes(state.votes.pages)],
    preferences: state.preferences,
  };
}

/** Adds what the device lacks, and takes nothing away. */
export function restoreBackup({ marks, votes, preferences }: Backup): AppThunk<Restored> {
  return (dispatch, getState) => {
    const before = getState();
    const { seen, want, dismissed } = dispatch(mergeMarks(marks));
    dispatch(importVotes(votes));
    const { country, services } = preferences;
    if (country && !before.preferences.country) dispatch(changePreferences({ country }));
    if (services.length > 0 && before.preferences.services.length === 0)
      dispatch(changePreferences({ services }));
    return { titles: seen + want + dismissed, votes: voteCount(getState()) - voteCount(before) };
  };
}
