import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { headingOf, SWIPE_DISTANCE } from '../../components/deck/answers';
import { MAX_COLUMN_WIDTH } from '../../constants/theme';
import { useAppDispatch } from '../../store/hooks';
import { cardHeld, type DeckAnswer } from '../../store/slices/deck';
import { releaseCard } from '../../store/watch/dealDeck';

/** A flick counts as far as it would carry the card in this time. */
const FLICK_SECONDS = 0.12;
const FLIGHT = { duration: 260 };
const PLACES = {
  unanswered: { x: 0, y: 0 },
  want: { x: MAX_COLUMN_WIDTH, y: 0 },
  dismissed: { x: -MAX_COLUMN_WIDTH, y: 0 },
  seen: { x: 0, y: -700 },
};

interface Options {
  onTop: boolean;
  /** The card flies off when it gets one, and back when it loses it. */
  answer: DeckAnswer | undefined;
  onAnswer: (answer: DeckAnswer) => void;
  onTap: () => void;
}

interface Swipe {
  gesture: PanGesture;
  x: SharedValue<number>;
  y: SharedValue<number>;
  /** From 1 on the stack to 0 once flown. */
  presence: SharedValue<number>;
  onPress: () => void;
}

export function useSwipe({ onTop, answer, onAnswer, onTap }: Options): Swipe {
  const dispatch = useAppDispatch();
  const place = PLACES[answer ?? 'unanswered'];
  const x = useSharedValue(place.x);
  const y = useSharedValue(place.y);
  const presence = useSharedValue(answer ? 0 : 1);
  const dragged = useSharedValue(false);

  useEffect(() => {
    x.set(withTiming(place.x, FLIGHT));
    y.set(withTiming(place.y, FLIGHT));
    presence.set(withTiming(answer ? 0 : 1, FLIGHT));
  }, [x, y, presence, place, answer]);

  // A card that is taken away in mid-drag never hears its gesture end.
  useEffect(() => (onTop ? () => void dispatch(releaseCard()) : undefined), [dispatch, onTop]);
  const hold = (): void => void dispatch(cardHeld(true));
  const release = (): void => void dispatch(releaseCard());

  const gesture = Gesture.Pan()
    .enabled(onTop)
    .onBegin(() => dragged.set(false))
    .onStart(() => {
      dragged.set(true);
      scheduleOnRN(hold);
    })
    .onUpdate(({ translationX, translationY }) => {
      x.set(translationX);
      y.set(translationY);
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }, completed) => {
      const shown = headingOf(translationX, translationY);
      const thrown = headingOf(
        translationX + velocityX * FLICK_SECONDS,
        translationY + velocityY * FLICK_SECONDS,
      );
      if (
        completed &&
        thrown.answer === shown.answer &&
        shown.distance > 0 &&
        thrown.distance >= SWIPE_DISTANCE
      ) {
        scheduleOnRN(onAnswer, shown.answer);
      } else {
        x.set(withSpring(0));
        y.set(withSpring(0));
      }
      scheduleOnRN(release);
    });

  // A browser ends a mouse drag with a click.
  const onPress = (): void => (dragged.get() ? dragged.set(false) : onTap());
  return { gesture, x, y, presence, onPress };
}
