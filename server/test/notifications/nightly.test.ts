import { randomUUID } from 'node:crypto';
import { accountEndpoints, notificationEndpoints, syncEndpoints } from '@reelbout/core';
import { expect, onTestFinished, test } from 'vitest';
import { startStack } from '../../../dev/stack';
import { catalogueTitle, toTitle } from '../../../dev/tmdb';
import { eveningIn } from '../../src/notifications/evening';
import { createTonightPicker } from '../../src/notifications/tonightPick';
import { createMemberCanons } from '../../src/people/canons';
import { fixedClock, stackForFile } from '../support';
import { eventually, inboxOf, memberWithPhone, pushedTo, runJob, watchInbox } from './support';

const [COMEDY, HORROR] = [35, 27];
let films = 0;
const film = (name, facts) => catalogueTitle({ id: `movie:${++films}`, name, offers: {}, ...facts });
const onNetflix = { GB: { flatrate: [8] } };
const hit = film('The Hit', { popularity: 900 });
const farce = film('The Farce', { genres: [COMEDY], offers: onNetflix });
const fright = film('The Fright', { genres: [HORROR], offers: onNetflix });
const unreleased = film('The Sequel', { year: 2031 });
const [seenComedy, seenHorror] = [
  film('Seen comedy', { genres: [COMEDY] }),
  film('Seen horror', { genres: [HORROR] }),
];
const uncached = film('Never fetched', { offers: onNetflix });
const catalogue = [hit, farce, fright, unreleased, uncached];

const clock = fixedClock('2027-03-12T04:00:00Z');
const options = { catalogue, services: { now: clock.now } };
const stack = await stackForFile(options);
const { pool } = stack.server.context;

/** Empties the server, at a time when it is evening in none of the zones used here. */
async function startOn(date) {
  await sweepAt(`${date}T12:00:00Z`);
  await pool.query('delete from users; delete from nightly_rounds');
}

const edits = (titles, status) => titles.map((title) => ({ title: toTitle(title), status, updatedAt: 1 }));

async function watcher(timeZone, wanted = [hit], profile = {}) {
  const member = await memberWithPhone(stack, { timeZone, country: 'GB', services: ['netflix'], ...profile });
  await member.call(syncEndpoints.push, { statuses: edits(wanted, 'want') });
  return member;
}

async function sweepAt(time) {
  clock.set(time);
  await runJob(stack, 'sweep_evenings');
}

async function picksAfterEach(member, times) {
  const counts = [];
  for (const time of times) {
    await sweepAt(time);
    counts.push(pushedTo(stack, member.uid).length);
  }
  return counts;
}

test("the pick follows the member's canon, services and country", async () => {
  await startOn('2027-03-01');
  const wanted = [hit, farce, fright];
  const members = [await watcher('UTC', wanted), await watcher('UTC', wanted)];
  for (const [index, result] of ['left', 'right'].entries()) {
    const vote = {
      id: randomUUID(),
      leftId: seenComedy.id,
      rightId: seenHorror.id,
      result,
      context: '',
      createdAt: clock.now().toISOString(),
    };
    await members[index].call(syncEndpoints.push, {
      statuses: edits([seenComedy, seenHorror], 'seen'),
      votes: [vote],
    });
  }
  members.push(
    await watcher('UTC', wanted, { services: [] }),
    await watcher('UTC', wanted, { country: 'US' }),
  );
  const heard = await watchInbox(members[0]);

  await sweepAt('2027-03-01T19:00Z');
  expect(members.flatMap(({ uid }) => pushedTo(stack, uid))).toEqual([
    'The Farce, on Netflix',
    'The Fright, on Netflix',
    'The Hit, from your watchlist',
    'The Hit, from your watchlist',
  ]);
  expect(await inboxOf(members[0])).toMatchObject([
    { kind: 'tonight', titleId: farce.id, posterPath: farce.posterPath },
  ]);
  await eventually(() => heard).toHaveLength(1);
});

test.for([
  ['Asia/Kolkata', '2027-03-01T13:30Z'],
  ['Asia/Kathmandu', '2027-03-01T13:15Z'],
  ['America/St_Johns', '2027-03-01T22:30Z'],
  ['Pacific/Chatham', '2027-03-02T05:15Z'],
])('in %s it comes at 19:00, and once', async ([timeZone, seven]) => {
  await startOn('2027-03-01');
  const times = [-1, 0, 5, 60, 180].map((minutes) => new Date(Date.parse(seven) + minutes * 60_000));
  expect(await picksAfterEach(await watcher(timeZone), times)).toEqual([0, 1, 1, 1, 1]);
});

