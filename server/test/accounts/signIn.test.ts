import { accountEndpoints } from '@reelbout/core';
import { addDays, addMinutes } from 'date-fns';
import { beforeEach, expect, it } from 'vitest';
import { createClient } from '../../../dev/client';
import { addMember, fixedClock, stackForFile } from '../support';

const { requestCode, verifyCode, me, signOut } = accountEndpoints;
const clock = fixedClock('2027-03-01T12:00:00Z');
const stack = await stackForFile({ services: { now: clock.now } });
const { guest, mail } = stack;
const { pool } = stack.server.context;

const wait = (minutes) => clock.set(addMinutes(clock.now(), minutes));
const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));
const wrong = (right) => ({ ...right, code: right.code === '00000000' ? '00000001' : '00000000' });
const refusalOf = async (input) => (await guest.attempt(verifyCode, input)).body.error;

async function askForCode(email) {
  const { requestId } = await guest.call(requestCode, { email });
  return { requestId, code: mail.codeFor(email.trim().toLowerCase()) };
}

beforeEach(async () => {
  mail.behaviour = 'accept';
  await pool.query('truncate rate_limits, sign_in_codes');
});

it('makes one account for an address however it is typed, and takes a code with spaces', async () => {
  const first = await guest.call(verifyCode, await askForCode('ada@reelbout.test'));
  const { requestId, code } = await askForCode(' Ada@Reelbout.TEST ');
  const second = await guest.call(verifyCode, { requestId, code: ` ${code.slice(0, 4)} ${code.slice(4)}\n` });
  expect(first.user).toMatchObject({ email: 'ada@reelbout.test', handle: null });
  expect(await createClient(stack.url, second.token).call(me, {})).toEqual(first.user);
});

it('stores neither the code nor the token', async () => {
  const right = await askForCode('secret@reelbout.test');
  const { token } = await guest.call(verifyCode, right);
  const { rows } = await pool.query(
    'select c::text from sign_in_codes c union select s::text from sessions s',
  );
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${right.code}|${token}`));
});

it.each(['', 'ada', 'ada@home', 'a@reelbout.test, b@reelbout.test', 'a@reelbout.test\nBcc: b@reelbout.test'])(
  'refuses the address %j',
  async (email) => expect((await guest.attempt(requestCode, { email })).status).toBe(400),
);

it('refuses a code after ten minutes', async () => {
  const [early, late] = [await askForCode('slow@reelbout.test'), await askForCode('slow@reelbout.test')];
  wait(9);
  await guest.call(verifyCode, early);
  wait(1);
  expect((await refusalOf(late)).message).toMatch(/expired/);
});

it('takes a code once, even when it is sent twenty times at once', async () => {
  const right = await askForCode('once@reelbout.test');
  const refusals = await times(20, () => refusalOf(right));
  expect(refusals.filter(Boolean).map(({ code }) => code)).toEqual(Array(19).fill('dead_code'));
});

it('takes the right code on the fifth try', async () => {
  const right = await askForCode('fifth@reelbout.test');
  await times(4, () => refusalOf(wrong(right)));
  expect(await refusalOf(right)).toBeUndefined();
});

it('weighs only five of many simultaneous guesses, and then refuses the right code', async () => {
  const right = await askForCode('guessed@reelbout.test');
  await times(40, () => refusalOf(wrong(right)));
  expect((await pool.query('select wrong_guesses from sign_in_codes')).rows).toEqual([{ wrong_guesses: 5 }]);
  expect((await refusalOf(right)).message).toMatch(/too many wrong tries/);
});

it("weighs ten wrong guesses an hour across an address's codes", async () => {
  const codes = [];
  for (let count = 0; count < 4; count++) codes.push(await askForCode('spread@reelbout.test'));
  await times(16, (index) => refusalOf(wrong(codes[index % 4])));
  expect((await pool.query('select sum(wrong_guesses)::int from sign_in_codes')).rows).toEqual([{ sum: 10 }]);
  expect((await refusalOf(await askForCode('spread@reelbout.test'))).code).toBe('rate_limited');
  wait(60);
  expect(await refusalOf(await askForCode('spread@reelbout.test'))).toBeUndefined();
});

it('sends an address five codes an hour', async () => {
  const email = 'flooded@reelbout.test';
  await times(12, () => guest.attempt(requestCode, { email }));
  expect(mail.received.filter(({ to }) => to === email)).toHaveLength(5);
  wait(45);
  expect((await guest.attempt(requestCode, { email })).body.error.message).toMatch(/Try again in 15 minutes/);
  wait(15);
  await askForCode(email);
});

it('gives one client thirty codes an hour', async () => {
  const replies = await times(32, (index) =>
    guest.attempt(requestCode, { email: `n${index}@reelbout.test` }),
  );
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(2);
});

it.each(['refuse', 'stall'])(
  'says so when the mail server would %s, and counts no code',
  async (behaviour) => {
    mail.behaviour = behaviour;
    const replies = await times(5, () => guest.attempt(requestCode, { email: 'unlucky@reelbout.test' }));
    expect(replies.map(({ body }) => body.error.code)).toEqual(Array(5).fill('mail_failed'));
    mail.behaviour = 'accept';
    await askForCode('unlucky@reelbout.test');
  },
);

it('tells of a suspension only after a right code', async () => {
  const { email } = await addMember(stack, { suspendedAt: clock.now() });
  const right = await askForCode(email);
  expect((await refusalOf(wrong(right))).code).toBe('wrong_code');
  expect((await refusalOf(right)).code).toBe('suspended');
});

it('signs out one device, and closes its socket', async () => {
  const phone = await addMember(stack);
  const { token } = await guest.call(verifyCode, await askForCode(phone.email));
  const socket = await phone.connect();
  await phone.call(signOut, {});
  await expect.poll(() => socket.connected).toBe(false);
  expect((await phone.attempt(me, {})).status).toBe(401);
  expect((await createClient(stack.url, token).call(me, {})).uid).toBe(phone.uid);
});

it('ends a session after thirty unused days, and purges what has expired', async () => {
  const [active, idle] = [await addMember(stack), await addMember(stack)];
  await askForCode('passing@reelbout.test');
  clock.set(addDays(clock.now(), 20));
  await active.call(me, {});
  clock.set(addDays(clock.now(), 20));
  expect((await idle.attempt(me, {})).status).toBe(401);

  const jobs = stack.server.features.flatMap((feature) => feature.jobs ?? []);
  await jobs.find(({ name }) => name === 'purge_sign_ins').run();
  expect((await pool.query('select uid from sessions')).rows).toEqual([{ uid: active.uid }]);
  expect((await pool.query('select from sign_in_codes')).rowCount).toBe(0);
});
