import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Endpoint, InputOf } from '@reelbout/core';
import type { RootState } from '../types';

const MAX_REFUSALS = 50;

/** An RTK Query tag. */
export type Tag = string | { type: string; id?: string | number };

export interface QueuedWrite {
  id: string;
  endpoint: Pick<Endpoint, 'method' | 'path' | 'access'>;
  input: Record<string, unknown>;
  label: string;
  invalidates: Tag[];
  /** `tried` may have reached the server. `done` has, and waits only for the reads that will show it. */
  stage: 'new' | 'tried' | 'done';
}

export interface Refusal {
  label: string;
  message: string;
}

export interface OutboxState {
  writes: QueuedWrite[];
  refusals: Refusal[];
}

const initialState: OutboxState = { writes: [], refusals: [] };

const without = (refusals: Refusal[], { label, message }: Refusal): Refusal[] =>
  refusals.filter((other) => other.label !== label || other.message !== message);

const withRefusal = (refusals: Refusal[], refusal: Refusal): Refusal[] =>
  [...without(refusals, refusal), refusal].slice(-MAX_REFUSALS);

export function joinOutboxes(older: OutboxState = initialState, newer: OutboxState): OutboxState {
  return {
    writes: [...new Map([...older.writes, ...newer.writes].map((write) => [write.id, write])).values()],
    refusals: newer.refusals.reduce(withRefusal, older.refusals),
  };
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    writeQueued(state, { payload }: PayloadAction<QueuedWrite>) {
      state.writes.push(payload);
    },
    writeAdvanced(state, { payload }: PayloadAction<QueuedWrite>) {
      const write = state.writes.find(({ id }) => id === payload.id);
      if (write) write.stage = payload.stage;
    },
    writeEnded(state, { payload }: PayloadAction<string>) {
      state.writes = state.writes.filter(({ id }) => id !== payload);
    },
    refusalNoted(state, { payload }: PayloadAction<Refusal>) {
      state.refusals = withRefusal(state.refusals, payload);
    },
    dismissRefusal(state, { payload }: PayloadAction<Refusal>) {
      state.refusals = without(state.refusals, payload);
    },
  },
  selectors: { selectRefusals: (state) => state.refusals },
});

export const { dismissRefusal, refusalNoted, writeAdvanced, writeEnded, writeQueued } = outboxSlice.actions;
export const { selectRefusals } = outboxSlice.selectors;

const selectInputs = createSelector(
  [(writes: QueuedWrite[]) => writes, (_writes: QueuedWrite[], endpoint: Endpoint) => endpoint],
  (writes, { method, path }) =>
    writes
      .filter(({ endpoint }) => endpoint.method === method && endpoint.path === path)
      .map(({ input }) => input),
);

/** The inputs of this endpoint's queued writes, oldest first. Each stays until the reads that it invalidates are back. */
export function selectPending<E extends Endpoint>(state: RootState, endpoint: E): InputOf<E>[] {
  return selectInputs(state.outbox.writes, endpoint) as InputOf<E>[];
}
