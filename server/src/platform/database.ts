import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { runMigrations as migrateJobs } from 'graphile-worker';
import pg from 'pg';
import type { Logger } from 'pino';
import { MIGRATIONS_FOLDER } from '../paths';
import { connectionOptions, createPool, type ConnectionSettings } from './connections';
import { StartupError } from './errors';
import { workerLogger } from './jobs';

/** The pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const MIGRATION_LOCK = 0x7265656c;

export function unreachableDatabase(url: string, error: unknown): StartupError {
  const { message, code } = error as NodeJS.ErrnoException;
  const place = url.replace(/^.*?\/\/(.*@)?|\?.*$/g, '');
  return new StartupError(
    `Cannot use PostgreSQL at ${place} (${message || code}): start it, or set DATABASE_URL.`,
  );
}

/** On connections of its own, since a migration may take any time. */
async function migrateAll(settings: ConnectionSettings, logger: Logger): Promise<void> {
  // A lost connection also fails the query that was on it.
  const ignore = (): void => {};
  const pool = new pg.Pool(connectionOptions(settings, 'migrations'));
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const client = await pool
    .connect()
    .catch((error) => Promise.reject(unreachableDatabase(settings.DATABASE_URL, error)));
  try {
    // Servers that start together take turns. Closing the connection frees the lock.
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
    await migrateJobs({ pgPool: pool, logger: workerLogger(logger) });
  } finally {
    client.release();
    await pool.end();
  }
}

export async function openDatabase(
  settings: ConnectionSettings & { DATABASE_POOL_SIZE: number },
  logger: Logger,
): Promise<{ db: Database; pool: pg.Pool }> {
  await migrateAll(settings, logger);
  const pool = createPool(settings, 'queries', settings.DATABASE_POOL_SIZE, logger);
  return { db: drizzle(pool, { casing: 'snake_case' }), pool };
}
