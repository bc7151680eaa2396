import type { Title } from '@reelbout/core';
import type { ReactNode } from 'react';
import type { Bouts } from '../../hooks/ranking/useBouts';
import { useAppDispatch } from '../../store/hooks';
import { takeOutOfCanon } from '../../store/takeOutOfCanon';
import { Bout } from './Bout';

/** The current pair from the user's own canon. */
export function CanonBout({ bouts }: { bouts: Bouts }): ReactNode {
  const dispatch = useAppDispatch();
  const markUnseen = (title: Title): void => dispatch(takeOutOfCanon(title, 'unseen'));
  return bouts.current && <Bout bouts={bouts} current={bouts.current} onUnseen={markUnseen} />;
}
