import { MAX_BATCH_ITEMS, syncEndpoints, type AnswerOf, type ItemResult } from '@reelbout/core';
import { callEndpoint } from '../../services/api';
import type { ApiFailure } from '../../services/http';
import { marksAcknowledged, marksMerged } from '../slices/marks';
import { selectSignedIn } from '../slices/session';
import { clockCompared, cursorMoved, serverLostChanges } from '../slices/sync';
import { votesAcknowledged, votesPulled } from '../slices/votes';
import { firstUnsent } from '../unsent';
import { plainVote } from '../votePages';
import type { Lane, Run } from './lane';
import { showRefusal } from './refusals';
import { selectUnsentRankingCount } from './status';

// A slower answer, such as one held while the app was suspended, says little about the clock.
const MAX_CLOCK_ROUND_TRIP_MS = 3_000;

function compareClocks({ dispatch, tools }: Run, sentAt: number, serverTime: string): void {
  const roundTrip = tools.now() - sentAt;
  if (Math.abs(roundTrip) > MAX_CLOCK_ROUND_TRIP_MS) return;
  dispatch(clockCompared(Math.round(Date.parse(serverTime) - sentAt - roundTrip / 2)));
}

function showRejections({ dispatch }: Run, answer: AnswerOf<typeof syncEndpoints.push>): void {
  const show = (label: string, results: ItemResult[]): void => {
    const message = results.find(({ outcome }) => outcome === 'rejected')?.message;
    if (message) dispatch(showRefusal({ label, message }));
  };
  show('Some votes are only on this device', [...answer.results, ...answer.retractionResults]);
  show('Some titles are only on this device', answer.statusResults);
}

async function pullPage(run: Run): Promise<ApiFailure | undefined> {
  const { dispatch, getState, tools } = run;
  const { cursor } = getState().sync;
  const sentAt = tools.now();
  const { data, error } = await dispatch(callEndpoint(syncEndpoints.pull, { cursor }));
  if (error) return error;
  compareClocks(run, sentAt, data.serverTime);
  if (data.cursor < cursor) return void dispatch(serverLostChanges());

  dispatch(marksMerged(data.statuses.map((edit) => ({ ...edit, synced: true }))));
  dispatch(
    votesPulled([
      ...data.votes.map((vote) => ({ ...vote, retracted: false, synced: true })),
      ...data.retractions.map((vote) => ({ ...vote, retracted: true, synced: true })),
    ]),
  );
  dispatch(cursorMoved({ cursor: data.cursor, caughtUp: !data.more }));
}

async function pushBatch(run: Run): Promise<ApiFailure | undefined> {
  const { dispatch, getState, tools } = run;
  const state = getState();
  const votes = firstUnsent(state.votes.pages, MAX_BATCH_ITEMS);
  const marks = firstUnsent(Object.values(state.marks.buckets), MAX_BATCH_ITEMS);
  // Sent even if the save fails: the server is then the only place that can keep them.
  await tools.saver.flush();

  const sentAt = tools.now();
  const { data, error } = await dispatch(
    callEndpoint(syncEndpoints.push, {
      votes: votes.filter((vote) => !vote.retracted).map(plainVote),
      retractions: votes.filter((vote) => vote.retracted).map(plainVote),
      statuses: marks.map(({ synced, ...edit }) => edit),
    }),
  );
  if (error) return error;
  compareClocks(run, sentAt, data.serverTime);
  const { cursor } = state.sync;
  if (data.previousCursor < cursor) return void dispatch(serverLostChanges());

  showRejections(run, data);
  dispatch(marksAcknowledged(marks));
  dispatch(votesAcknowledged(votes));
  const caughtUp = data.previousCursor === cursor;
  dispatch(cursorMoved({ cursor: caughtUp ? data.cursor : cursor, caughtUp }));
}

/** Exchanges votes, retractions and statuses until both sides hold them all. */
export const syncRanking: Lane = async (run) => {
  const hasUnsent = (): boolean => selectUnsentRankingCount(run.getState()) > 0;
  const isCaughtUp = (): boolean => run.getState().sync.caughtUp;
  while (selectSignedIn(run.getState())) {
    const failure = await (isCaughtUp() && hasUnsent() ? pushBatch(run) : pullPage(run));
    if (failure || (isCaughtUp() && !hasUnsent())) return failure;
  }
};
