const SHORTEST_MS = 1_000;
const LONGEST_MS = 60_000;

/** Doubles from a second to a minute, with jitter, so that devices don't all return to a server at once. */
export function retryDelay(earlierFailures: number): number {
  const least = Math.min(SHORTEST_MS * 2 ** earlierFailures, LONGEST_MS / 1.5);
  return least * (1 + Math.random() / 2);
}
