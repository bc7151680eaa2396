import { buildCanonInSteps, runInSlices, withSeenTitles } from '@reelbout/core';
import { canonEstimated, canonFitted } from './slices/canon';
import { selectSeenTitles } from './slices/marks';
import { savedDataOpened } from './slices/saving';
import { standingVotes } from './slices/votes';
import type { Listen } from './types';

/** Refits in short slices whenever the facts change, so that no tap waits for it. */
export function keepCanonFitted(listen: Listen): void {
  listen({
    predicate: (action, state, before) =>
      savedDataOpened.match(action) ||
      state.votes.revision !== before.votes.revision ||
      state.marks.seenRevision !== before.marks.seenRevision,
    effect: async (
      _action,
      { getState, getOriginalState, dispatch, cancelActiveListeners, delay, pause },
    ) => {
      cancelActiveListeners();
      const state = getState();
      const seen = selectSeenTitles(state);
      const { current } = state.canon;
      const seenChanged = state.marks.seenRevision !== getOriginalState().marks.seenRevision;
      if (current) dispatch(canonEstimated(seenChanged ? withSeenTitles(current, seen) : current));

      await delay(0);
      const steps = buildCanonInSteps(seen, standingVotes(state.votes.pages));
      const canon = await pause(runInSlices(steps, { now: () => performance.now(), pause: () => delay(0) }));
      dispatch(canonFitted(canon));
    },
  });
}
