import type { Title, TitleStatus } from '@reelbout/core';
import { setStatus } from './slices/marks';
import { showToast } from './slices/toast';
import type { AppThunk } from './types';

/** Gives a seen title another status, says so, and offers the way back. */
export function takeOutOfCanon(title: Title, status: TitleStatus): AppThunk {
  return (dispatch) => {
    dispatch(setStatus([title], status));
    const action = { label: 'Put back', onPress: () => dispatch(setStatus([title], 'seen')) };
    dispatch(showToast({ text: `${title.name} left your canon. Its votes are kept.`, action }));
  };
}
