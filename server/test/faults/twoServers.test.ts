import {
  accountEndpoints,
  EVERY_INBOX,
  inboxChannel,
  notificationEndpoints,
  peopleEndpoints,
  showdownEndpoints,
  syncChannel,
  syncEndpoints,
} from '@reelbout/core';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabaseIfMissing, dropDatabase } from '../../../dev/database';
import { addShowdown, openRound } from '../../../dev/showdown';
import { createNotifier } from '../../src/notifications/notifier';
import { openLive } from '../../src/platform/live';
import { addMember } from '../support';
import { deploymentForFile, errorsLoggedBy, holdTable, newVote, on, watch } from './support';

const { stack, pool, start } = await deploymentForFile();
const { context } = stack.server;
const startTwo = (changes) => Promise.all([start(changes), start(changes)]);

test('both can start and migrate an empty database at the same time', async () => {
  const url = new URL(stack.environment.DATABASE_URL);
  url.pathname += '_empty';
  await createDatabaseIfMissing(url.href);
  const gate = new pg.Client(url.href);
  await gate.connect();
  onTestFinished(() => gate.end().then(() => dropDatabase(url.href)));

  // The first to migrate stops at this table until the second has caught up.
  await gate.query('begin; create table users ()');
  const starting = startTwo({ DATABASE_URL: url.href });
  const held = "select from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'";
  await expect.poll(async () => (await pool.query(held, [gate.database])).rowCount).toBe(2);
  await gate.query('rollback');

  for (const server of await starting) {
    expect(await server.guest.call(peopleEndpoints.search, { q: 'ada' })).toEqual({ people: [] });
    expect(errorsLoggedBy(server)).toEqual([]);
  }
});

test('a vote and a sign-out on one reach the other, and they share limits', async () => {
  const [first, second] = await startTwo();
  const ada = await addMember(stack);
  const { socket, heard } = await watch(on(second, ada), syncChannel, ada.uid);
  const { cursor } = await on(first, ada).call(syncEndpoints.push, { votes: [newVote()] });
  await expect.poll(() => heard).toEqual([{ cursor }]);

  await on(first, ada).call(accountEndpoints.signOut, {});
  expect((await on(second, ada).attempt(accountEndpoints.me, {})).status).toBe(401);
  await expect.poll(() => socket.connected).toBe(false);

  const replies = await Promise.all(
    Array.from({ length: 40 }, (_, at) =>
      [first, second][at % 2].guest.attempt(accountEndpoints.requestCode, { email: `${at}@reelbout.test` }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([
    ...Array(30).fill(200),
    ...Array(10).fill(429),
  ]);
});

test('each job runs once, and each round closes once', async () => {
  const servers = await startTwo({ LOG_LEVEL: 'debug' });
  const [star, ...fans] = await Promise.all(Array.from({ length: 13 }, () => addMember(stack)));
  const everywhere = (act) => Promise.all(fans.map((fan, at) => act(on(servers[at % 2], fan))));
  const runsOf = (job) =>
    servers.flatMap(({ log }) => log).filter((line) => line.match(`Completed task \\d+ \\(${job},`)).length;

  const id = '2020-W10';
  await addShowdown(stack, id);
  const { vote } = await openRound(stack, id, 1);
  for (const { uid } of fans) await vote({ id, round: 1, match: 0, side: 'right' }, uid);
  const showdowns = await holdTable(pool, 'showdowns');
  const reading = everywhere((fan) => fan.call(showdownEndpoints.read, { id }));
  await showdowns.untilWaitedFor(fans.length);
  await showdowns.release();
  for (const { rounds } of await reading) {
    expect(rounds.map((matches) => matches.length)).toEqual([8, 4, 2, 1]);
    expect(rounds[0][0]).toMatchObject({ votesA: 0, votesB: fans.length, b: rounds[1][0].a });
  }

  const { heard } = await watch(on(servers[0], star), inboxChannel, EVERY_INBOX);
  await everywhere((fan) => fan.call(peopleEndpoints.follow, { followeeUid: star.uid }));
  await createNotifier(context).tellEveryone(context.db, {
    kind: 'showdown',
    showdownId: id,
    theme: 'Heists',
  });
  await expect.poll(() => heard).toHaveLength(1);
  expect((await on(servers[1], star).call(notificationEndpoints.inbox, {})).items).toHaveLength(13);
  await Promise.all(servers.map((server) => server.stop()));
  expect([runsOf('announce_inbox'), runsOf('tell_everyone')]).toEqual([fans.length, 1]);
});

test('messages too large for one notification reach the other whole and in order', async () => {
  const ada = await addMember(stack);
  const { heard } = await watch(on(await start(), ada), syncChannel, ada.uid);
  const live = await openLive(context.settings, context.logger);
  onTestFinished(live.close);
  const messages = ['same', 'same', '🎬'.repeat(20_000), 'x'.repeat(50_000), ''].map((text) => ({ text }));
  for (const message of messages) live.publish(syncChannel, ada.uid, message);
  await expect.poll(() => heard).toEqual(messages);
});
