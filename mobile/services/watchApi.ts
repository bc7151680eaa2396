import {
  titleEndpoints,
  watchEndpoints,
  type CandidatePage,
  type CandidateQuery,
  type TitleLookup,
} from '@reelbout/core';
import type { AppThunk } from '../store/types';
import { callEndpoint } from './api';
import type { ApiFailure, ApiOutcome } from './http';

type Call<Answer> = AppThunk<Promise<ApiOutcome<Answer>>>;

/** Not cached: a page is large, and only the few titles chosen from it are worth keeping. */
export function fetchCandidates(query: CandidateQuery): Call<CandidatePage> {
  return callEndpoint(watchEndpoints.candidates, query);
}

export function lookUpTitles(ids: string[], country: string): Call<TitleLookup> {
  return callEndpoint(titleEndpoints.lookup, { ids, country });
}

/** For an answer that came, but with gaps that TMDB's failure left in it. */
export const INCOMPLETE: ApiFailure = {
  status: 503,
  code: 'titles_unavailable',
  message: "The film database can't be reached. Try again in a moment.",
};
