import type { AnswerOf, Endpoint, InputOf } from '@reelbout/core';
import { v4 as uuid } from 'uuid';
import type { ApiFailure } from '../../services/http';
import { writeQueued, type Tag } from '../slices/outbox';
import type { AppThunk } from '../types';
import { showRefusal } from './refusals';
import type { WriteOutcome } from './writes';

const MAX_QUEUED_WRITES = 2_000;

const QUEUE_FULL: ApiFailure = {
  status: 0,
  code: 'queue_full',
  message: 'Too many changes are waiting. Let them sync, then try again.',
};

/**
 * Saves a write and sends it in its turn, however long that takes. `label` names it in a refusal,
 * as in "Follow @ada". The promise ends with the first attempt, so a screen can wait for it offline too.
 */
export function enqueue<E extends Endpoint>(
  { method, path, access }: E,
  input: InputOf<E>,
  { label, invalidates = [] }: { label: string; invalidates?: Tag[] },
): AppThunk<Promise<WriteOutcome<AnswerOf<E>>>> {
  return async (dispatch, getState, { sync }) => {
    if (getState().outbox.writes.length >= MAX_QUEUED_WRITES) {
      dispatch(showRefusal({ label, message: QUEUE_FULL.message }));
      return { state: 'refused', failure: QUEUE_FULL };
    }
    const id = uuid();
    dispatch(
      writeQueued({ id, endpoint: { method, path, access }, input, label, invalidates, stage: 'new' }),
    );
    return (await sync.send(id)) as WriteOutcome<AnswerOf<E>>;
  };
}
