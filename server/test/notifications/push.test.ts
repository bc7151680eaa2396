import { accountEndpoints, notificationEndpoints, peopleEndpoints } from '@reelbout/core';
import { io } from 'socket.io-client';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { createClient } from '../../../dev/client';
import { RELAY_PATH } from '../../../dev/pushProtocol';
import { openSession } from '../../src/accounts/sessions';
import { addMember, stackForFile } from '../support';
import { eventually, inboxOf, jobsDone, memberWithPhone, settled, watchInbox } from './support';

const stack = await stackForFile();
const { db, pool, now } = stack.server.context;
afterEach(() => vi.restoreAllMocks());

const register = (device, token) =>
  device.attempt(notificationEndpoints.registerPush, { token, platform: 'android' });
const secondDevice = async ({ uid }) => createClient(stack.url, await openSession(db, uid, now()));
const gainFollower = async ({ uid }) =>
  (await addMember(stack)).call(peopleEndpoints.follow, { followeeUid: uid });

async function tokensReached(member) {
  stack.push.sent = [];
  await gainFollower(member);
  await settled(stack);
  return stack.push.sent.map(({ token }) => token).sort();
}

test('each device gets the push, until it signs out or its session expires', async () => {
  const member = await addMember(stack);
  await register(member, 'phone');
  await register(await secondDevice(member), 'tablet');
  expect(await tokensReached(member)).toEqual(['phone', 'tablet']);
  await member.call(accountEndpoints.signOut, {});
  expect(await tokensReached(member)).toEqual(['tablet']);
  await pool.query(`update sessions set expires_at = now() - interval '1 minute' where uid = $1`, [
    member.uid,
  ]);
  expect(await tokensReached(member)).toEqual([]);
});

test("a phone's token serves only the account that registered it last", async () => {
  const [first, second] = [await addMember(stack), await addMember(stack)];
  await register(first, 'shared');
  await register(second, 'shared');
  expect([await tokensReached(first), await tokensReached(second)]).toEqual([[], ['shared']]);
});

test('a session keeps one token, even of several sent at once', async () => {
  const member = await addMember(stack);
  const replies = await Promise.all([...'aabbcdef'].map((token) => register(member, token)));
  expect(replies.map(({ status }) => status)).toEqual(Array(8).fill(200));
  expect(await tokensReached(member)).toHaveLength(1);
});

test('an empty, huge or unprintable token is refused', async () => {
  const member = await addMember(stack);
  for (const token of ['', 'x'.repeat(2_001), 'a\u0000b'])
    expect((await register(member, token)).status).toBe(400);
});

test('a token that the sender finds dead is forgotten', async () => {
  const member = await memberWithPhone(stack);
  await register(await secondDevice(member), 'alive');
  vi.spyOn(stack.push, 'send').mockResolvedValueOnce({ deadTokens: [member.uid] });
  await tokensReached(member);
  expect(await tokensReached(member)).toEqual(['alive']);
});

test('a sender that fails loses only that push', async () => {
  const member = await memberWithPhone(stack);
  vi.spyOn(stack.push, 'send').mockRejectedValueOnce(new Error('The network is down'));
  expect([await tokensReached(member), await tokensReached(member)]).toEqual([[], [member.uid]]);
  expect(await inboxOf(member)).toHaveLength(2);
});

test('a sender that hangs holds up no request, socket or job', async () => {
  const member = await memberWithPhone(stack);
  const heard = await watchInbox(member);
  const hanging = new Promise((resolve) => onTestFinished(() => resolve({ deadTokens: [] })));
  const send = vi.spyOn(stack.push, 'send').mockReturnValue(hanging);
  for (let follower = 0; follower < 8; follower++) await gainFollower(member);
  await jobsDone(stack);
  await eventually(() => [heard.length, send.mock.calls.length]).toEqual([8, 8]);
  expect(send.mock.calls.filter(([, signal]) => !signal.aborted).length).toBeGreaterThan(2);
});

test("the development relay holds a push until its device connects, and gives it nobody else's", async () => {
  const [other, member] = [await memberWithPhone(stack), await memberWithPhone(stack)];
  await tokensReached(other);
  await tokensReached(member);
  const device = io(stack.url, { path: RELAY_PATH, transports: ['websocket'], auth: { token: member.uid } });
  onTestFinished(() => void device.close());
  expect(await new Promise((resolve) => device.once('push', resolve))).toMatchObject({ uid: member.uid });
});
