import { useEffect, type RefObject } from 'react';
import { Platform, type ScrollView } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

const GESTURE_GAP_MS = 200;
const LONGEST_GESTURE_MS = 1_000;
/** A trackpad coasts on in steps smaller than this. */
const MIN_STEP = 4;

/** Turns one page for each wheel gesture in a browser, which would snap a short one back. */
export function useWheelTurns(list: RefObject<ScrollView | null>, turn: (by: number) => void): void {
  const turnOnce = useDebouncedCallback(turn, GESTURE_GAP_MS, {
    leading: true,
    trailing: false,
    maxWait: LONGEST_GESTURE_MS,
  });

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element: HTMLElement = list.current?.getScrollableNode();
    const onWheel = (event: WheelEvent): void => {
      if (event.ctrlKey) return;
      event.preventDefault();
      if (Math.abs(event.deltaY) >= MIN_STEP) turnOnce(Math.sign(event.deltaY));
    };
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => element.removeEventListener('wheel', onWheel);
  }, [list, turnOnce]);
}
