import { once } from 'node:events';
import { accountEndpoints, peopleChannel, peopleEndpoints as people } from '@reelbout/core';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { pickOne, pickTwo, seededRandom } from '../../../bench/support/random';
import { notifications } from '../../src/notifications/tables';
import { addMember, stackForFile } from '../support';
import { addMembers, countsOf, follow, listed, profileOf } from './support';

const stack = await stackForFile();
const setPrivate = (member, isPrivate) => member.call(accountEndpoints.updateMe, { private: isPrivate });
const inboxRows = ({ uid }) =>
  stack.server.context.db.select().from(notifications).where(eq(notifications.uid, uid));
const shownKinds = async (member) =>
  (await inboxRows(member)).flatMap((row) => (row.withdrawn ? [] : row.kind));

test('following many times at once makes one follow and one notification', async () => {
  const [fan, star] = await addMembers(stack, 2);
  const states = await Promise.all(Array.from({ length: 10 }, () => follow(fan, star)));
  expect(new Set(states)).toEqual(new Set(['active']));
  expect(await countsOf(star)).toEqual({ followers: 1, following: 0, requests: 0 });
  expect(await profileOf(star, fan)).toMatchObject({
    follow: null,
    followOfMe: 'active',
    counts: { following: 1 },
  });
  expect(await shownKinds(star)).toEqual(['follower']);
});

test('following yourself, nobody, or without a profile is refused', async () => {
  const [member, newcomer] = [await addMember(stack), await addMember(stack, { handle: null })];
  const statusOf = async (caller, followeeUid) =>
    (await caller.attempt(people.follow, { followeeUid })).status;
  expect(await statusOf(member, member.uid.toUpperCase())).toBe(400);
  expect(await statusOf(member, crypto.randomUUID())).toBe(404);
  expect(await statusOf(member, newcomer.uid)).toBe(404);
  expect(await statusOf(newcomer, member.uid)).toBe(409);
});

test('an approval can be repeated, and reaches the asker live', async () => {
  const [asker, owner] = await addMembers(stack, 2, { private: true });
  expect(await follow(asker, owner)).toBe('pending');
  expect(await listed(owner, 'requests')).toEqual([asker.handle]);
  const socket = await asker.connect();
  await socket.emitWithAck('watch', { channel: peopleChannel.name, key: asker.uid });

  const approve = () => owner.call(people.approve, { followerUid: asker.uid });
  await Promise.all([once(socket, peopleChannel.name), approve(), approve()]);
  socket.close();
  expect(await follow(asker, owner)).toBe('active');
  expect(await countsOf(owner)).toEqual({ followers: 1, following: 0, requests: 0 });
  expect(await shownKinds(owner)).toEqual([]);
});

test.for([
  ['cancelled', (asker, owner) => asker.call(people.unfollow, { followeeUid: owner.uid })],
  ['denied', (asker, owner) => owner.call(people.removeFollower, { followerUid: asker.uid })],
  ['blocked', (asker, owner) => owner.call(people.block, { uid: asker.uid })],
  ['from a deleted account', (asker) => asker.call(accountEndpoints.deleteMe, {})],
])('a request that is %s leaves nothing to act on', async ([, end]) => {
  const [asker, owner] = await addMembers(stack, 2, { private: true });
  await follow(asker, owner);
  expect(await shownKinds(owner)).toEqual(['request']);
  await end(asker, owner);
  expect(await countsOf(owner)).toEqual({ followers: 0, following: 0, requests: 0 });
  expect(await shownKinds(owner)).toEqual([]);
  expect((await owner.attempt(people.approve, { followerUid: asker.uid })).status).toBe(404);
});

test('going public while requests arrive approves them all, and going private keeps them', async () => {
  const [owner, ...askers] = await addMembers(stack, 21, { private: true });
  const ask = (from, to) => askers.slice(from, to).map((asker) => follow(asker, owner));
  await Promise.all(ask(0, 5));
  const arriving = ask(5, 20);
  await Promise.race(arriving);
  await Promise.all([setPrivate(owner, false), ...arriving]);
  await setPrivate(owner, true);
  expect(await countsOf(owner)).toEqual({ followers: 20, following: 0, requests: 0 });
  expect(await listed(owner, 'followers')).toHaveLength(20);
  expect(await shownKinds(owner)).not.toContain('request');
});

test('no follow survives a block that races it', async () => {
  const [owner, ...pests] = await addMembers(stack, 11);
  for (const pest of pests)
    await Promise.all([
      pest.attempt(people.follow, { followeeUid: owner.uid }),
      owner.attempt(people.follow, { followeeUid: pest.uid }),
      owner.call(people.block, { uid: pest.uid }),
    ]);
  expect(await countsOf(owner)).toEqual({ followers: 0, following: 0, requests: 0 });
});

test('a loop of following and unfollowing leaves one notification', async () => {
  const [pest, star] = await addMembers(stack, 2);
  for (let turn = 0; turn < 10; turn++) {
    await pest.call(people.unfollow, { followeeUid: star.uid });
    await follow(pest, star);
  }
  expect(await inboxRows(star)).toHaveLength(1);
});

test('pages neither skip nor repeat anyone while the list changes', async () => {
  const [star, latecomer, ...fans] = await addMembers(stack, 47);
  for (const fan of fans) await follow(fan, star);
  const first = await stack.guest.call(people.followers, { handle: star.handle });
  await follow(latecomer, star);
  await star.call(people.removeFollower, { followerUid: first.people.at(-1).uid });
  const second = await stack.guest.call(people.followers, { handle: star.handle, cursor: first.cursor });
  expect([first.people.length, second.cursor]).toEqual([40, null]);
  expect([...first.people, ...second.people].map(({ uid }) => uid)).toEqual(
    fans.map(({ uid }) => uid).reverse(),
  );
});

test('counts match the lists after a storm of changes', async () => {
  const random = seededRandom(5);
  const members = await addMembers(stack, 8);
  const changes = [
    ...Array(5).fill((me, { uid }) => me.attempt(people.follow, { followeeUid: uid })),
    (me, { uid }) => me.attempt(people.unfollow, { followeeUid: uid }),
    (me, { uid }) => me.attempt(people.approve, { followerUid: uid }),
    (me, { uid }) => me.attempt(people.removeFollower, { followerUid: uid }),
    (me, { uid }) => me.attempt(random() < 0.4 ? people.block : people.unblock, { uid }),
    (me) => me.attempt(accountEndpoints.updateMe, { private: random() < 0.5 }),
  ];
  const storm = () =>
    Array.from({ length: 100 }, () => pickOne(changes, random)(...pickTwo(members, random)));
  const leave = (member) => member.attempt(accountEndpoints.deleteMe, {});
  const replies = await Promise.all(storm());
  replies.push(...(await Promise.all([...storm(), ...members.slice(0, 2).map(leave)])));

  expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
  for (const member of members.slice(2)) {
    for (const [list, count] of Object.entries(await countsOf(member)))
      expect(await listed(member, list)).toHaveLength(count);
  }
});
