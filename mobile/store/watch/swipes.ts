import { cardSwiped, swipeUndone, type DeckAnswer, type DeckCard } from '../slices/deck';
import { selectStatus, setStatus } from '../slices/marks';
import type { AppThunk, RootState } from '../types';

export interface AnsweredCard {
  card: DeckCard;
  answer: DeckAnswer;
}

/** Top card first. Those that were marked elsewhere in the meantime are passed over. */
export function selectCardsLeft(state: RootState): DeckCard[] {
  const { cards = [], swipes = [] } = state.deck.day ?? {};
  const swiped = new Set(swipes.map(({ titleId }) => titleId));
  return cards.filter(({ title }) => !swiped.has(title.id) && selectStatus(state, title.id) === 'unseen');
}

/** The last swipe that still stands. Undoing one that was overruled elsewhere would lose the newer mark. */
export function selectUndoable(state: RootState): AnsweredCard | undefined {
  const { cards = [], swipes = [] } = state.deck.day ?? {};
  const last = swipes.filter(({ titleId, answer }) => selectStatus(state, titleId) === answer).at(-1);
  const card = cards.find(({ title }) => title.id === last?.titleId);
  return last && card && { card, answer: last.answer };
}

export function swipeCard(titleId: string, answer: DeckAnswer): AppThunk {
  return (dispatch, getState) => {
    const card = selectCardsLeft(getState()).find(({ title }) => title.id === titleId);
    if (!card) return;
    dispatch(cardSwiped({ titleId, answer }));
    dispatch(setStatus([card.title], answer));
  };
}

export function undoSwipe(): AppThunk {
  return (dispatch, getState) => {
    const title = selectUndoable(getState())?.card.title;
    if (!title) return;
    // Only an unmarked card can be swiped, so this is the status that it had.
    dispatch(setStatus([title], 'unseen'));
    dispatch(swipeUndone(title.id));
  };
}
