import { retryDelay } from '../../services/backoff';

/** Runs a task, one run at a time, and again with backoff until it succeeds. */
export interface Loop {
  /** Runs after the delay, unless a run is already planned. */
  runIn(delayMs: number): void;
  /** Cuts short any wait. A run under way is followed by another. */
  runNow(): void;
  /** Ends when no run is under way. */
  idle(): Promise<void>;
  cancel(): void;
}

export function createLoop(task: () => Promise<boolean>): Loop {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running: Promise<void> | undefined;
  let wanted = false;
  let failures = 0;

  function cancel(): void {
    clearTimeout(timer);
    [timer, wanted] = [undefined, false];
  }

  async function run(): Promise<void> {
    while (wanted) {
      cancel();
      if (await task()) failures = 0;
      else runIn(retryDelay(failures++));
    }
    running = undefined;
  }

  function runNow(): void {
    wanted = true;
    running ??= Promise.resolve().then(run);
  }

  function runIn(delayMs: number): void {
    timer ??= setTimeout(runNow, delayMs);
  }

  return { runIn, runNow, idle: async () => running, cancel };
}
