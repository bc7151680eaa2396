import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Pair, Vote, VoteResult } from '@reelbout/core';
import { v4 as uuid } from 'uuid';
import type { AppThunk } from '../types';

const VOTES_PER_PAGE = 200;

export interface SavedVote extends Vote {
  /** A vote that was taken back stays, so that other devices learn of it. */
  retracted: boolean;
  /** Whether the server has acknowledged the vote as it now stands. */
  synced: boolean;
}

interface VotesState {
  /** Oldest first. A new vote copies and saves only the last page. */
  pages: SavedVote[][];
  /** Rises when the votes that count change, which calls for a refit. */
  revision: number;
}

const initialState: VotesState = { pages: [], revision: 0 };

export const votesSlice = createSlice({
  name: 'votes',
  initialState,
  reducers: {
    voteCast(state, { payload }: PayloadAction<Vote>) {
      const vote = { ...payload, retracted: false, synced: false };
      const lastPage = state.pages.at(-1);
      if (lastPage && lastPage.length < VOTES_PER_PAGE) lastPage.push(vote);
      else state.pages.push([vote]);
      state.revision += 1;
    },
    voteRetracted(state, { payload: voteId }: PayloadAction<string>) {
      // Searched outside the draft, which would wrap every vote that it passed.
      const { pages } = original(state) as VotesState;
      for (let page = pages.length - 1; page >= 0; page--) {
        const index = pages[page].findIndex((vote) => vote.id === voteId && !vote.retracted);
        if (index < 0) continue;
        Object.assign(state.pages[page][index], { retracted: true, synced: false });
        state.revision += 1;
        return;
      }
    },
  },
  selectors: {
    selectLastVote: (state) => state.pages.at(-1)?.findLast((vote) => !vote.retracted) ?? null,
  },
});

export const { voteCast, voteRetracted } = votesSlice.actions;
export const { selectLastVote } = votesSlice.selectors;

export function* standingVotes(pages: SavedVote[][]): Generator<Vote> {
  for (const page of pages) for (const vote of page) if (!vote.retracted) yield vote;
}

export function castVote(
  { leftId, rightId, reason }: Omit<Pair, 'rule'>,
  result: VoteResult,
): AppThunk<Vote> {
  return (dispatch, _getState, { now }) =>
    dispatch(
      voteCast({
        id: uuid(),
        leftId,
        rightId,
        result,
        context: reason,
        createdAt: new Date(now()).toISOString(),
      }),
    ).payload;
}
