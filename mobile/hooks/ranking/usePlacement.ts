import { choosePairFor, type CanonEntry } from '@reelbout/core';
import { useMemo, useState } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectCanon, selectEntry } from '../../store/slices/canon';
import { useBouts, type Bouts, type Pairing } from './useBouts';

const MOST_VOTES = 8;
const VOTES_PER_EXTENSION = 3;

interface Placement {
  entry: CanonEntry | undefined;
  bouts: Bouts;
  votesNeeded: number;
  placed: boolean;
  keepGoing: () => void;
}

const opponentsOf = (titleId: string): Pairing => ({
  choose: (canon, options) => choosePairFor(canon, titleId, options),
  waitsForRefit: true,
});

/** Finds one title's place, in about as many votes as halving the canon would take. */
export function usePlacement(titleId: string): Placement {
  const bouts = useBouts(useMemo(() => opponentsOf(titleId), [titleId]));
  const entry = useAppSelector((state) => selectEntry(state, titleId));
  const canonSize = useAppSelector((state) => selectCanon(state).entries.length);
  const [extraVotes, setExtraVotes] = useState(0);

  const votesNeeded = Math.min(MOST_VOTES, Math.ceil(Math.log2(Math.max(2, canonSize)))) + extraVotes;
  const placed = bouts.voteCount >= votesNeeded || (!bouts.current && Boolean(entry?.votes));
  return {
    entry,
    bouts,
    votesNeeded,
    placed,
    keepGoing: () => setExtraVotes(extraVotes + VOTES_PER_EXTENSION),
  };
}
