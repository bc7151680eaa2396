import { isFulfilled } from '@reduxjs/toolkit';
import { summaryOf, type Title } from '@reelbout/core';
import { titlesReceived } from './slices/recentTitles';
import type { Listen } from './types';

/** Titles in any answer, as `{ titles }` or one title's details, refresh what the device knows. */
export function rememberReceivedTitles(listen: Listen): void {
  listen({
    matcher: isFulfilled,
    effect: (action, { dispatch }) => {
      const answer = action.payload as (Partial<Title> & { titles?: Title[] }) | undefined;
      const titles = answer?.cachedAt ? [answer as Title] : answer?.titles;
      if (titles?.length) dispatch(titlesReceived(titles.map(summaryOf)));
    },
  });
}
