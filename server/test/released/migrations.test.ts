import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { accountEndpoints, syncEndpoints } from '@reelbout/core';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createClient } from '../../../dev/client';
import { createDatabaseIfMissing, dropDatabase, generateTestDatabaseUrl } from '../../../dev/database';
import { startStack } from '../../../dev/stack';
import { MIGRATIONS_FOLDER } from '../../src/paths';

async function applyInitialMigration(client) {
  const migrationsDirectory = await mkdtemp(path.join(tmpdir(), 'reelbout-migrations-'));
  onTestFinished(() => rm(migrationsDirectory, { recursive: true }));
  await cp(MIGRATIONS_FOLDER, migrationsDirectory, { recursive: true });

  const journalPath = path.join(migrationsDirectory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(journalPath, JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }));
  await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
}

async function createReleasedDatabase() {
  const databaseUrl = generateTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));

  const client = new pg.Client(databaseUrl);
  await client.connect();
  await applyInitialMigration(client);
  await client.query(await readFile(new URL('0000_initial.sql', import.meta.url), 'utf8'));
  await client.end();
  return databaseUrl;
}

/** Starts the current server on the old database, and returns a client that uses the stored session. */
async function connectAfterUpgrade() {
  const stack = await startStack({ environment: { DATABASE_URL: await createReleasedDatabase() } });
  onTestFinished(stack.stop);
  return createClient(stack.url, 'released-token');
}

describe('a database upgraded from migration 0000_initial', () => {
  it('keeps its accounts and sessions', async () => {
    const client = await connectAfterUpgrade();

    expect(await client.call(accountEndpoints.me, {})).toMatchObject({ handle: 'ada', displayName: 'Ada' });
  });

  it('keeps its votes and statuses', async () => {
    const client = await connectAfterUpgrade();

    expect(await client.call(syncEndpoints.pull, {})).toMatchObject({
      votes: [{ leftId: 'movie:603', rightId: 'movie:949', result: 'left' }],
      statuses: [{ status: 'seen', title: { name: 'The Matrix' } }],
      cursor: 2,
    });
  });

  it('records account deletions', async () => {
    const client = await connectAfterUpgrade();

    await client.call(accountEndpoints.deleteMe, {});

    expect(await client.attempt(accountEndpoints.me, {})).toMatchObject({
      status: 401,
      body: { error: { code: 'account_deleted' } },
    });
  });
});
