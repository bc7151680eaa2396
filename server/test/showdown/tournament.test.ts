import { roundClosesAt, showdownEndpoints as calls, weekStart } from '@reelbout/core';
import { expect, onTestFinished, test } from 'vitest';
import { addShowdown } from '../../../dev/showdown';
import { startStack } from '../../../dev/stack';
import { catalogueTitle, toTitle } from '../../../dev/tmdb';
import { inboxOf, jobsDone } from '../notifications/support';
import { addMember, fixedClock, stackForFile } from '../support';

const seed = (number) => `movie:${number}`;
const catalogueWith = (popularity) =>
  Array.from({ length: 16 }, (_, index) =>
    catalogueTitle({
      id: seed(index + 1),
      name: `Seed ${index + 1}`,
      popularity: popularity[index + 1] ?? 1,
    }),
  );

const clock = fixedClock('2026-12-27T12:00Z');
const stack = await stackForFile({ catalogue: catalogueWith({ 9: 50 }), services: { now: clock.now } });
const current = async (server = stack) => (await server.guest.call(calls.current, {})).showdown;
const winners = (matches) => matches.map(({ winner }) => winner);

async function secondServer(options) {
  const { DATABASE_URL, AUTH_SECRET } = stack.environment;
  const other = await startStack({ environment: { DATABASE_URL, AUTH_SECRET }, services: clock, ...options });
  onTestFinished(other.stop);
  return other;
}

test('a whole tournament runs by the clock, across the turn of the year', async () => {
  const id = '2026-W53';
  const [ann, bob] = [await addMember(stack), await addMember(stack)];
  const vote = async (member, round, match, side) =>
    (await member.attempt(calls.vote, { id, round, match, side })).body.error?.code ?? 'counted';
  // The operator's copy is older than TMDB's at the opening.
  await addShowdown(stack, id, { titles: catalogueWith({ 8: 99 }).map((title) => toTitle(title)) });

  clock.set('2026-12-27T23:59:59.999Z');
  expect(await current()).toBeNull();
  expect(await vote(ann, 1, 0, 'left')).toBe('not_found');

  clock.set('2026-12-28T00:00Z');
  expect(await vote(ann, 1, 0, 'right')).toBe('counted');
  expect(await vote(ann, 2, 0, 'left')).toBe('round_not_open');
  await vote(ann, 1, 1, 'left');
  clock.set('2026-12-29T19:59:59.999Z');
  expect(await vote(bob, 1, 1, 'right')).toBe('counted');

  clock.set('2026-12-29T20:00Z');
  expect(await vote(bob, 1, 0, 'left')).toBe('round_closed');
  expect(await vote(ann, 1, 0, 'right')).toBe('already_voted');
  expect(winners((await current()).rounds[0])).toEqual([16, 9, 5, 4, 6, 3, 7, 2].map(seed));
  await vote(bob, 2, 0, 'left');

  clock.set('2027-01-01T12:00Z');
  expect(await vote(bob, 3, 0, 'left')).toBe('counted');
  expect(await current()).toMatchObject({
    id,
    round: 3,
    state: 'open',
    closesAt: '2027-01-01T20:00:00.000Z',
  });
  clock.set('2027-01-02T12:00Z');
  await vote(ann, 4, 0, 'left');

  clock.set('2027-01-03T20:00Z');
  expect(await vote(bob, 4, 0, 'right')).toBe('round_closed');
  clock.set('2027-01-13T12:00Z');
  const final = { a: seed(16), b: seed(2), votesA: 1, votesB: 0, winner: seed(16) };
  expect(await current()).toMatchObject({ id, round: 4, state: 'closed', matches: [final], picks: [] });
  expect((await ann.call(calls.read, { id })).picks).toEqual([
    { round: 1, match: 0, side: 'right' },
    { round: 1, match: 1, side: 'left' },
    { round: 4, match: 0, side: 'left' },
  ]);
});

test('a server that starts after two missed closings catches up, with the popularity of the opening', async () => {
  const id = '2027-W03';
  await addShowdown(stack, id);
  clock.set('2027-01-18T09:00Z');
  await (await addMember(stack)).call(calls.vote, { id, round: 1, match: 7, side: 'right' });

  const restarted = await secondServer({
    services: fixedClock('2027-01-22T09:00Z'),
    catalogue: catalogueWith({ 1: 99 }),
  });
  const { round, rounds } = await current(restarted);
  expect(round).toBe(3);
  expect(winners(rounds[0])).toEqual([1, 9, 5, 4, 6, 3, 7, 15].map(seed));
  expect(winners(rounds[1])).toEqual([9, 4, 3, 7].map(seed));
});

test('two servers that open it late, with TMDB down, tell each member once', async () => {
  const other = await secondServer();
  for (const { tmdb } of [stack, other]) tmdb.behave('down');
  onTestFinished(() => stack.tmdb.behave('normal'));
  await jobsDone(stack);
  const member = await addMember(stack);
  await addShowdown(stack, '2027-W04', { theme: 'Missed altogether' });
  await addShowdown(stack, '2027-W05', { theme: 'Heists' });

  clock.set(new Date(roundClosesAt('2027-W05', 1)));
  const jobs = [stack, other].flatMap(({ server }) => server.features.flatMap(({ jobs = [] }) => jobs));
  await Promise.all(jobs.filter(({ name }) => name === 'advance_showdown').map(({ run }) => run()));
  expect((await member.call(calls.read, { id: '2027-W04' })).state).toBe('closed');
  await jobsDone(stack);
  expect(await inboxOf(member)).toMatchObject([{ kind: 'showdown', subject: 'Heists' }]);
});

test('a ballot that races the closing is in the result or is refused', async () => {
  const id = '2027-W06';
  await addShowdown(stack, id);
  clock.set(new Date(weekStart(id)));
  const closersClock = fixedClock(clock.now());
  const closer = await secondServer({ services: closersClock });
  const members = await Promise.all(Array.from({ length: 30 }, () => addMember(stack)));

  const met = { counted: 0, round_closed: 0 };
  await Promise.all(
    members.map(async (member, position) => {
      for (let match = 0; match < 8; match++) {
        const { body } = await member.attempt(calls.vote, { id, round: 1, match, side: 'left' });
        met[body.error?.code ?? 'counted']++;
        if (position > 0) continue;
        closersClock.set(new Date(roundClosesAt(id, 1)));
        await current(closer);
      }
    }),
  );
  const [result] = (await current(closer)).rounds;
  expect(met.round_closed).toBeGreaterThan(0);
  expect(met.counted + met.round_closed).toBe(240);
  expect(result.reduce((sum, { votesA }) => sum + votesA, 0)).toBe(met.counted);
});
