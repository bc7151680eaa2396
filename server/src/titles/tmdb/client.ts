import PQueue from 'p-queue';
import type * as z from 'zod';
import type { CatalogContext } from '../context';
import { TitlesUnavailable } from '../errors';

const CALL_TIMEOUT_MS = 4_000;
const DEFAULT_PAUSE_SECONDS = 1;
const MAX_PAUSE_SECONDS = 60;
/** Calls sit out a pause this short, and are refused during a longer one. */
const BEARABLE_PAUSE_MS = 2_000;

/** `backlogSeconds` bounds each lane by the time that its waiting calls would take. */
const LANES = {
  /** A person waits for this very call. */
  urgent: { priority: 2, backlogSeconds: 4 },
  /** One of many, as for a watchlist or an import. */
  bulk: { priority: 1, backlogSeconds: 20 },
  /** Renews a copy that is still good enough to serve. */
  idle: { priority: 0, backlogSeconds: 20 },
};
export type Lane = keyof typeof LANES;

/** One call, and the schema that turns its answer into our own shape. */
export interface TmdbRequest<Value> {
  address: string;
  answer: z.ZodType<Value>;
}

export interface TmdbClient {
  /** Null when TMDB has no such thing. Every other failure is a TitlesUnavailable. */
  get<Value>(request: TmdbRequest<Value>, lane: Lane): Promise<Value | null>;
  /** Moves a call that waits in a slower lane to the front. */
  hurry(request: TmdbRequest<unknown>): void;
  /** Drops the calls that are still waiting. */
  stop(): void;
}

class RateLimited extends TitlesUnavailable {}

export function createTmdbClient({
  settings,
  logger,
}: Pick<CatalogContext, 'settings' | 'logger'>): TmdbClient {
  const queue = new PQueue({ intervalCap: settings.TMDB_CALLS_PER_SECOND, interval: 1_000, strict: true });
  const waitingBehind = new Set<string>();
  let pausedUntil = 0;
  let pauseTimer: NodeJS.Timeout | undefined;

  function pause(retryAfter: string | null): void {
    const seconds = Math.min(Math.max(Number(retryAfter) || 0, DEFAULT_PAUSE_SECONDS), MAX_PAUSE_SECONDS);
    pausedUntil = Math.max(pausedUntil, performance.now() + seconds * 1_000);
    queue.pause();
    clearTimeout(pauseTimer);
    pauseTimer = setTimeout(() => queue.start(), pausedUntil - performance.now()).unref();
  }

  async function send<Value>({ address, answer }: TmdbRequest<Value>): Promise<Value | null> {
    waitingBehind.delete(address);
    const response = await fetch(settings.TMDB_BASE_URL + address, {
      headers: { Authorization: `Bearer ${settings.TMDB_TOKEN}`, Accept: 'application/json' },
      signal: AbortSignal.timeout(CALL_TIMEOUT_MS),
    });
    const body = await response.text();
    if (response.ok) return answer.parse(JSON.parse(body));
    // A proxy's own 404 page says nothing about a title.
    if (response.status === 404 && response.headers.get('Content-Type')?.includes('json')) return null;
    if (response.status === 401) throw new Error('TMDB refused TMDB_TOKEN: use the API Read Access Token');
    if (response.status !== 429) throw new Error(`TMDB answered ${response.status}`);
    logger.warn('TMDB asks for fewer calls: lower TMDB_CALLS_PER_SECOND if this goes on');
    pause(response.headers.get('Retry-After'));
    throw new RateLimited();
  }

  async function enqueue<Value>(request: TmdbRequest<Value>, lane: Lane): Promise<Value | null> {
    const { priority, backlogSeconds } = LANES[lane];
    const isFull = queue.sizeBy({ priority }) >= backlogSeconds * settings.TMDB_CALLS_PER_SECOND;
    if (isFull || pausedUntil - performance.now() > BEARABLE_PAUSE_MS) throw new TitlesUnavailable();
    if (lane !== 'urgent') waitingBehind.add(request.address);
    try {
      return await queue.add(() => send(request), { priority, id: request.address });
    } catch (err) {
      if (err instanceof RateLimited) throw err;
      logger.warn({ err }, 'TMDB call failed');
      throw new TitlesUnavailable();
    }
  }

  return {
    get: (request, lane) =>
      enqueue(request, lane).catch((error) =>
        error instanceof RateLimited ? enqueue(request, lane) : Promise.reject(error),
      ),
    hurry({ address }) {
      if (waitingBehind.delete(address)) queue.setPriority(address, LANES.urgent.priority);
    },
    stop() {
      clearTimeout(pauseTimer);
      waitingBehind.clear();
      queue.clear();
    },
  };
}