test.for([
  ['2027-03-27', ['2027-03-27T19:00Z', '2027-03-28T17:55Z', '2027-03-28T18:00Z', '2027-03-28T19:00Z']],
  ['2027-10-30', ['2027-10-30T18:00Z', '2027-10-31T18:55Z', '2027-10-31T19:00Z', '2027-10-31T20:00Z']],
])(
  "it stays at 19:00 when the clocks change after %s, and replaces the last evening's",
  async ([date, times]) => {
    await startOn(date);
    const member = await watcher('Europe/London');
    expect(await picksAfterEach(member, times)).toEqual([1, 1, 2, 2]);
    expect(await inboxOf(member)).toHaveLength(1);
  },
);

test('a member who changes zone gets one pick for each local date', async () => {
  await startOn('2027-03-01');
  await watcher('Europe/Paris');
  const member = await watcher('Europe/London');
  expect(await picksAfterEach(member, ['2027-03-01T18:00Z'])).toEqual([0]);
  await member.call(accountEndpoints.updateMe, { timeZone: 'Europe/Paris' });
  expect(await picksAfterEach(member, ['2027-03-01T19:00Z'])).toEqual([1]);
  await member.call(accountEndpoints.updateMe, { timeZone: 'America/New_York' });
  expect(await picksAfterEach(member, ['2027-03-02T00:00Z', '2027-03-03T00:00Z'])).toEqual([1, 2]);
});

test('a server that was down at 19:00 catches up that evening, but not in the night', async () => {
  await startOn('2027-03-01');
  const times = ['2027-03-01T23:00Z', '2027-03-02T03:00Z', '2027-03-02T22:40Z'];
  expect(await picksAfterEach(await watcher('UTC'), times)).toEqual([0, 0, 1]);
});

test('there is none with nothing to watch, no known zone, no session or the toggle off', async () => {
  await startOn('2027-03-01');
  await Promise.all([watcher('UTC', []), watcher('UTC', [unreleased]), watcher(null)]);
  await (await watcher('UTC')).call(accountEndpoints.signOut, {});
  await (await watcher('UTC')).call(notificationEndpoints.setToggle, { kind: 'tonight', enabled: false });
  const { uid } = await watcher('UTC');
  await sweepAt('2027-03-01T19:00Z');
  expect((await pool.query('select uid from notifications')).rows).toEqual([{ uid }]);
});

test("one member's failure stops nobody else, and the next hour's round makes up for it", async () => {
  await startOn('2027-03-01');
  const [unlucky, ...others] = await Promise.all(Array.from({ length: 20 }, () => watcher('UTC')));
  await pool.query(`alter table notifications add constraint fault check (uid <> '${unlucky.uid}')`);
  await sweepAt('2027-03-01T19:00Z');
  expect(others.flatMap(({ uid }) => pushedTo(stack, uid))).toHaveLength(19);
  await pool.query('alter table notifications drop constraint fault');
  expect(await picksAfterEach(unlucky, ['2027-03-01T19:05Z', '2027-03-01T20:00Z'])).toEqual([0, 1]);
});

test('there is a pick even while TMDB fails', async () => {
  await startOn('2027-03-01');
  const member = await watcher('UTC', [uncached]);
  stack.tmdb.behave('garbage');
  onTestFinished(() => stack.tmdb.behave('normal'));
  await sweepAt('2027-03-01T19:00Z');
  expect(pushedTo(stack, member.uid)).toEqual(['Never fetched, from your watchlist']);
});

test('the pick waits for offers that are still being fetched, except in the last hour', async () => {
  await startOn('2027-03-01');
  const { uid } = await watcher('UTC');
  const { db } = stack.server.context;
  const lookup = async (missing) => ({ titles: [], missing, stale: false });
  const pickTonight = createTonightPicker(db, { lookup }, createMemberCanons(db));
  const pickAt = (time) => pickTonight({ uid, services: [] }, eveningIn('UTC', new Date(time)));
  expect(await pickAt('2027-03-01T21:00Z')).toBeUndefined();
  expect(await pickAt('2027-03-01T22:00Z')).toMatchObject({ title: { name: hit.name } });
});

test('a round whose job was lost goes on at the next sweep', async () => {
  await startOn('2027-03-01');
  const [first, second] = [(await watcher('UTC')).uid, (await watcher('UTC')).uid].sort();
  await pool.query(`insert into nightly_rounds values ('UTC', '2027-03-01T19', $1)`, [first]);
  await sweepAt('2027-03-01T19:05Z');
  expect([first, second].map((uid) => pushedTo(stack, uid).length)).toEqual([0, 1]);
});

test('two servers that sweep together give each member one pick', async () => {
  await startOn('2027-03-01');
  const second = await startStack({
    ...options,
    environment: { DATABASE_URL: stack.environment.DATABASE_URL },
  });
  onTestFinished(second.stop);
  const members = await Promise.all(Array.from({ length: 40 }, () => watcher('UTC')));
  clock.set('2027-03-01T19:00Z');
  await Promise.all([stack, second, stack, second].map((each) => runJob(each, 'sweep_evenings')));
  const counts = members.map(({ uid }) => pushedTo(stack, uid).length + pushedTo(second, uid).length);
  expect(counts).toEqual(Array(40).fill(1));
});
