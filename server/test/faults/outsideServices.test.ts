import { accountEndpoints, syncEndpoints, titleEndpoints } from '@reelbout/core';
import { afterAll, expect, test } from 'vitest';
import { prepareDeployment } from '../../../dev/deployment';
import { startTmdbStandIn } from '../../../dev/tmdb';
import { addMember } from '../support';
import { errorsLoggedBy, eventually, newVote, on } from './support';

// These tests mostly wait for timeouts, so they run side by side, each with a server of its own.
const { stack, start, stop } = await prepareDeployment({ environment: { DATABASE_POOL_SIZE: '4' } });
afterAll(stop);

const times = (length, make) => Array.from({ length }, (_, at) => make(at));
const outcomesOf = (replies) => [
  ...new Set(replies.map(({ status, body }) => `${status} ${body.error?.code}`)),
];

async function expectVotingToWork(server) {
  const { results } = await on(server, await addMember(stack)).call(syncEndpoints.push, {
    votes: [newVote()],
  });
  expect(results).toMatchObject([{ outcome: 'applied' }]);
}

test.concurrent('stalled mail fails only the sign-ins, however many wait', async () => {
  const server = await start();
  const askForCode = (at) =>
    server.guest.attempt(accountEndpoints.requestCode, { email: `${at}@reelbout.test` });
  stack.mail.behaviour = 'stall';
  const asking = Promise.all(times(12, askForCode));
  const codesWaiting = async () =>
    (await stack.server.context.pool.query('select from sign_in_codes')).rowCount;
  await eventually(async () => expect(await codesWaiting()).toBe(12));
  await expectVotingToWork(server);
  expect(await codesWaiting()).toBe(12);
  expect(outcomesOf(await asking)).toEqual(['503 mail_failed']);

  stack.mail.behaviour = 'accept';
  const { requestId } = (await askForCode(0)).body;
  await server.guest.call(accountEndpoints.verifyCode, {
    requestId,
    code: stack.mail.codeFor('0@reelbout.test'),
  });
  expect(await server.stop()).toBe(0);
});

test.concurrent(
  'TMDB hanging, refusing or sending garbage fails only uncached titles',
  async ({ onTestFinished }) => {
    const tmdb = await startTmdbStandIn();
    onTestFinished(tmdb.stop);
    const server = await start({ TMDB_BASE_URL: tmdb.apiUrl });
    const cached = await server.guest.call(titleEndpoints.details, { id: 'movie:603' });

    for (const fault of ['hang', 'garbage', 'rate-limited']) {
      tmdb.behave(fault);
      const searching = Promise.all(
        times(8, (at) => server.guest.attempt(titleEndpoints.search, { q: `${fault} ${at}` })),
      );
      await expectVotingToWork(server);
      expect(await server.guest.call(titleEndpoints.details, { id: cached.id })).toEqual(cached);
      expect(outcomesOf(await searching), fault).toEqual(['503 titles_unavailable']);
      tmdb.behave('normal');
      await eventually(() => server.guest.call(titleEndpoints.search, { q: `${fault} 0` }));
    }
    expect(await server.stop()).toBe(0);
    expect(errorsLoggedBy(server)).toEqual([]);
  },
);

test.concurrent('one client that fills the queue for TMDB keeps nobody else out', async () => {
  const server = await start({ TMDB_CALLS_PER_SECOND: '4', TRUST_PROXY: '1' });
  const from = (address, path, body) =>
    fetch(`${server.url}/api${path}`, {
      method: body ? 'POST' : 'GET',
      headers: { 'X-Forwarded-For': address, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    }).then((response) => response.json());

  const flood = times(130, (at) => from(`2001:db8::${at}`, `/titles/search?q=flood+${at}`).catch(() => ({})));
  await Promise.any(flood.map(async (answer) => expect(await answer).toHaveProperty('error')));
  const [search, lookup] = await Promise.all([
    from('192.0.2.1', '/titles/search?q=matrix'),
    from('192.0.2.2', '/titles/lookup', { ids: ['tv:1396'] }),
  ]);
  expect(search.titles).toContainEqual(expect.objectContaining({ id: 'movie:603' }));
  expect(lookup).toMatchObject({ titles: [{ id: 'tv:1396' }], missing: [] });
  await server.stop('SIGKILL');
});
