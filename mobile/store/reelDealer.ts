import { candidateQuery, isReleased, recommend, type Candidate, type Reel } from '@reelbout/core';
import type { ApiFailure, ApiOutcome } from '../services/http';
import { fetchCandidates, INCOMPLETE, lookUpTitles } from '../services/watchApi';
import { selectStatus } from './slices/marks';
import type { AppStore } from './store';
import { readViewing, selectTaste } from './watch/viewing';

const BATCH_SIZE = 10;
const MIN_POOL_SIZE = 40;

/** Gives a function that deals the reels to follow a feed. An empty batch means that there are no more. */
export function createReelDealer({
  dispatch,
  getState,
}: AppStore): (feed: readonly Reel[]) => Promise<ApiOutcome<Reel[]>> {
  const pool = new Map<string, Candidate>();
  /** Dealt already, or found to have no trailer. */
  const spent = new Set<string>();
  let nextPage: number | null = 1;

  function dropClosedTitles(): void {
    const state = getState();
    const shown = new Set(state.reels.shown);
    for (const id of pool.keys()) {
      if (spent.has(id) || shown.has(id) || selectStatus(state, id) !== 'unseen') pool.delete(id);
    }
  }

  async function fillPool(): Promise<ApiFailure | undefined> {
    dropClosedTitles();
    while (pool.size < MIN_POOL_SIZE && nextPage !== null) {
      const viewing = dispatch(readViewing());
      const query = candidateQuery(selectTaste(getState()), viewing, nextPage);
      const { data, error } = await dispatch(fetchCandidates(query));
      if (error) return error;
      for (const title of data.candidates) {
        if (isReleased(title, viewing.today) && !pool.has(title.id)) pool.set(title.id, title);
      }
      dropClosedTitles();
      nextPage = data.more ? nextPage + 1 : null;
    }
    return undefined;
  }

  return async function deal(feed): Promise<ApiOutcome<Reel[]>> {
    for (const reel of feed) spent.add(reel.id);
    const failure = await fillPool();
    if (pool.size === 0) return failure ? { error: failure } : { data: [] };

    const picks = recommend(selectTaste(getState()), [...pool.values()], BATCH_SIZE);
    const ids = picks.map((pick) => pick.title.id);
    const { country } = dispatch(readViewing());
    const { data, error } = await dispatch(lookUpTitles(ids, country));
    if (error) return { error };

    for (const id of ids) if (!data.missing.includes(id)) spent.add(id);
    const reels = data.titles
      .filter((title) => title.trailers.length > 0)
      .map(({ offers, ...title }) => ({ ...title, reason: picks[ids.indexOf(title.id)].reason }));
    if (reels.length > 0) return { data: reels };
    return data.missing.length > 0 ? { error: INCOMPLETE } : deal(feed);
  };
}
