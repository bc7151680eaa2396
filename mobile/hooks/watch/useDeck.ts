import { shallowEqual } from 'react-redux';
import { haptics } from '../../services/haptics';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { DeckAnswer, DeckCard, DeckDay } from '../../store/slices/deck';
import { hideToast } from '../../store/slices/toast';
import { dealDeck, selectCanDeal } from '../../store/watch/dealDeck';
import {
  selectCardsLeft,
  selectUndoable,
  swipeCard,
  undoSwipe,
  type AnsweredCard,
} from '../../store/watch/swipes';
import { useArrowKeys } from '../ranking/useArrowKeys';
import type { Read } from '../useRead';
import { useFetchInView } from './useFetchInView';
import { useRankOffer } from './useRankOffer';

export interface Deck {
  /** Has no data while a new deck is on its way. */
  read: Read<DeckDay>;
  cardsLeft: DeckCard[];
  undoable: AnsweredCard | undefined;
  answer: (card: DeckCard, answer: DeckAnswer) => void;
  undo: () => void;
}

export function useDeck(): Deck {
  const dispatch = useAppDispatch();
  const offerRanking = useRankOffer();
  const { day, dealing = false, failure, held } = useAppSelector((state) => state.deck);
  const retry = useFetchInView(dealDeck, useAppSelector(selectCanDeal));
  const left = useAppSelector(selectCardsLeft, shallowEqual);
  const last = useAppSelector(selectUndoable, shallowEqual);
  // The old cards go first, so that a tap meant for one never lands on a new one.
  const replacing = dealing && !held && !failure;
  const [cardsLeft, undoable] = replacing ? [[], undefined] : [left, last];

  const answer: Deck['answer'] = ({ title }, chosen) => {
    haptics.tap();
    dispatch(swipeCard(title.id, chosen));
    if (chosen === 'seen') offerRanking(title);
  };
  const undo = (): void => {
    if (!undoable) return;
    haptics.select();
    dispatch(undoSwipe());
    if (undoable.answer === 'seen') dispatch(hideToast());
  };

  const top = cardsLeft.at(0);
  useArrowKeys({
    ArrowLeft: () => top && answer(top, 'dismissed'),
    ArrowRight: () => top && answer(top, 'want'),
    ArrowUp: () => top && answer(top, 'seen'),
    ArrowDown: undo,
  });

  const read = { data: replacing ? undefined : day, failure, fetching: dealing, retry };
  return { read, cardsLeft, undoable, answer, undo };
}
