export {
  watchEndpoints,
  MAX_CANDIDATE_PAGE,
  type Candidate,
  type CandidatePage,
  type CandidateQuery,
} from './api';
export { candidateQuery, isReleased, recommend, type Recommendation, type Viewing } from './recommend';
export { learnTaste, tasteScore, type Taste } from './taste';
export { isOut, providersAmong, tonightPicks } from './tonight';
export type { TonightPick, WatchlistTitle } from './tonight';
