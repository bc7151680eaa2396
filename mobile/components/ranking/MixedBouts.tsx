import { choosePair, type TypeFilter } from '@reelbout/core';
import { useMemo, type ReactNode } from 'react';
import { useBouts, type Pairing } from '../../hooks/ranking/useBouts';
import { CanonBout } from './CanonBout';
import { NeedTitles } from './NeedTitles';
import { RankMoves } from './RankMoves';

const mixOf = (type: TypeFilter): Pairing => ({
  choose: (canon, options) => choosePair(canon, { ...options, type }),
});

/** Ordinary ranking: neighbours, shared genres and random pairs, without end. */
export function MixedBouts({ filter }: { filter: TypeFilter }): ReactNode {
  const bouts = useBouts(useMemo(() => mixOf(filter), [filter]));
  return (
    <>
      {bouts.current ? (
        <CanonBout bouts={bouts} />
      ) : (
        <NeedTitles filter={filter} onUndo={bouts.canUndo ? bouts.undo : undefined} />
      )}
      <RankMoves moves={bouts.moves} />
    </>
  );
}
