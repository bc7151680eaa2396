import { lruMemoize } from '@reduxjs/toolkit';
import { learnTaste, type Taste, type Viewing } from '@reelbout/core';
import { formatISO } from 'date-fns/formatISO';
import { selectCanon } from '../slices/canon';
import type { AppThunk, RootState } from '../types';

export const tasteOf = lruMemoize(learnTaste);

/** Worked out anew after each vote, so only a screen in view may subscribe to it. */
export const selectTaste = (state: RootState): Taste => tasteOf(selectCanon(state));

export function localDate(time: number): string {
  return formatISO(time, { representation: 'date' });
}

export function readViewing(): AppThunk<Viewing> {
  return (_dispatch, getState, tools) => {
    const { country, services } = getState().preferences;
    return { country: country ?? tools.country, services, today: localDate(tools.now()) };
  };
}
