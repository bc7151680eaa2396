import type { UnknownAction } from '@reduxjs/toolkit';
import { requestFor, type Endpoint } from '@reelbout/core';
import { api, callServer } from '../../services/api';
import { isRefusal, type ApiFailure } from '../../services/http';
import { writeAdvanced, writeEnded, type QueuedWrite } from '../slices/outbox';
import { selectSignedIn } from '../slices/session';
import type { Listen, RootState } from '../types';
import type { Lane } from './lane';
import { showRefusal } from './refusals';

export type WriteOutcome<Answer = unknown> =
  | { state: 'done'; answer: Answer }
  | { state: 'refused'; failure: ApiFailure }
  /** It could not be sent for now, and stays in the queue. */
  | { state: 'waiting' };

/** Without a session, a write that is open to anyone passes those that wait, unless one of them is about the same thing. */
function nextWrite(state: RootState): QueuedWrite | undefined {
  const unsent = state.outbox.writes.filter(({ stage }) => stage !== 'done');
  if (selectSignedIn(state)) return unsent[0];
  const heldIds = new Set<unknown>();
  for (const write of unsent) {
    if (write.endpoint.access === 'anyone' && !heldIds.has(write.input.id)) return write;
    heldIds.add(write.input.id);
  }
}

/** A 409 such as `already_voted`, after an attempt whose reply was lost, means that it got through. */
const isOwnEcho = ({ stage }: QueuedWrite, { status, code }: ApiFailure): boolean =>
  stage === 'tried' && status === 409 && code.startsWith('already_');

// Areas add their tag types as they inject their endpoints, which the bare api's type cannot know.
const refetchReadsOf = ({ invalidates }: QueuedWrite): UnknownAction =>
  api.util.invalidateTags(invalidates as never[]);

const isCalling = ({ api: { queries, mutations } }: RootState): boolean =>
  [queries, mutations].some((calls) => Object.values(calls).some((call) => call?.status === 'pending'));

/** Keeps a write pending until the reads that show it are back, so that the old value never flashes. */
export function settleDoneWrites(listen: Listen): void {
  listen({
    actionCreator: writeAdvanced,
    effect: async ({ payload: write }, { dispatch, getState, condition }) => {
      if (write.stage !== 'done') return;
      if (write.invalidates.length > 0) {
        dispatch(refetchReadsOf(write));
        // RTK Query starts the refetch only once the calls under way have ended.
        while (isCalling(getState())) await condition((_action, state) => !isCalling(state));
      }
      dispatch(writeEnded(write.id));
    },
  });
}

/** Sends the queued writes in order. */
export function createWritesLane(report: (id: string, outcome: WriteOutcome) => void): Lane {
  return async ({ dispatch, getState, tools }) => {
    for (let write = nextWrite(getState()); write; write = nextWrite(getState())) {
      const { id, endpoint, input, label } = write;
      dispatch(writeAdvanced({ ...write, stage: 'tried' }));
      await tools.saver.flush();
      const { data, error } = await dispatch(callServer(requestFor(endpoint as Endpoint, input)));
      if (error && !isRefusal(error)) return error;
      if (error && !isOwnEcho(write, error)) {
        dispatch(showRefusal({ label, message: error.message }));
        dispatch(writeEnded(id));
        dispatch(refetchReadsOf(write));
        report(id, { state: 'refused', failure: error });
      } else {
        dispatch(writeAdvanced({ ...write, stage: 'done' }));
        if (!error) report(id, { state: 'done', answer: data });
      }
    }
  };
}
