import { TitlesUnavailable } from './errors';

/** How long a caller waits for TMDB. The app gives up after 10 seconds. */
export const MAX_WAIT_MS = 7_000;
/** With an expired copy to fall back on, a slow answer is worth less. */
export const MAX_WAIT_WITH_COPY_MS = 2_500;

/** Stops waiting after `ms`. The work goes on, so the next caller finds its result cached. */
export function within<Value>(ms: number, work: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TitlesUnavailable()), ms);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Callers that ask for the same key at the same time share one run. */
export function createSingleFlight<Value>(): (key: string, run: () => Promise<Value>) => Promise<Value> {
  const flights = new Map<string, Promise<Value>>();
  return (key, run) => {
    const flight = flights.get(key) ?? run().finally(() => flights.delete(key));
    flights.set(key, flight);
    return flight;
  };
}
