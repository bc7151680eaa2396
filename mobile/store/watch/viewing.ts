import { createSelector } from '@reduxjs/toolkit';
import { learnTaste, type Viewing } from '@reelbout/core';
import { formatISO } from 'date-fns/formatISO';
import { selectCanon } from '../slices/canon';
import type { AppThunk } from '../types';

/** Worked out anew after each vote, so only a screen in view may subscribe to it. */
export const selectTaste = createSelector([selectCanon], learnTaste);

export function localDate(time: number): string {
  return formatISO(time, { representation: 'date' });
}

export function readViewing(): AppThunk<Viewing> {
  return (_dispatch, getState, tools) => {
    const { country, services } = getState().preferences;
    return { country: country ?? tools.country, services, today: localDate(tools.now()) };
  };
}
