import { accountEndpoints, showdownChannel, showdownEndpoints as calls } from '@reelbout/core';
import { expect, onTestFinished, test } from 'vitest';
import { createClient } from '../../../dev/client';
import { addShowdown } from '../../../dev/showdown';
import { eventually } from '../notifications/support';
import { addMember, fixedClock, stackForFile } from '../support';

const id = '2027-W02';
const services = fixedClock('2027-01-11T09:00Z');
const stack = await stackForFile({ services });
const { DATABASE_URL, AUTH_SECRET } = stack.environment;
const other = await stackForFile({ services, environment: { DATABASE_URL, AUTH_SECRET } });
await addShowdown(stack, id);

const matchNow = async (match) => (await stack.guest.call(calls.read, { id })).matches[match];

test('100 simultaneous ballots from one voter count once', async () => {
  const member = await addMember(stack);
  const ballot = { id, round: 1, match: 0, side: 'right' };
  const replies = await Promise.all(Array.from({ length: 100 }, () => member.attempt(calls.vote, ballot)));

  expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(99).fill(409)]);
  expect(replies.find(({ status }) => status === 200).body).toEqual(await member.call(calls.read, { id }));
  expect((await member.attempt(calls.vote, { ...ballot, side: 'left' })).body.error.code).toBe(
    'already_voted',
  );
  expect(await matchNow(0)).toMatchObject({ votesA: 0, votesB: 1 });
});

test('refuses a match that the round lacks, and a title that is not on that side', async () => {
  const member = await addMember(stack);
  const { a, b } = await matchNow(1);
  const vote = (fields) => member.attempt(calls.vote, { id, round: 1, match: 1, side: 'left', ...fields });

  for (const fields of [{ match: 8 }, { round: 4 }, { round: 0 }, { side: 'draw' }, { id: '2027-W53' }])
    expect((await vote(fields)).status).toBe(400);
  expect((await vote({ titleId: b })).body.error.code).toBe('match_changed');
  expect((await vote({ titleId: a })).body.matches[1]).toMatchObject({ votesA: 1, votesB: 0 });
});

test("deleting an account removes its ballots, and leaves the match's count", async () => {
  const member = await addMember(stack);
  await member.call(calls.vote, { id, round: 1, match: 2, side: 'left' });
  await member.call(accountEndpoints.deleteMe, {});

  const kept = await stack.server.context.pool.query('select from showdown_ballots where uid = $1', [
    member.uid,
  ]);
  expect(kept.rowCount).toBe(0);
  expect(await matchNow(2)).toMatchObject({ votesA: 1 });
});

test('a watcher hears ballots from both servers, gathered, and exact at the end', async () => {
  const heard = [];
  const socket = await other.guest.connect();
  onTestFinished(() => void socket.close());
  await socket
    .on(showdownChannel.name, (_key, { counts }) => heard.push(counts[0][3]))
    .emitWithAck('watch', { channel: showdownChannel.name, key: id });

  const members = await Promise.all(Array.from({ length: 90 }, () => addMember(stack)));
  const voteOn =
    ({ url }, side) =>
    ({ token }) =>
      createClient(url, token).call(calls.vote, { id, round: 1, match: 3, side });
  await Promise.all(members.slice(60).map(voteOn(other, 'right')));
  await Promise.all(members.slice(0, 60).map(voteOn(stack, 'left')));

  await eventually(() => heard).toContainEqual([60, 30]);
  expect(heard.length).toBeLessThan(members.length / 2);
});
