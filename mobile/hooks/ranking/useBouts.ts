import {
  findEntry,
  reasonHolds,
  type Canon,
  type CanonEntry,
  type Pair,
  type PairOptions,
  type VoteResult,
} from '@reelbout/core';
import { useEffect, useRef, useState } from 'react';
import { preloadPosters } from '../../services/posters';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectCanon, selectCanonFitted } from '../../store/slices/canon';
import { castVote, selectLastVote, voteRetracted } from '../../store/slices/votes';

const MAX_UNDOS = 50;
const LOOK_AHEAD_DELAY_MS = 120;

type Sides = Pick<Pair, 'leftId' | 'rightId'>;

/** Where pairs come from. A new object starts a new pair, so memoise it. */
export interface Pairing {
  choose: (canon: Canon, options: PairOptions) => Pair | null;
  /** For a pairing whose next question depends on the last answer. */
  waitsForRefit?: boolean;
}

export interface RankMove {
  entry: CanonEntry;
  from: number;
}

export interface Bouts {
  current: { left: CanonEntry; right: CanonEntry; reason: string } | null;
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

/** One pair after another from the user's canon, with skip and undo. */
export function useBouts(pairing: Pairing): Bouts {
  const store = useAppStore();
  const canon = useAppSelector(selectCanon);
  const fitted = useAppSelector(selectCanonFitted);
  const roundAfter = (previous: Sides | null): Round => ({
    pairing,
    canon,
    previous,
    pair: pairing.choose(canon, after(previous)),
  });
  const [round, setRound] = useState(() => roundAfter(selectLastVote(store.getState())));
  const [tally, setTally] = useState<Tally>({ count: 0, undoable: [], ranksBefore: [] });

  const { pair } = round;
  const [left, right] = pair ? [findEntry(canon, pair.leftId), findEntry(canon, pair.rightId)] : [];
  const current = pair && left && right ? { left, right, reason: pair.reason } : null;
  // A refit alone never swaps the pair under the user's thumb.
  if (round.pairing !== pairing || (round.answered && fitted) || (!current && round.canon !== canon)) {
    setRound(roundAfter(round.previous));
  }

  // The next pair is chosen while the user thinks, so that its posters are already loaded.
  const ahead = useRef<Pair | null>(null);
  useEffect(() => {
    if (!pair || pairing.waitsForRefit) return;
    const timer = setTimeout(() => {
      const next = (ahead.current = pairing.choose(canon, { ...after(pair), ahead: true }));
      const titles = next
        ? [next.leftId, next.rightId].flatMap((id) => findEntry(canon, id)?.title ?? [])
        : [];
      preloadPosters(store.tools.serverUrl, titles);
    }, LOOK_AHEAD_DELAY_MS);
    return () => {
      clearTimeout(timer);
      ahead.current = null;
    };
  }, [canon, pair, pairing, store]);

  function advance(): void {
    const latest = selectCanon(store.getState());
    const next =
      ahead.current && reasonHolds(latest, ahead.current)
        ? ahead.current
        : pairing.choose(latest, after(pair));
    setRound({ pairing, canon: latest, previous: pair, pair: next });
  }

  function vote(result: VoteResult): void {
    if (!pair || !current || round.answered) return;
    const voteId = store.dispatch(castVote(pair, result)).id;
    const undoable = [...tally.undoable, { voteId, pair }].slice(-MAX_UNDOS);
    setTally({ count: tally.count + 1, undoable, ranksBefore: [current.left, current.right] });
    if (pairing.waitsForRefit) setRound({ ...round, previous: pair, answered: true });
    else advance();
  }

  function undo(): void {
    const last = tally.undoable.at(-1);
    if (!last) return;
    store.dispatch(voteRetracted(last.voteId));
    setTally({ count: tally.count - 1, undoable: tally.undoable.slice(0, -1), ranksBefore: [] });
    setRound({ pairing, canon, previous: null, pair: last.pair });
  }

  const moves = tally.ranksBefore.flatMap(({ titleId, rank }) => {
    const entry = findEntry(canon, titleId);
    return entry ? { entry, from: rank } : [];
  });
  const skip = (): void => void (current && advance());
  return { current, moves, voteCount: tally.count, canUndo: tally.undoable.length > 0, vote, skip, undo };
}
