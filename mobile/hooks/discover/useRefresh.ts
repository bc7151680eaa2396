import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../../store/hooks';
import { useIsInView } from '../useIsInView';
import type { Read } from '../useRead';

const FRESH_MS = 15 * 60 * 1000;

/** Reads again when the user asks, and quietly when they come back to an old or failed read. */
export function useRefresh({ fetching, failure, retry }: Read<unknown>): {
  refreshing: boolean;
  refresh: () => void;
} {
  const { now } = useServices();
  const inView = useIsInView();
  const [asked, setAsked] = useState(false);
  const [wasFetching, setWasFetching] = useState(fetching);
  if (fetching !== wasFetching) {
    setWasFetching(fetching);
    if (!fetching) setAsked(false);
  }

  const readAt = useRef(0);
  useEffect(() => {
    readAt.current = now();
  }, [fetching, now]);

  const onReturn = useEffectEvent(() => (failure || now() - readAt.current > FRESH_MS) && retry());
  useEffect(() => {
    if (inView) onReturn();
  }, [inView]);

  const refresh = (): void => {
    setAsked(true);
    retry();
  };
  return { refreshing: asked, refresh };
}
