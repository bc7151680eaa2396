import { accountEndpoints, EVERY_INBOX, notificationEndpoints, peopleEndpoints } from '@reelbout/core';
import { addDays } from 'date-fns';
import { beforeEach, expect, test } from 'vitest';
import { createNotifier } from '../../src/notifications/notifier';
import { addMember, fixedClock, stackForFile } from '../support';
import { eventually, inboxOf, memberWithPhone, pushedTo, runJob, settled, watchInbox } from './support';

const START = '2027-01-04T12:00:00Z';
const clock = fixedClock(START);
const stack = await stackForFile({ services: { now: clock.now } });
const { db, pool } = stack.server.context;
const notifier = createNotifier(clock);
const { inbox, unread, markRead, markAllRead, toggles, setToggle } = notificationEndpoints;
beforeEach(() => clock.set(START));

const follow = (follower, { uid }) => follower.call(peopleEndpoints.follow, { followeeUid: uid });
const unfollow = (follower, { uid }) => follower.call(peopleEndpoints.unfollow, { followeeUid: uid });
const unreadOf = async (member) => (await member.call(unread, {})).ids;

async function addCrowd(name, count) {
  const { rows } = await pool.query(
    `insert into users (email, handle) select $1::text || n, $1::text || n from generate_series(1, $2) n returning uid`,
    [name, count],
  );
  return rows.map(({ uid }) => uid);
}

test('a follow reaches the inbox, the socket and the phone', async () => {
  const [member, ada] = [
    await memberWithPhone(stack),
    await addMember(stack, { handle: 'ada', displayName: 'Ada' }),
  ];
  const heard = await watchInbox(member);
  await follow(ada, member);
  await eventually(() => heard).toEqual([member.uid]);
  const [item] = await inboxOf(member);
  expect(item).toMatchObject({ kind: 'follower', actor: { handle: 'ada' }, read: false });
  await eventually(() => stack.push.sent).toContainEqual({
    token: member.uid,
    platform: 'ios',
    message: {
      uid: member.uid,
      itemId: item.id,
      title: 'New follower',
      body: 'Ada (@ada) started following you',
      path: '/u/ada',
    },
  });
});

test('a change that rolls back tells nobody', async () => {
  const [member, other] = [await memberWithPhone(stack), await addMember(stack)];
  const change = db.transaction(async (tx) => {
    await notifier.tell(tx, member.uid, { kind: 'follower', actorUid: other.uid });
    tx.rollback();
  });
  await expect(change).rejects.toThrow('Rollback');
  await settled(stack);
  expect([await inboxOf(member), pushedTo(stack, member.uid)]).toEqual([[], []]);
});

test.for([false, true])(
  'a follow-unfollow loop makes one item and one push a week (private: %s)',
  async (isPrivate) => {
    const [member, pest] = [await memberWithPhone(stack, { private: isPrivate }), await addMember(stack)];
    await follow(pest, member);
    await settled(stack);
    await member.call(markRead, { id: (await unreadOf(member))[0] });
    for (const day of [0, 0, 1, 6]) {
      clock.set(addDays(START, day));
      await unfollow(pest, member);
      expect(await inboxOf(member)).toEqual([]);
      await follow(pest, member);
    }
    await settled(stack);
    expect(await inboxOf(member)).toMatchObject([{ read: true }]);
    expect(pushedTo(stack, member.uid)).toHaveLength(1);

    clock.set(addDays(START, 7));
    await unfollow(pest, member);
    await follow(pest, member);
    await settled(stack);
    expect(await inboxOf(member)).toMatchObject([{ read: false }]);
    expect(pushedTo(stack, member.uid)).toHaveLength(2);
  },
);

test('the same news told ten times at once is told once', async () => {
  const [member, other] = [await memberWithPhone(stack), await addMember(stack)];
  const tell = () =>
    db.transaction((tx) => notifier.tell(tx, member.uid, { kind: 'request', actorUid: other.uid }));
  await Promise.all(Array.from({ length: 10 }, tell));
  await settled(stack);
  expect(await inboxOf(member)).toHaveLength(1);
  expect(pushedTo(stack, member.uid)).toHaveLength(1);
});

