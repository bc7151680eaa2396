import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Title } from '@reelbout/core';

const MAX_RECENT_TITLES = 400;

/** The titles last received, newest first, so that search and onboarding have something offline. */
export const recentTitlesSlice = createSlice({
  name: 'recentTitles',
  initialState: [] as Title[],
  reducers: {
    titlesReceived(draft, { payload }: PayloadAction<Title[]>) {
      const recent = original(draft) as Title[];
      const known = new Set(recent.map((title) => title.id));
      const added = payload.filter((title) => !known.has(title.id));
      return added.length > 0 ? [...added, ...recent].slice(0, MAX_RECENT_TITLES) : recent;
    },
  },
});

export const { titlesReceived } = recentTitlesSlice.actions;
