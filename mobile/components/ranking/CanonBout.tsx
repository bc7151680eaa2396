import type { Title } from '@reelbout/core';
import type { ReactNode } from 'react';
import type { Bouts } from '../../hooks/ranking/useBouts';
import { useAppDispatch } from '../../store/hooks';
import { takeOutOfCanon } from '../../store/takeOutOfCanon';
import { Bout } from './Bout';

/** The current pair from the user's own canon. */
export function CanonBout({ bouts: { current, vote, skip, undo, canUndo } }: { bouts: Bouts }): ReactNode {
  const dispatch = useAppDispatch();
  if (!current) return null;
  return (
    <Bout
      left={current.left.title}
      right={current.right.title}
      reason={current.reason}
      onVote={vote}
      onSkip={skip}
      onUndo={canUndo ? undo : undefined}
      onUnseen={(title: Title) => dispatch(takeOutOfCanon(title, 'unseen'))}
    />
  );
}
