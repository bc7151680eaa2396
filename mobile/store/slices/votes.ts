import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Pair, Vote, VoteResult } from '@reelbout/core';
import { v4 as uuid } from 'uuid';
import type { AppThunk } from '../types';
import {
  acknowledgeVotes,
  appendVotes,
  mergeVotes,
  plainVote,
  type SavedVote,
  type VotePages,
} from '../votePages';
import { serverLostChanges } from './sync';

interface VotesState {
  pages: VotePages;
  /** Rises when the votes that count change, which calls for a refit. */
  revision: number;
}

const initialState: VotesState = { pages: [], revision: 0 };

const asNew = (vote: Vote): SavedVote => ({ ...plainVote(vote), retracted: false, synced: false });

// Reducers read outside the draft, which would wrap every vote that they passed.
const undrafted = (state: VotesState): VotesState => original(state) as VotesState;

function withVotes(state: VotesState, votes: SavedVote[]): VotesState {
  if (votes.length === 0) return state;
  const { pages, recount } = mergeVotes(state.pages, votes);
  return { pages, revision: state.revision + Number(recount) };
}

export const votesSlice = createSlice({
  name: 'votes',
  initialState,
  reducers: {
    voteCast: (state, { payload }: PayloadAction<Vote>) => ({
      pages: appendVotes(undrafted(state).pages, [asNew(payload)]),
      revision: state.revision + 1,
    }),
    /** Adds the votes whose ids are new. One that was taken back here stays so. */
    importVotes: (state, { payload }: PayloadAction<Vote[]>) =>
      withVotes(undrafted(state), payload.filter((vote) => !vote.listId).map(asNew)),
    votesPulled: (state, { payload }: PayloadAction<SavedVote[]>) => withVotes(undrafted(state), payload),
    votesAcknowledged: (state, { payload }: PayloadAction<SavedVote[]>) => ({
      pages: acknowledgeVotes(undrafted(state).pages, payload),
      revision: state.revision,
    }),
    voteRetracted(state, { payload: voteId }: PayloadAction<string>) {
      const { pages } = undrafted(state);
      for (let page = pages.length - 1; page >= 0; page--) {
        const index = pages[page].findIndex((vote) => vote.id === voteId && !vote.retracted);
        if (index < 0) continue;
        Object.assign(state.pages[page][index], { retracted: true, synced: false });
        state.revision += 1;
        return;
      }
    },
  },
  extraReducers: (builder) =>
    builder.addCase(serverLostChanges, (state) => ({
      pages: undrafted(state).pages.map((page) => page.map((vote) => ({ ...vote, synced: false }))),
      revision: state.revision,
    })),
  selectors: {
    selectLastVote: (state) => state.pages.at(-1)?.findLast((vote) => !vote.retracted) ?? null,
  },
});

export const { importVotes, voteCast, voteRetracted, votesAcknowledged, votesPulled } = votesSlice.actions;
export const { selectLastVote } = votesSlice.selectors;

export function* standingVotes(pages: VotePages): Generator<Vote> {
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
