/** Long work that yields wherever it may be paused. */
export type Steps<T> = Generator<void, T>;

export interface SliceOptions {
  /** A clock in milliseconds. */
  now: () => number;
  /** Resolves once other work has had its turn. */
  pause: () => Promise<unknown>;
  sliceMs?: number;
  /** Once it is aborted, the work stops and the promise rejects. */
  signal?: { readonly aborted: boolean; readonly reason?: unknown };
}

export function runToEnd<T>(steps: Steps<T>): T {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Runs `steps` without blocking: it pauses whenever it has worked for `sliceMs`. */
export async function runInSlices<T>(
  steps: Steps<T>,
  { now, pause, sliceMs = 8, signal }: SliceOptions,
): Promise<T> {
  while (!signal?.aborted) {
    const sliceEnd = now() + sliceMs;
    do {
      const step = steps.next();
      if (step.done) return step.value;
    } while (now() < sliceEnd);
    await pause();
  }
  // React Native's AbortSignal carries no reason.
  throw signal.reason ?? new Error('The work was cancelled.');
}
