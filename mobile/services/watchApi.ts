import { requestFor, watchEndpoints, type CandidatePage, type CandidateQuery } from '@reelbout/core';
import type { AppThunk } from '../store/types';
import { callServer } from './api';
import type { ApiOutcome } from './http';

type Call<Answer> = AppThunk<Promise<ApiOutcome<Answer>>>;

/** Not cached: a page is large, and only the few titles chosen from it are worth keeping. */
export function fetchCandidates(query: CandidateQuery): Call<CandidatePage> {
  return callServer(requestFor(watchEndpoints.candidates, query)) as Call<CandidatePage>;
}
