import type { Title } from '@reelbout/core';
import { haptics } from '../../services/haptics';
import { useAppDispatch } from '../../store/hooks';
import { setStatus } from '../../store/slices/marks';
import { showToast } from '../../store/slices/toast';
import { useRankOffer } from './useRankOffer';

/** The two ways off the watchlist. */
export function useWatchlistActions(title: Title): { markSeen: () => void; remove: () => void } {
  const dispatch = useAppDispatch();
  const offerRanking = useRankOffer();
  return {
    markSeen() {
      haptics.success();
      dispatch(setStatus([title], 'seen'));
      offerRanking(title);
    },
    remove() {
      haptics.select();
      dispatch(setStatus([title], 'unseen'));
      const action = { label: 'Put back', onPress: () => dispatch(setStatus([title], 'want')) };
      dispatch(showToast({ text: `${title.name} left your watchlist.`, action }));
    },
  };
}
