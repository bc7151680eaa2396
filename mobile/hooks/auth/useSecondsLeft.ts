import { useEffect, useState } from 'react';
import { useServices } from '../../store/hooks';

/** Counts down from mounting. It reads the clock, since timers stop while the user is in their mail app. */
export function useSecondsLeft(seconds: number): number {
  const { now } = useServices();
  const [left, setLeft] = useState(seconds);
  useEffect(() => {
    const end = now() + seconds * 1000;
    const timer = setInterval(() => setLeft(Math.max(0, Math.round((end - now()) / 1000))), 1000);
    return () => clearInterval(timer);
  }, [now, seconds]);
  return left;
}
