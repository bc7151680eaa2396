import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useArrowKeys } from '../ranking/useArrowKeys';
import { useWheelTurns } from './useWheelTurns';

/** A page takes over within this share of its place, since YouTube wants most of a player in view. */
const NEARLY_SETTLED = 0.15;

interface Pager {
  index: number;
  furthest: number;
  /** Zero until the list is measured. */
  pageHeight: number;
  turn: (by: number) => void;
  handlers: Pick<ScrollViewProps, 'onLayout' | 'onScroll'>;
}

/** Follows which page of a vertical list is showing, and turns it for buttons and arrow keys. */
export function useReelPager(list: RefObject<ScrollView | null>): Pager {
  const animated = !useReducedMotion();
  const [index, setIndex] = useState(0);
  const [furthest, setFurthest] = useState(0);
  const [pageHeight, setPageHeight] = useState(0);
  if (index > furthest) setFurthest(index);

  const turn = (by: number): void =>
    list.current?.scrollTo({ y: Math.max(0, index + by) * pageHeight, animated });
  useArrowKeys({ ArrowUp: () => turn(-1), ArrowDown: () => turn(1) });
  useWheelTurns(list, turn);

  const keepPlace = useEffectEvent(() => list.current?.scrollTo({ y: index * pageHeight, animated: false }));
  useEffect(() => void keepPlace(), [pageHeight]);

  const handlers: Pager['handlers'] = {
    // In a browser, a hidden tab measures zero.
    onLayout: ({ nativeEvent: { layout } }) => layout.height > 0 && setPageHeight(layout.height),
    onScroll: ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
      const place = Math.max(0, contentOffset.y / pageHeight);
      const nearest = Math.round(place);
      if (layoutMeasurement.height > 0 && Math.abs(place - nearest) < NEARLY_SETTLED) setIndex(nearest);
    },
  };
  return { index, furthest, pageHeight, turn, handlers };
}