test('a kind that is off makes no item and no push, until it is on again', async () => {
  const member = await memberWithPhone(stack);
  await Promise.all([1, 2].map(() => member.call(setToggle, { kind: 'follower', enabled: false })));
  expect(await member.call(toggles, {})).toEqual({
    follower: false,
    request: true,
    showdown: true,
    tonight: true,
  });
  await follow(await addMember(stack), member);
  await settled(stack);
  expect([await inboxOf(member), pushedTo(stack, member.uid)]).toEqual([[], []]);

  await member.call(setToggle, { kind: 'follower', enabled: true });
  await follow(await addMember(stack), member);
  expect(await inboxOf(member)).toHaveLength(1);
});

test.for([
  ['blocked', (member, other) => member.call(peopleEndpoints.block, { uid: other.uid })],
  [
    'suspended',
    (_, other) => pool.query('update users set suspended_at = now() where uid = $1', [other.uid]),
  ],
  ['deleted', (_, other) => other.call(accountEndpoints.deleteMe, {})],
])('an item about someone who is %s goes, and no longer counts as unread', async ([, remove]) => {
  const [member, other] = [await addMember(stack), await addMember(stack)];
  await follow(other, member);
  expect(await unreadOf(member)).toHaveLength(1);
  await remove(member, other);
  expect([await inboxOf(member), await unreadOf(member)]).toEqual([[], []]);
});

test('pages hold every item once, newest first, and the unread count stops at 100', async () => {
  const member = await addMember(stack);
  const fans = await addCrowd('fan', 120);
  for (const actorUid of fans) await notifier.tell(db, member.uid, { kind: 'follower', actorUid });
  const pages = [await member.call(inbox, {})];
  while (pages.at(-1).cursor) pages.push(await member.call(inbox, { cursor: pages.at(-1).cursor }));
  expect(pages.map(({ items }) => items.length)).toEqual([30, 30, 30, 30]);
  expect(pages.flatMap(({ items }) => items.map(({ actor }) => actor.uid))).toEqual(fans.toReversed());
  expect(await unreadOf(member)).toHaveLength(100);
  for (const cursor of ['x', -1, 1e30]) expect((await member.attempt(inbox, { cursor })).status).toBe(400);
});

test("marking spares newer items, and other members'", async () => {
  const [member, other] = [await addMember(stack), await addMember(stack)];
  for (const actorUid of await addCrowd('reader', 4))
    await notifier.tell(db, member.uid, { kind: 'follower', actorUid });
  const [fourth, third, second, first] = await unreadOf(member);
  await other.call(markAllRead, { throughId: fourth });
  await other.call(markRead, { id: first });
  await member.call(markRead, { id: second });
  expect(await unreadOf(member)).toEqual([fourth, third, first]);
  await member.call(markAllRead, { throughId: third });
  expect(await unreadOf(member)).toEqual([fourth]);
});

test('everyone is told of a Showdown once, across batches, however often it is asked for', async () => {
  await pool.query('delete from users');
  await addCrowd('crowd', 1_200);
  const [member, muted] = [await memberWithPhone(stack), await memberWithPhone(stack)];
  await muted.call(setToggle, { kind: 'showdown', enabled: false });
  const leftOut = [
    muted,
    await addMember(stack, { handle: null }),
    await addMember(stack, { suspendedAt: clock.now() }),
  ];
  const heard = await watchInbox(member, EVERY_INBOX);

  const notice = { kind: 'showdown', showdownId: '2027-W01', theme: 'Heists' };
  await Promise.all([notifier.tellEveryone(db, notice), notifier.tellEveryone(db, notice)]);
  await settled(stack);

  const untold = await pool.query(
    `select uid from users except select uid from notifications where kind = 'showdown'`,
  );
  expect(untold.rows.map(({ uid }) => uid).sort()).toEqual(leftOut.map(({ uid }) => uid).sort());
  expect(await inboxOf(member)).toMatchObject([{ kind: 'showdown', subject: 'Heists', actor: null }]);
  expect(pushedTo(stack, member.uid)).toEqual(['Voting is open: Heists']);
  await eventually(() => heard).toContain(EVERY_INBOX);
});

test("a Showdown's item is purged after a week, and a follower's after 90 days", async () => {
  const member = await addMember(stack);
  await follow(await addMember(stack), member);
  await notifier.tellEveryone(db, { kind: 'showdown', showdownId: '2027-W01', theme: 'Heists' });
  await settled(stack);
  const keptAfter = async (days) => {
    clock.set(addDays(START, days));
    await runJob(stack, 'purge_notifications');
    return (await pool.query('select from notifications where uid = $1', [member.uid])).rowCount;
  };
  expect([await keptAfter(6), await keptAfter(8), await keptAfter(89), await keptAfter(91)]).toEqual([
    2, 1, 1, 0,
  ]);
});
