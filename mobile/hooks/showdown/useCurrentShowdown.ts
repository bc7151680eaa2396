import { useEffect, useEffectEvent } from 'react';
import { showdownApi, type CurrentShowdown } from '../../services/showdownApi';
import { useServices } from '../../store/hooks';
import { useIsInView } from '../useIsInView';
import { useRead, type Read } from '../useRead';

/** Every viewer's round closes at once, so their reads are spread out. */
const SPREAD_MS = 1_500;

/** Reads again by itself when the round closes or the next week begins. */
export function useCurrentShowdown(): Read<CurrentShowdown> {
  const { now } = useServices();
  const inView = useIsInView();
  const read = useRead(showdownApi.endpoints.currentShowdown, undefined);
  const endsAt = read.data?.endsAt;
  const readAgain = useEffectEvent(read.retry);
  useEffect(() => {
    if (!endsAt || !inView) return;
    const timer = setTimeout(() => readAgain(), endsAt - now() + Math.random() * SPREAD_MS);
    return () => clearTimeout(timer);
  }, [endsAt, inView, now]);
  return read;
}
