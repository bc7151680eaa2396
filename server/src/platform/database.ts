import { userInfo } from 'node:os';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { runMigrations as migrateJobs } from 'graphile-worker';
import pg from 'pg';
import type { Logger } from 'pino';
import { MIGRATIONS_FOLDER } from '../paths';
import { StartupError } from './errors';
import { workerLogger } from './jobs';

/** The pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

// Like psql, take the system's user when the address names none; pg looks only at $USER.
pg.defaults.user ??= userInfo().username;

const MIGRATION_LOCK = 0x7265656c;

export function unreachableDatabase(url: string, error: unknown): StartupError {
  const { message, code } = error as NodeJS.ErrnoException;
  const place = url.replace(/^.*?\/\/(.*@)?|\?.*$/g, '');
  return new StartupError(
    `Cannot use PostgreSQL at ${place} (${message || code}): start it, or set DATABASE_URL.`,
  );
}

export async function openDatabase(
  { DATABASE_URL, DATABASE_POOL_SIZE }: { DATABASE_URL: string; DATABASE_POOL_SIZE: number },
  logger: Logger,
): Promise<{ db: Database; pool: pg.Pool }> {
  const pool = new pg.Pool({
    connectionString: DATABASE_URL,
    max: DATABASE_POOL_SIZE,
    connectionTimeoutMillis: 8_000,
  });
  // An error event that nobody hears ends the process; the pool replaces a lost connection by itself.
  const noteLostConnection = (err: Error): void => logger.warn({ err }, 'database connection lost');
  pool.on('error', noteLostConnection).on('connect', (client) => client.on('error', noteLostConnection));

  const client = await pool
    .connect()
    .catch((error) => Promise.reject(unreachableDatabase(DATABASE_URL, error)));
  try {
    // Servers that start together take turns. Closing the connection frees the lock.
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
    await migrateJobs({ pgPool: pool, logger: workerLogger(logger) });
  } finally {
    client.release(true);
  }
  return { db: drizzle(pool, { casing: 'snake_case' }), pool };
}
