import { createSelector } from '@reduxjs/toolkit';
import { foldName, type Title } from '@reelbout/core';
import { selectMark, selectMarks } from './slices/marks';
import type { RootState } from './types';

const MAX_MATCHES = 40;

/** A title that the device can draw without the server. */
export function selectKnownTitle(
  state: Pick<RootState, 'marks' | 'recentTitles'>,
  titleId: string,
): Title | undefined {
  return selectMark(state, titleId)?.title ?? state.recentTitles.find((title) => title.id === titleId);
}

const selectSearchable = createSelector(
  [selectMarks, (state: RootState) => state.recentTitles],
  (marks, recent) => {
    const byId = new Map([...recent, ...marks.map((mark) => mark.title)].map((title) => [title.id, title]));
    return [...byId.values()].map((title) => ({
      title,
      words: foldName(`${title.name} ${title.year ?? ''}`),
    }));
  },
);

export const selectKnownMatches = createSelector(
  [selectSearchable, (_state: RootState, text: string) => text],
  (searchable, text) => {
    const typed = foldName(text).split(' ');
    return searchable
      .filter(({ words }) => typed.every((word) => words.includes(word)))
      .map(({ title }) => title)
      .sort((a, b) => b.popularity - a.popularity)
      .slice(0, MAX_MATCHES);
  },
);
