import { useRef, useState } from 'react';

/** Runs one task at a time: a tap while one is under way does nothing. */
export function useBusy(): [busy: boolean, run: (task: () => Promise<unknown>) => void] {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const mark = (value: boolean): void => {
    running.current = value;
    setBusy(value);
  };
  const run = (task: () => Promise<unknown>): void => {
    if (running.current) return;
    mark(true);
    void task().finally(() => mark(false));
  };
  return [busy, run];
}
