import { randomBytes } from 'node:crypto';
import { unreachableDatabase } from '@reelbout/server/platform/database';
import pg from 'pg';

const LOCAL_POSTGRES = 'postgres://127.0.0.1:5432/reelbout';

/** The address of a database beside the one in DATABASE_URL, so that real data is never touched. */
export function siblingDatabaseUrl(suffix: string): string {
  const url = new URL(process.env.DATABASE_URL || LOCAL_POSTGRES);
  url.pathname = `/${url.pathname.slice(1) || 'reelbout'}_${suffix}`;
  return url.href;
}

export function generateTestDatabaseUrl(): string {
  return siblingDatabaseUrl(`test_${randomBytes(6).toString('hex')}`);
}

async function administer(
  databaseUrl: string,
  work: (client: pg.Client, name: string) => Promise<unknown>,
): Promise<void> {
  const url = new URL(databaseUrl);
  const name = decodeURIComponent(url.pathname.slice(1));
  url.pathname = '/postgres';
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error) => Promise.reject(unreachableDatabase(databaseUrl, error)));
  await work(client, name).finally(() => client.end());
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return administer(databaseUrl, async (client, name) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount) return;
    await client
      .query(`create database ${pg.escapeIdentifier(name)}`)
      .catch((error) => Promise.reject(unreachableDatabase(databaseUrl, error)));
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return administer(databaseUrl, (client, name) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  );
}
