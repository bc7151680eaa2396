import { createSelector } from '@reduxjs/toolkit';
import { pollEndpoints, pollName, summaryOf, type Poll, type PollSide, type Title } from '@reelbout/core';
import { v4 as uuid } from 'uuid';
import { POLLS_TAG, pollsApi } from '../services/pollsApi';
import { selectKnownTitle } from './knownTitles';
import { ensureDeviceId } from './slices/device';
import { selectPending } from './slices/outbox';
import { titlesReceived } from './slices/recentTitles';
import { enqueue } from './sync/enqueue';
import type { AppThunk, RootState } from './types';

const invalidates = [POLLS_TAG];

/** Gives the new poll's id at once, whether or not the server can be reached. */
export function createPoll(left: Title, right: Title): AppThunk<string> {
  return (dispatch) => {
    const input = { id: uuid(), leftId: left.id, rightId: right.id };
    const label = `Create ${pollName({ titles: [left, right] })}`;
    dispatch(titlesReceived([left, right].map(summaryOf)));
    void dispatch(enqueue(pollEndpoints.create, input, { label, invalidates }));
    return input.id;
  };
}

export function voteInPoll(poll: Poll, side: PollSide): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectUnsentVote(getState(), poll.id)) return;
    // If the session lapses, a debate's ballot waits for the next sign-in.
    const endpoint = { ...pollEndpoints.vote, access: poll.debate ? 'member' : 'anyone' } as const;
    const ballot = { id: poll.id, side, deviceId: dispatch(ensureDeviceId()) };
    const outcome = await dispatch(enqueue(endpoint, ballot, { label: pollName(poll), invalidates }));
    if (outcome.state === 'done')
      dispatch(pollsApi.util.updateQueryData('poll', poll.id, () => outcome.answer));
  };
}

export function deletePoll(poll: Poll): AppThunk {
  return enqueue(pollEndpoints.delete, { id: poll.id }, { label: `Delete ${pollName(poll)}`, invalidates });
}

export const selectUnsentVote = (state: RootState, pollId: string): PollSide | undefined =>
  selectPending(state, pollEndpoints.vote).find(({ id }) => id === pollId)?.side;

/** My polls that have yet to reach the server, newest first. It is the server that dates them. */
export const selectUnsentPolls = createSelector(
  [
    (state: RootState) => selectPending(state, pollEndpoints.create),
    (state: RootState) => state.marks,
    (state: RootState) => state.recentTitles,
  ],
  (pending, marks, recentTitles) =>
    pending
      .flatMap((ids): Poll[] => {
        const [left, right] = [ids.leftId, ids.rightId].map((id) =>
          selectKnownTitle({ marks, recentTitles }, id),
        );
        if (!left || !right) return [];
        return [
          {
            ...ids,
            titles: [left, right],
            createdAt: '',
            debate: false,
            open: true,
            question: null,
            myVote: null,
          },
        ];
      })
      .reverse(),
);
