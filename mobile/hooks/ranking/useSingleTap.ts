import { useEffect, useRef, useState } from 'react';

const DOUBLE_TAP_MS = 300;

/** The next pair appears at once, so the second half of a double tap would vote on it unseen. */
export function useSingleTap(): { resting: boolean; once: (action: () => void) => void } {
  const [resting, setResting] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const once = (action: () => void): void => {
    if (timer.current) return;
    timer.current = setTimeout(() => {
      timer.current = undefined;
      setResting(false);
    }, DOUBLE_TAP_MS);
    setResting(true);
    action();
  };
  return { resting, once };
}
