import { expect, onTestFinished, test } from 'vitest';
import * as z from 'zod';
import { createLogger } from '../../src/platform/logger';
import { createTmdbClient } from '../../src/titles/tmdb/client';
import { scriptedServer, UNAVAILABLE } from './support';

const tmdb = await scriptedServer();
const request = (address) => ({ address, answer: z.string() });

function newClient(callsPerSecond, logger = createLogger('silent')) {
  const settings = {
    TMDB_BASE_URL: tmdb.url,
    TMDB_TOKEN: 'our-token',
    TMDB_CALLS_PER_SECOND: callsPerSecond,
  };
  const client = createTmdbClient({ settings, logger });
  onTestFinished(client.stop);
  tmdb.answer('fine');
  return client.callerFor(() => 'someone');
}

test('calls past the rate wait their turn, and a person’s go first', async () => {
  const client = newClient(1);
  const calls = ['/a', '/b', '/c'].map((address) => client.get(request(address), 'bulk'));
  calls.push(client.get(request('/search'), 'urgent'));
  client.hurry(request('/c'));
  await Promise.all(calls);
  expect(tmdb.requests.map(({ url }) => url)).toEqual(['/a', '/search', '/c', '/b']);
});

test('a full lane refuses at once, and leaves room for people', async () => {
  const client = newClient(1);
  for (let index = 0; index <= 20; index++) void client.get(request(`/${index}`), 'bulk');
  await expect(client.get(request('/extra'), 'bulk')).rejects.toMatchObject(UNAVAILABLE);
  expect(tmdb.requests).toEqual([]);
  expect(await client.get(request('/search'), 'urgent')).toBe('fine');
});

test('a 429 is tried once more after a pause', async () => {
  const client = newClient(30);
  tmdb.handle = (_request, response) => {
    response.writeHead(429).end();
    tmdb.answer('fine');
  };
  expect(await client.get(request('/a'), 'urgent')).toBe('fine');
  expect(tmdb.requests).toHaveLength(2);
});

test('nothing is sent during a long Retry-After', async () => {
  const client = newClient(30);
  tmdb.answer({}, 429, { 'Retry-After': '60' });
  await expect(client.get(request('/a'), 'urgent')).rejects.toMatchObject(UNAVAILABLE);
  await expect(client.get(request('/b'), 'urgent')).rejects.toMatchObject(UNAVAILABLE);
  expect(tmdb.requests).toHaveLength(1);
});

test('the log names a refused token’s setting, but neither the token nor the search', async () => {
  let log = '';
  const client = newClient(30, createLogger('warn', { write: (line) => (log += line) }));
  tmdb.answer({}, 401);
  await expect(client.get(request('/search?query=private'), 'urgent')).rejects.toMatchObject(UNAVAILABLE);
  expect(tmdb.requests[0].headers.authorization).toBe('Bearer our-token');
  expect(log).toContain('TMDB_TOKEN');
  expect(log).not.toMatch(/our-token|query=private/);
});
