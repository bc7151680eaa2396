import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { MAX_LOOKUP_TITLES, type Title, type TitleLookup, type TitleStatus } from '@reelbout/core';
import type { ApiFailure } from '../../services/http';
import { INCOMPLETE, lookUpTitles } from '../../services/watchApi';
import { selectMarks, type Mark } from '../slices/marks';
import { selectOwner } from '../slices/saving';
import { factsReceived, factsRequested, factsSettled } from '../slices/watchFacts';
import type { AppThunk, RootState } from '../types';
import { checkedAt, keepingOnly, sheetFor, withFacts, withLookup } from './factSheet';
import { readViewing } from './viewing';

const FACTS_FRESH_MS = 24 * 60 * 60 * 1000;
/** Keeps the saved sheet well under the 2 MB that Android can read back. */
const MAX_TITLES_WITH_FACTS = 10_000;

function newestWith(status: TitleStatus, marks: Mark[]): Title[] {
  return marks
    .filter((mark) => mark.status === status)
    .sort((a, b) => b.updatedAt - a.updatedAt)
    .map((mark) => mark.title);
}

export const selectWanted = createSelector([selectMarks], (marks) => newestWith('want', marks));
export const selectDismissed = createSelector([selectMarks], (marks) => newestWith('dismissed', marks));

export const selectFactSheet = createSelector(
  [(_state: RootState, country: string) => country, (state: RootState) => state.watchFacts.sheet],
  sheetFor,
  { memoize: lruMemoize },
);

export const selectWatchlist = createSelector([selectWanted, selectFactSheet], (wanted, sheet) =>
  wanted.map((title) => withFacts(title, sheet)),
);

/** The deck's cards count too, so that one that is wanted offline comes with its offers. */
function idsNeedingFacts(state: RootState): string[] {
  const titles = [...(state.deck.day?.cards ?? []).map(({ title }) => title), ...selectWanted(state)];
  return [...new Set(titles.slice(0, MAX_TITLES_WITH_FACTS).map(({ id }) => id))];
}

export function keepFacts(lookup: TitleLookup, country: string): AppThunk {
  return (dispatch, getState, { now }) => {
    if (country !== dispatch(readViewing()).country) return;
    const sheet = keepingOnly(selectFactSheet(getState(), country), idsNeedingFacts(getState()));
    dispatch(factsReceived(withLookup(sheet, lookup, now())));
  };
}

/** Looks up the titles whose offers are unknown or old, many to a call. */
export function refreshFacts(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { now }) => {
    if (getState().watchFacts.fetching) return;
    const owner = selectOwner(getState());
    const tried = new Set<string>();
    let failure: ApiFailure | undefined;

    // Each round looks afresh, because the list or the country can change during a call.
    for (;;) {
      const { country } = dispatch(readViewing());
      const sheet = selectFactSheet(getState(), country);
      const ids = idsNeedingFacts(getState())
        .filter((id) => !tried.has(country + id) && Math.abs(now() - checkedAt(sheet, id)) > FACTS_FRESH_MS)
        .slice(0, MAX_LOOKUP_TITLES);
      if (ids.length === 0) break;

      dispatch(factsRequested());
      const { data, error } = await dispatch(lookUpTitles(ids, country));
      if (selectOwner(getState()) !== owner) return;
      failure = error ?? failure;
      if (!data) break;
      dispatch(keepFacts(data, country));

      // The server goes on fetching what it missed, so asking again helps while that makes headway.
      const headway = data.missing.length < ids.length;
      const coming = new Set(headway ? data.missing : []);
      for (const id of ids) if (!coming.has(id)) tried.add(country + id);
      if (data.missing.length > coming.size) failure = INCOMPLETE;
    }
    dispatch(factsSettled({ failure }));
  };
}
