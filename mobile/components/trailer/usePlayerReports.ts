import { useEffect, useEffectEvent, useState } from 'react';
import type { TrailerEvent } from './youtube';

const READY_WITHIN_MS = 15_000;
const ENDED_STATE = 0;
/** These blame the page's referrer, so another video would fare no better. */
const REFERRER_ERRORS = [152, 153];

export const REPORTED_EVENTS = ['onReady', 'onError', 'onStateChange'] as const;
type Report = (name: (typeof REPORTED_EVENTS)[number], data: number) => void;

/** Turns what YouTube's player reports, or its silence, into trailer events. */
export function usePlayerReports(onEvent: (event: TrailerEvent) => void): Report {
  const [heard, setHeard] = useState(false);
  const giveUp = useEffectEvent(() => onEvent('unreachable'));

  // A frame that fails to load raises no error.
  useEffect(() => {
    if (heard) return;
    const timer = setTimeout(() => giveUp(), READY_WITHIN_MS);
    return () => clearTimeout(timer);
  }, [heard]);

  return (name, data) => {
    setHeard(true);
    if (name === 'onError') onEvent(REFERRER_ERRORS.includes(data) ? 'unreachable' : 'refused');
    if (name === 'onStateChange' && data === ENDED_STATE) onEvent('ended');
  };
}
