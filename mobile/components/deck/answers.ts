import type { ColorName } from '../../constants/theme';
import type { DeckAnswer } from '../../store/slices/deck';
import type { IconName } from '../ui';

/** In the order of their buttons, which is that of their directions. */
export const ANSWERS: { answer: DeckAnswer; label: string; icon: IconName; color: ColorName }[] = [
  { answer: 'dismissed', label: 'Not for me', icon: 'close', color: 'accentText' },
  { answer: 'seen', label: 'Seen', icon: 'eye', color: 'text' },
  { answer: 'want', label: 'Want', icon: 'bookmark', color: 'green' },
];

/** How far a card must go, in points, to be answered. */
export const SWIPE_DISTANCE = 90;

/** The answer that a card is heading for, and how far it has gone that way. */
export function headingOf(x: number, y: number): { answer: DeckAnswer; distance: number } {
  'worklet';
  if (Math.abs(y) > Math.abs(x)) return { answer: 'seen', distance: -y };
  return { answer: x > 0 ? 'want' : 'dismissed', distance: Math.abs(x) };
}
