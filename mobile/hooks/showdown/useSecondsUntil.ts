import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../../store/hooks';
import { useIsInView } from '../useIsInView';

const TICK_MS = 250;

/** Renders again only when `describe` gives something new, and never while the screen is hidden. */
export function useSecondsUntil<Shown extends string | boolean>(
  end: number,
  describe: (seconds: number) => Shown,
): Shown {
  const { now } = useServices();
  const inView = useIsInView();
  const watchClock = useCallback(
    (onTick: () => void) => {
      const timer = inView ? setInterval(onTick, TICK_MS) : undefined;
      return () => clearInterval(timer);
    },
    [inView],
  );
  return useSyncExternalStore(watchClock, () => describe(Math.max(0, Math.ceil((end - now()) / 1000))));
}
