import {
  findEntry,
  reasonHolds,
  type Canon,
  type CanonEntry,
  type Pair,
  type PairOptions,
  type VoteResult,
} from '@reelbout/core';
import { startTransition, useEffect, useState } from 'react';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectCanon, selectCanonFitted } from '../../store/slices/canon';
import { castVote, selectLastVote, voteRetracted } from '../../store/slices/votes';

const MAX_UNDOS = 50;
const PRELOAD_DELAY_MS = 120;

type Sides = Pick<Pair, 'leftId' | 'rightId'>;

/** Where pairs come from. A new object starts a new pair, so memoise it. */
export interface Pairing {
  choose: (canon: Canon, options: PairOptions) => Pair | null;
  /** For a pairing whose next question depends on the last answer. */
  waitsForRefit?: boolean;
}

/** A canon, and where its votes go. */
export interface Arena {
  canon: Canon;
  /** False while the canon is an estimate and a refit is on its way. */
  fitted: boolean;
  lastPair: () => Sides | null;
  /** Gives the canon as the vote leaves it. */
  cast: (pair: Pair, result: VoteResult) => { voteId: string; canon: Canon };
  retract: (voteId: string) => void;
}

export interface RankMove {
  entry: CanonEntry;
  from: number;
}

export interface Bouts {
  current: { left: CanonEntry; right: CanonEntry; reason: string } | null;
  /** The pair that is likely to follow. */
  upNext: Bouts['current'];
  /** Where the last vote took its two titles. */
  moves: RankMove[];
  /** The votes cast here that still stand. */
  voteCount: number;
  canUndo: boolean;
  vote: (result: VoteResult) => void;
  skip: () => void;
  undo: () => void;
}

interface Round {
  pairing: Pairing;
  canon: Canon;
  previous: Sides | null;
  pair: Pair | null;
  answered?: boolean;
}

interface Tally {
  count: number;
  undoable: { voteId: string; pair: Pair }[];
  ranksBefore: CanonEntry[];
}

const after = (previous: Sides | null): PairOptions => ({ previous, random: Math.random });

function entriesOf(pair: Pair | null, canon: Canon): Bouts['current'] {
  const [left, right] = pair ? [findEntry(canon, pair.leftId), findEntry(canon, pair.rightId)] : [];
  return pair && left && right ? { left, right, reason: pair.reason } : null;
}

/** One pair after another from the user's own canon. */
export function useBouts(pairing: Pairing): Bouts {
  const { dispatch, getState } = useAppStore();
  const arena: Arena = {
    canon: useAppSelector(selectCanon),
    fitted: useAppSelector(selectCanonFitted),
    lastPair: () => selectLastVote(getState()),
    cast: (pair, result) => ({ voteId: dispatch(castVote(pair, result)).id, canon: selectCanon(getState()) }),
    retract: (voteId) => dispatch(voteRetracted(voteId)),
  };
  return useBoutsIn(arena, pairing);
}

/** One pair after another, with skip and undo. */
export function useBoutsIn({ canon, fitted, lastPair, cast, retract }: Arena, pairing: Pairing): Bouts {
  const roundAfter = (previous: Sides | null): Round => ({
    pairing,
    canon,
    previous,
    pair: pairing.choose(canon, after(previous)),
  });
  const [round, setRound] = useState(() => roundAfter(lastPair()));
  const [tally, setTally] = useState<Tally>({ count: 0, undoable: [], ranksBefore: [] });

  const { pair } = round;
  const current = entriesOf(pair, canon);
  // A refit alone never swaps the pair under the user's thumb.
  if (round.pairing !== pairing || (round.answered && fitted) || (!current && round.canon !== canon)) {
    setRound(roundAfter(round.previous));
  }

  // The next pair is chosen before the vote, so that its posters are loaded and laid out in advance.
  const [preload, setPreload] = useState<{ previousPair: Pair; nextPair: Pair | null }>();
  const preloadedPair = preload?.previousPair === pair ? preload.nextPair : null;
  // A refit keeps a valid preloaded pair: replacing it would download and mount two more posters.
  const isPreloadValid = preloadedPair !== null && reasonHolds(canon, preloadedPair);
  useEffect(() => {
    if (!pair || pairing.waitsForRefit || isPreloadValid) return;
    const timer = setTimeout(() => {
      const nextPair = pairing.choose(canon, { ...after(pair), ahead: true });
      startTransition(() => setPreload({ previousPair: pair, nextPair }));
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canon, pair, pairing, isPreloadValid]);

  function advance(latest: Canon): void {
    const next =
      preloadedPair && reasonHolds(latest, preloadedPair)
        ? preloadedPair
        : pairing.choose(latest, after(pair));
    setRound({ pairing, canon: latest, previous: pair, pair: next });
  }

  function vote(result: VoteResult): void {
    if (!pair || !current || round.answered) return;
    const { voteId, canon: latest } = cast(pair, result);
    const undoable = [...tally.undoable, { voteId, pair }].slice(-MAX_UNDOS);
    setTally({ count: tally.count + 1, undoable, ranksBefore: [current.left, current.right] });
    if (pairing.waitsForRefit) setRound({ ...round, previous: pair, answered: true });
    else advance(latest);
  }

  function undo(): void {
    const last = tally.undoable.at(-1);
    if (!last) return;
    retract(last.voteId);
    setTally({ count: tally.count - 1, undoable: tally.undoable.slice(0, -1), ranksBefore: [] });
    setRound({ pairing, canon, previous: null, pair: last.pair });
  }

  const moves = tally.ranksBefore.flatMap(({ titleId, rank }) => {
    const entry = findEntry(canon, titleId);
    return entry ? { entry, from: rank } : [];
  });
  const skip = (): void => void (current && advance(canon));
  const upNext = entriesOf(preloadedPair, canon);
  return {
    current,
    upNext,
    moves,
    voteCount: tally.count,
    canUndo: tally.undoable.length > 0,
    vote,
    skip,
    undo,
  };
}
