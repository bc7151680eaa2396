import type { Title, TitleStatus } from '@reelbout/core';
import { haptics } from '../../services/haptics';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectEntry } from '../../store/slices/canon';
import { selectStatus, setStatus } from '../../store/slices/marks';
import { takeOutOfCanon } from '../../store/takeOutOfCanon';

/** A title's status, and a switch for it: choosing the status that it has clears it. */
export function useTitleStatus(title: Title): { status: TitleStatus; toggle: (chosen: TitleStatus) => void } {
  const { dispatch, getState } = useAppStore();
  const status = useAppSelector((state) => selectStatus(state, title.id));

  const toggle = (chosen: TitleStatus): void => {
    haptics.select();
    const next = chosen === status ? 'unseen' : chosen;
    dispatch(
      selectEntry(getState(), title.id)?.votes ? takeOutOfCanon(title, next) : setStatus([title], next),
    );
  };
  return { status, toggle };
}
