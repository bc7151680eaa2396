import {
  candidateQuery,
  isReleased,
  MAX_CANDIDATE_PAGE,
  type Candidate,
  type CandidatePage,
  type Taste,
  type Viewing,
} from '@reelbout/core';
import type { ApiFailure, ApiOutcome } from '../../services/http';
import { fetchCandidates, INCOMPLETE } from '../../services/watchApi';
import { selectStatus } from '../slices/marks';
import { selectOwner } from '../slices/saving';
import type { AppThunk } from '../types';

const POOL_SIZE = 60;
const MAX_CALLS = 16;
/** A page with fewer unmarked titles than this suggests that the next ones are used up too. */
const THIN_PAGE = 10;

/** The middle of the last run of pages before `end` that were leapt over. */
function skippedPage(asked: Set<number>, end: number): number | undefined {
  let last = end;
  while (asked.has(last)) last--;
  if (last === 0) return undefined;
  return Math.ceil((Math.max(...[...asked].filter((page) => page < last)) + last) / 2);
}

/** Released titles that the user has not marked. It leaps ahead, since a large canon fills many pages. */
export function gatherCandidates(
  taste: Taste,
  viewing: Viewing,
): AppThunk<Promise<{ pool: Candidate[]; failure?: ApiFailure }>> {
  return async (dispatch, getState) => {
    const owner = selectOwner(getState());
    const pool = new Map<string, Candidate>();
    const asked = new Set<number>();
    let failure: ApiFailure | undefined;
    let end: number | undefined;
    let page: number | undefined = 1;

    while (page && pool.size < POOL_SIZE && asked.size < MAX_CALLS && selectOwner(getState()) === owner) {
      asked.add(page);
      const outcome: ApiOutcome<CandidatePage> = await dispatch(
        fetchCandidates(candidateQuery(taste, viewing, page)),
      );
      const { data, error } = outcome;
      failure = error ?? (data.stale ? INCOMPLETE : failure);
      if (!data) break;
      const sizeBefore = pool.size;
      for (const title of data.candidates) {
        const isOpen = isReleased(title, viewing.today) && selectStatus(getState(), title.id) === 'unseen';
        if (isOpen && !pool.has(title.id)) pool.set(title.id, title);
      }
      if (!data.more) end = page;
      if (end) page = skippedPage(asked, end);
      else page = Math.min(pool.size - sizeBefore < THIN_PAGE ? page * 2 : page + 1, MAX_CANDIDATE_PAGE);
    }
    return { pool: [...pool.values()], failure };
  };
}
