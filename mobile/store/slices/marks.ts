import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { compareEdits, summaryOf, type StatusEdit, type Title, type TitleStatus } from '@reelbout/core';
import type { AppThunk } from '../types';
import { titlesReceived } from './recentTitles';
import { selectClockOffset, serverLostChanges } from './sync';

const BUCKET_COUNT = 61;
const SUMMARY_FRESH_MS = 7 * 24 * 60 * 60 * 1000;

export interface Mark extends StatusEdit {
  /** Whether the server has acknowledged this very edit. */
  synced: boolean;
}

export type MarkBucket = Record<string, Mark>;

interface MarksState {
  /** Marks are spread over buckets, so that an edit copies and saves only a small share of them. */
  buckets: Record<string, MarkBucket>;
  /** Rises when the seen titles change, which calls for a refit. */
  seenRevision: number;
}

function bucketOf(titleId: string): number {
  return Number(titleId.slice(titleId.indexOf(':') + 1)) % BUCKET_COUNT;
}

function findMark(state: MarksState, titleId: string): Mark | undefined {
  return state.buckets[bucketOf(titleId)]?.[titleId];
}

function putMark(state: MarksState, mark: Mark): void {
  const { id } = mark.title;
  if (mark.status === 'seen' || findMark(state, id)?.status === 'seen') state.seenRevision += 1;
  state.buckets[bucketOf(id)] ??= {};
  state.buckets[bucketOf(id)][id] = mark;
}

const initialState: MarksState = { buckets: {}, seenRevision: 0 };

export const marksSlice = createSlice({
  name: 'marks',
  initialState,
  reducers: {
    marksWritten(state, { payload }: PayloadAction<Mark[]>) {
      for (const mark of payload) putMark(state, mark);
    },
    /** Takes in marks from the server or from the guest. The newer edit of each title stands. */
    marksMerged(state, { payload }: PayloadAction<Mark[]>) {
      const before = original(state) as MarksState;
      for (const mark of payload) {
        const own = findMark(before, mark.title.id);
        if (!own || compareEdits(mark, own) > 0) putMark(state, mark);
      }
    },
    /** Takes the edits as they were sent, so a title that was edited again meanwhile stays unsent. */
    marksAcknowledged(state, { payload }: PayloadAction<StatusEdit[]>) {
      for (const sent of payload) {
        const own = findMark(state, sent.title.id);
        if (own && compareEdits(sent, own) === 0) own.synced = true;
      }
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(serverLostChanges, (state) => {
        for (const bucket of Object.values(state.buckets))
          for (const mark of Object.values(bucket)) mark.synced = false;
      })
      .addCase(titlesReceived, (state, { payload }) => {
        for (const title of payload) {
          const mark = findMark(state, title.id);
          if (mark && Date.parse(title.cachedAt) - Date.parse(mark.title.cachedAt) > SUMMARY_FRESH_MS) {
            putMark(state, { ...mark, title });
          }
        }
      }),
  selectors: {
    selectMark: findMark,
    selectStatus: (state, titleId: string): TitleStatus => findMark(state, titleId)?.status ?? 'unseen',
    selectMarks: createSelector([(state: MarksState) => state.buckets], (buckets) =>
      Object.values(buckets).flatMap((bucket) => Object.values(bucket)),
    ),
  },
});

export const { marksAcknowledged, marksMerged, marksWritten } = marksSlice.actions;
export const { selectMark, selectStatus, selectMarks } = marksSlice.selectors;

export const selectSeenTitles = createSelector([selectMarks], (marks) =>
  marks.filter((mark) => mark.status === 'seen').map((mark) => mark.title),
);

/** The one way to change what the user has said about titles. Removal writes `unseen`. */
export function setStatus(titles: Title[], status: TitleStatus): AppThunk {
  return (dispatch, getState, { now }) => {
    const state = getState();
    const serverNow = Math.round(now() + selectClockOffset(state));
    const marks = titles
      .filter((title) => selectStatus(state, title.id) !== status)
      .map((title) => {
        // An edit must outrank the one it replaces, even if the clock has gone back.
        const updatedAt = Math.max(serverNow, (selectMark(state, title.id)?.updatedAt ?? 0) + 1);
        return { title: summaryOf(title), status, updatedAt, synced: false };
      });
    if (marks.length > 0) dispatch(marksWritten(marks));
  };
}
