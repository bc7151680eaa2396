import PQueue from 'p-queue';
import type * as z from 'zod';
import type { CatalogContext } from '../context';
import { TitlesUnavailable } from '../errors';
import { createBacklog, type Lane } from './backlog';

const CALL_TIMEOUT_MS = 4_000;
const DEFAULT_PAUSE_SECONDS = 1;
const MAX_PAUSE_SECONDS = 60;
/** Calls sit out a pause this short, and are refused during a longer one. */
const BEARABLE_PAUSE_MS = 2_000;

/** One call, and the schema that turns its answer into our own shape. */
export interface TmdbRequest<Value> {
  address: string;
  answer: z.ZodType<Value>;
}

/** Makes calls on one client's account. */
export interface TmdbCaller {
  /** Null when TMDB has no such thing. Every other failure is a TitlesUnavailable. */
  get<Value>(request: TmdbRequest<Value>, lane: Lane): Promise<Value | null>;
  /** Moves a call that waits in a slower lane to the front. */
  hurry(request: TmdbRequest<unknown>): void;
}

export interface TmdbClient {
  callerFor(client: () => string): TmdbCaller;
  /** Drops the calls that are waiting, and fails those under way. */
  stop(): void;
}

interface WaitingCall {
  address: string;
  start(): void;
}

class RateLimited extends TitlesUnavailable {}

export function createTmdbClient({
  settings,
  logger,
}: Pick<CatalogContext, 'settings' | 'logger'>): TmdbClient {
  const pace = new PQueue({ intervalCap: settings.TMDB_CALLS_PER_SECOND, interval: 1_000, strict: true });
  const backlog = createBacklog<WaitingCall>(settings.TMDB_CALLS_PER_SECOND);
  const waiting = new Map<string, WaitingCall>();
  let stopped = false;
  let pausedUntil = 0;
  let pauseTimer: NodeJS.Timeout | undefined;

  function pause(retryAfter: string | null): void {
    const seconds = Math.min(Math.max(Number(retryAfter) || 0, DEFAULT_PAUSE_SECONDS), MAX_PAUSE_SECONDS);
    pausedUntil = Math.max(pausedUntil, performance.now() + seconds * 1_000);
    pace.pause();
    clearTimeout(pauseTimer);
    pauseTimer = setTimeout(() => pace.start(), pausedUntil - performance.now()).unref();
  }

  async function send<Value>({ address, answer }: TmdbRequest<Value>): Promise<Value | null> {
    const response = await fetch(settings.TMDB_BASE_URL + address, {
      headers: { Authorization: `Bearer ${settings.TMDB_TOKEN}`, Accept: 'application/json' },
      signal: AbortSignal.timeout(CALL_TIMEOUT_MS),
    });
    const body = await response.text();
    if (stopped) throw new TitlesUnavailable();
    if (response.ok) return answer.parse(JSON.parse(body));
    // A proxy's own 404 page says nothing about a title.
    if (response.status === 404 && response.headers.get('Content-Type')?.includes('json')) return null;
    if (response.status === 401) throw new Error('TMDB refused TMDB_TOKEN: use the API Read Access Token');
    if (response.status !== 429) throw new Error(`TMDB answered ${response.status}`);
    logger.warn('TMDB asks for fewer calls: lower TMDB_CALLS_PER_SECOND if this goes on');
    pause(response.headers.get('Retry-After'));
    throw new RateLimited();
  }

  // Which call gets a slot is settled only when the slot comes.
  function startNext(): void {
    const { address, start } = backlog.next()!;
    waiting.delete(address);
    start();
  }

  function awaitTurn(address: string, client: string, lane: Lane): Promise<void> {
    return new Promise((start, refuse) => {
      const call = { address, start };
      const isOpen = !stopped && pausedUntil - performance.now() <= BEARABLE_PAUSE_MS;
      if (!isOpen || !backlog.add(call, client, lane)) return refuse(new TitlesUnavailable());
      waiting.set(address, call);
      void pace.add(startNext);
    });
  }

  async function attempt<Value>(
    request: TmdbRequest<Value>,
    client: string,
    lane: Lane,
  ): Promise<Value | null> {
    await awaitTurn(request.address, client, lane);
    try {
      return await send(request);
    } catch (err) {
      if (err instanceof TitlesUnavailable) throw err;
      logger.warn({ err }, 'TMDB call failed');
      throw new TitlesUnavailable();
    }
  }

  return {
    callerFor: (client) => ({
      get: (request, lane) =>
        attempt(request, client(), lane).catch((error) =>
          error instanceof RateLimited ? attempt(request, client(), lane) : Promise.reject(error),
        ),
      hurry({ address }) {
        const call = waiting.get(address);
        if (call) backlog.hurry(call, client());
      },
    }),
    stop() {
      stopped = true;
      clearTimeout(pauseTimer);
      pace.clear();
    },
  };
}
