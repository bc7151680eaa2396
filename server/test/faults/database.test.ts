import {
  accountEndpoints,
  healthEndpoint,
  inboxChannel,
  notificationEndpoints,
  peopleEndpoints,
  syncChannel,
  syncEndpoints,
} from '@reelbout/core';
import { expect, test } from 'vitest';
import { createNotifier } from '../../src/notifications/notifier';
import { addMember } from '../support';
import { cableTo } from './cable';
import { deploymentForFile, errorsLoggedBy, eventually, holdTable, newVote, on, watch } from './support';

const { stack, pool, start } = await deploymentForFile();
const { context } = stack.server;
const OUTAGE = { status: 503, body: { error: { code: 'database_down' } } };

async function startOnCable(changes) {
  const cable = await cableTo(stack.environment.DATABASE_URL);
  const server = await start({ DATABASE_URL: cable.url, DATABASE_POOL_SIZE: '4', ...changes });
  const member = await addMember(stack);
  return { cable, server, ada: { ...member, ...on(server, member) } };
}

/** A follow takes a transaction, a job and a socket. */
async function expectFullService(server) {
  const [star, fan] = [await addMember(stack), await addMember(stack)];
  const { heard } = await eventually(() => watch(on(server, star), inboxChannel, star.uid));
  await eventually(() => on(server, fan).call(peopleEndpoints.follow, { followeeUid: star.uid }));
  await expect.poll(() => heard).not.toEqual([]);
}

test('an outage is a 503 that closes the sockets, and the server recovers even from one in mid-job', async () => {
  const { cable, server, ada } = await startOnCable();
  const { socket } = await watch(ada, syncChannel, ada.uid);
  const notifications = await holdTable(pool, 'notifications');
  await createNotifier(context).tellEveryone(context.db, {
    kind: 'showdown',
    showdownId: '2020-W10',
    theme: 'Heists',
  });
  const underWay = ada.attempt(notificationEndpoints.inbox, {});
  await notifications.untilWaitedFor(2);

  cable.cut();
  await notifications.release();
  expect(await underWay).toMatchObject(OUTAGE);
  expect(await ada.attempt(syncEndpoints.push, { votes: [newVote()] })).toMatchObject(OUTAGE);
  expect(await server.guest.attempt(accountEndpoints.requestCode, { email: ada.email })).toMatchObject(
    OUTAGE,
  );
  expect(await server.guest.attempt(healthEndpoint, {})).toMatchObject(OUTAGE);
  expect((await fetch(`${server.url}/u/${ada.handle}`)).status).toBe(200);
  await expect.poll(() => socket.connected).toBe(false);
  for (const client of [ada, server.guest])
    await expect(client.connect()).rejects.toMatchObject({ data: OUTAGE.body });

  cable.mend();
  await expectFullService(server);
  expect(await server.stop()).toBe(0);
});

test('lost answers double no write, and never use up the pool', async () => {
  const { cable, server, ada } = await startOnCable();
  const vote = newVote();
  cable.loseAnswersTo(vote.id);
  expect(await ada.attempt(syncEndpoints.push, { votes: [vote] })).toMatchObject(OUTAGE);
  for (const step of ['begin', 'update "users"', 'commit']) {
    cable.loseAnswersTo(step);
    for (let attempt = 0; attempt < 5; attempt++)
      expect(await ada.attempt(accountEndpoints.updateMe, { country: 'FR' })).toMatchObject(OUTAGE);
  }

  cable.mend();
  expect((await ada.call(syncEndpoints.push, { votes: [vote] })).results[0].outcome).toBe('duplicate');
  expect((await ada.call(syncEndpoints.pull, {})).votes).toEqual([vote]);
  expect(await server.stop()).toBe(0);
  expect(errorsLoggedBy(server)).toEqual([]);
});

test('connections that go silent are replaced, and their locks freed', async () => {
  const { cable, server, ada } = await startOnCable({ DATABASE_TIMEOUT_SECONDS: '3' });
  const terms = await holdTable(pool, 'search_terms');
  const renaming = ada.attempt(accountEndpoints.updateMe, { displayName: 'Never saved' });
  await terms.untilWaitedFor();
  const { socket } = await watch(ada, syncChannel, ada.uid);
  cable.silence();
  await terms.release();

  expect(await renaming).toMatchObject(OUTAGE);
  await expect.poll(() => socket.connected).toBe(false);
  const user = await eventually(() => ada.call(accountEndpoints.updateMe, { country: 'FR' }));
  expect(user).toMatchObject({ displayName: ada.handle, country: 'FR' });
  await expectFullService(server);
});

test('when one server could not pass on a change, the other’s sockets are closed so that they refetch', async () => {
  const [{ cable, ada }, other] = await Promise.all([startOnCable(), start()]);
  const [near, far] = [
    await watch(ada, syncChannel, ada.uid),
    await watch(on(other, ada), syncChannel, ada.uid),
  ];
  await ada.call(syncEndpoints.push, { votes: [newVote()] });
  cable.cut();
  await expect.poll(() => near.socket.connected).toBe(false);
  expect(far.socket.connected).toBe(true);
  cable.mend();
  await expect.poll(() => far.socket.connected).toBe(false);
});
