import { userInfo } from 'node:os';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';

// Like psql, take the system's user when the address names none; pg looks only at $USER.
pg.defaults.user ??= userInfo().username;

export const DEFAULT_TIMEOUT_SECONDS = 30;
/** The app gives up after 10 s, and should hear why before that. */
const MAX_CONNECT_MS = 8_000;

export interface ConnectionSettings {
  DATABASE_URL: string;
  DATABASE_TIMEOUT_SECONDS?: number;
}

const timeoutMsOf = (settings: ConnectionSettings): number =>
  (settings.DATABASE_TIMEOUT_SECONDS ?? DEFAULT_TIMEOUT_SECONDS) * 1_000;

export function connectionOptions(settings: ConnectionSettings, purpose: string): pg.ClientConfig {
  return {
    connectionString: settings.DATABASE_URL,
    application_name: `reelbout ${purpose}`,
    connectionTimeoutMillis: Math.min(MAX_CONNECT_MS, timeoutMsOf(settings)),
    keepAlive: true,
    keepAliveInitialDelayMillis: timeoutMsOf(settings),
  };
}

/**
 * Closes a connection that leaves a query unanswered. pg's `query_timeout` would only give up on
 * the query, and lend the connection out again with its transaction still open.
 */
function clientWithDeadline(timeoutMs: number): typeof pg.Client {
  return class extends pg.Client {
    constructor(config?: string | pg.ClientConfig) {
      super(config);
      let deadline: NodeJS.Timeout | undefined;
      const lift = (): void => clearTimeout(deadline);
      const send = this.query.bind(this);
      this.query = ((...query: Parameters<typeof send>) => {
        lift();
        deadline = setTimeout(() => void this.end(), timeoutMs).unref();
        return send(...query);
      }) as typeof send;
      this.on('drain', lift).on('end', lift);
    }
  };
}

/** Drizzle never gives back a connection on which `begin` failed, so each would shrink the pool for good. */
function reclaimLostConnections(pool: pg.Pool): void {
  const lent = new WeakSet<pg.PoolClient>();
  pool.on('acquire', (client) => lent.add(client)).on('release', (_error, client) => lent.delete(client));
  pool.on('connect', (client) =>
    client.once('end', async () => {
      await nextTurn();
      if (!lent.has(client)) return;
      client.release(true);
      // Its borrower may only be busy elsewhere, and a second release throws.
      client.release = () => {};
    }),
  );
}

export function createPool(
  settings: ConnectionSettings,
  purpose: string,
  max: number,
  logger: Logger,
): pg.Pool {
  const timeoutMs = timeoutMsOf(settings);
  const pool = new pg.Pool({
    ...connectionOptions(settings, purpose),
    max,
    Client: clientWithDeadline(timeoutMs),
    // The timeouts free the locks of a server that has vanished. No query here runs long enough to repay JIT.
    onConnect: (client) =>
      client.query(`set statement_timeout = ${timeoutMs};
        set idle_in_transaction_session_timeout = ${timeoutMs}; set jit = off`),
  });
  // An error event that nobody hears ends the process. The pool only repeats its clients'.
  pool.on('error', () => {});
  pool.on('connect', (client) =>
    client.on('error', (err) => logger.warn({ err }, 'database connection lost')),
  );
  reclaimLostConnections(pool);
  return pool;
}

/** Work whose caller has hung up goes on from query to query, so this waits for a turn with none. */
export async function endWhenIdle(pool: pg.Pool): Promise<void> {
  await nextTurn();
  while (pool.idleCount < pool.totalCount) await sleep(10);
  await pool.end();
}
