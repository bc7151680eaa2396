import {
  useAnimatedScrollHandler,
  useSharedValue,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT } from '../constants/theme';

interface SlidingHeader {
  /** How far the header has slid away, from 0 to HEADER_HEIGHT. */
  hidden: SharedValue<number>;
  onScroll: ScrollHandlerProcessed;
  /** The room that content leaves for the header. */
  inset: number;
}

/** Slides a tab's header away on scrolling down, and back on scrolling up. */
export function useSlidingHeader(): SlidingHeader {
  const hidden = useSharedValue(0);
  const lastOffset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const offset = Math.max(0, contentOffset.y);
    hidden.set(Math.min(HEADER_HEIGHT, Math.max(0, hidden.get() + offset - lastOffset.get())));
    lastOffset.set(offset);
  });
  return { hidden, onScroll, inset: useSafeAreaInsets().top + HEADER_HEIGHT };
}
