import {
  applyEloStep,
  buildCanon,
  buildCanonInSteps,
  choosePair,
  runInSlices,
  withSeenTitles,
  type Canon,
} from '@reelbout/core';
import { useEffect, useMemo, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useBoutsIn, type Arena, type Bouts, type Pairing } from '../ranking/useBouts';
import { useListVotes } from './useListVotes';
import type { MyList } from './useSharedList';

const USUAL_MIX: Pairing = { choose: choosePair };

const pause = (): Promise<unknown> => new Promise((resolve) => setTimeout(resolve));

/** Pairs from the member's own ranking of a list. It is fitted on the device, so no pair waits for the server. */
export function useListBouts(list: MyList): { bouts: Bouts; canon: Canon } {
  const { votes, cast, retract } = useListVotes(list);
  const {
    titles: listed,
    me: { unseenIds },
  } = list;
  const titles = useMemo(() => listed.filter(({ id }) => !unseenIds.includes(id)), [listed, unseenIds]);

  const [fit, setFit] = useState(() => ({ titles, canon: buildCanon(titles, votes), fitted: true }));
  if (fit.titles !== titles) setFit({ titles, canon: withSeenTitles(fit.canon, titles), fitted: false });

  useEffect(() => {
    const signal = { aborted: false };
    pause()
      .then(() =>
        runInSlices(buildCanonInSteps(titles, votes), { now: () => performance.now(), pause, signal }),
      )
      .then((canon) => setFit({ titles, canon, fitted: true }))
      .catch((error: unknown) => signal.aborted || Promise.reject(error));
    return () => void (signal.aborted = true);
  }, [titles, votes]);

  const arena: Arena = {
    canon: fit.canon,
    fitted: fit.fitted,
    // The only pair of two titles is offered again, or nobody could change their mind.
    lastPair: () => (titles.length > 2 ? (votes.at(-1) ?? null) : null),
    cast({ leftId, rightId }, result) {
      const vote = { voteId: uuid(), leftId, rightId, result };
      const canon = applyEloStep(fit.canon, vote);
      cast(vote);
      setFit({ titles, canon, fitted: false });
      return { voteId: vote.voteId, canon };
    },
    retract,
  };
  return { bouts: useBoutsIn(arena, USUAL_MIX), canon: fit.canon };
}
