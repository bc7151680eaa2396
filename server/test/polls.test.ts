import { randomUUID } from 'node:crypto';
import { accountEndpoints, MAX_POLLS_PER_MEMBER, pollEndpoints as calls } from '@reelbout/core';
import { afterEach, describe, expect, test } from 'vitest';
import { addPoll, ALIEN, setDebate, THE_THING } from '../../dev/polls';
import { createGuestLimit, GUEST_BALLOTS_PER_DAY } from '../src/polls/guestLimit';
import { addMembers, outcome, tally } from './lists/support';
import { addMember, stackForFile } from './support';

const stack = await stackForFile();
const { guest } = stack;
const owner = await addMember(stack);
afterEach(() => stack.tmdb.behave('normal'));

const vote = (voter, id, side = 'left', deviceId = randomUUID()) =>
  voter.attempt(calls.vote, { id, side, deviceId });
const read = (viewer, id, deviceId = undefined) => viewer.call(calls.read, { id, deviceId });
const countsOf = ({ votesLeft, votesRight }) => [votesLeft, votesRight];
const WITHHELD = [undefined, undefined];
const atOnce = async (length, send) =>
  tally((await Promise.all(Array.from({ length }, (_, at) => send(at)))).map(({ status }) => status));

describe('making a poll', () => {
  test('is safe to replay, and its id cannot be taken over', async () => {
    const [maker, other] = await addMembers(stack, 2);
    const input = { id: randomUUID(), leftId: ALIEN, rightId: 'tv:1396' };
    expect(await atOnce(5, () => maker.attempt(calls.create, input))).toEqual({ 200: 5 });
    expect(await outcome(other, calls.create, input)).toBe('taken_id');
    expect((await maker.call(calls.mine, {})).polls).toMatchObject([
      { ...input, titles: [{ name: 'Alien' }, { name: 'Breaking Bad' }] },
    ]);
    expect((await other.call(calls.mine, {})).polls).toEqual([]);
  });

  test('takes two different, real titles', async () => {
    const create = (rightId) => outcome(owner, calls.create, { id: randomUUID(), leftId: ALIEN, rightId });
    expect([await create(ALIEN), await create('movie:987654')]).toEqual(['bad_input', 'not_found']);
  });

  test('needs TMDB only for a title that is not cached, and can then be tried again', async () => {
    await addPoll(owner);
    stack.tmdb.behave('down');
    await addPoll(owner);
    const input = { id: randomUUID(), leftId: ALIEN, rightId: 'movie:99000002' };
    expect((await owner.attempt(calls.create, input)).status).toBe(503);
    stack.tmdb.behave('normal');
    await expect.poll(() => outcome(owner, calls.create, input), { timeout: 20_000 }).toBe('ok');
  });

  test('stops at the cap, until one is deleted', async () => {
    const maker = await addMember(stack);
    const { id } = await addPoll(maker);
    await stack.server.context.pool.query(
      `insert into polls (owner_uid, titles, created_at)
       select owner_uid, titles, created_at from polls, generate_series(3, $2) where id = $1`,
      [id, MAX_POLLS_PER_MEMBER],
    );
    const create = () => maker.attempt(calls.create, { id: randomUUID(), leftId: ALIEN, rightId: THE_THING });
    expect(await atOnce(4, create)).toEqual({ 200: 1, 409: 3 });
    expect(await atOnce(2, () => maker.attempt(calls.delete, { id }))).toEqual({ 200: 2 });
    expect((await vote(guest, id)).status).toBe(404);
    expect((await create()).status).toBe(200);
  });
});

describe('voting', () => {
  test('shows the counts only to those who have voted', async () => {
    const [{ id }, device] = [await addPoll(owner), randomUUID()];
    expect(countsOf((await vote(guest, id, 'right')).body)).toEqual([0, 1]);
    for (const poll of [
      await read(guest, id),
      await read(guest, id, device),
      await read(owner, id),
      (await owner.call(calls.mine, {})).polls[0],
    ])
      expect(countsOf(poll)).toEqual(WITHHELD);
    const { body } = await vote(guest, id, 'left', device);
    expect(body).toMatchObject({ myVote: 'left', votesLeft: 1, votesRight: 1 });
    expect(await read(guest, id, device.toUpperCase())).toEqual(body);
  });

  test('counts 100 simultaneous ballots from one voter once', async () => {
    const [{ id }, device] = [await addPoll(owner), randomUUID()];
    expect(await atOnce(100, () => vote(guest, id, 'left', device))).toEqual({ 200: 1, 409: 99 });
    expect(await atOnce(100, () => vote(owner, id, 'right'))).toEqual({ 200: 1, 409: 99 });
    expect(countsOf(await read(owner, id))).toEqual([1, 1]);
  });

  test('loses none of 150 simultaneous voters', async () => {
    const { id } = await addPoll(owner);
    expect(await atOnce(150, (at) => vote(guest, id, at % 3 ? 'left' : 'right'))).toEqual({ 200: 150 });
    expect(countsOf((await vote(owner, id)).body)).toEqual([101, 50]);
  });

  test.for([
    ['in', guest, owner],
    ['out', owner, guest],
  ])('signing %s gives a device no second vote', async ([, before, after]) => {
    const [{ id }, device] = [await addPoll(owner), randomUUID()];
    await vote(before, id, 'left', device);
    expect((await vote(after, id, 'right', device)).body.error.code).toBe('already_voted');
    expect(await read(after, id, device)).toMatchObject({ myVote: 'left', votesLeft: 1, votesRight: 0 });
  });

  test('gives members who share a phone a vote each', async () => {
    const [{ id }, device, partner] = [await addPoll(owner), randomUUID(), await addMember(stack)];
    await vote(owner, id, 'left', device);
    expect(countsOf(await read(partner, id, device))).toEqual(WITHHELD);
    expect(await atOnce(2, () => vote(partner, id, 'right', device))).toEqual({ 200: 1, 409: 1 });
    expect(await read(partner, id, device)).toMatchObject({ myVote: 'right', votesLeft: 1, votesRight: 1 });
  });

  test('needs a device id from a guest only', async () => {
    const ballot = { id: (await addPoll(owner)).id, side: 'left' };
    expect(await outcome(guest, calls.vote, ballot)).toBe('bad_input');
    expect(await outcome(owner, calls.vote, ballot)).toBe('ok');
  });

  test("limits one address's guests, and no other's", () => {
    const limit = createGuestLimit();
    for (let count = 0; count < GUEST_BALLOTS_PER_DAY; count++) limit('one');
    expect(() => limit('one')).toThrow('Too many votes');
    expect(() => limit('another')).not.toThrow();
  });

  test('a deleted account takes its polls and votes with it', async () => {
    const leaver = await addMember(stack);
    const [theirs, mine] = [await addPoll(leaver), await addPoll(owner)];
    for (const { id } of [theirs, mine]) await Promise.all([vote(leaver, id, 'right'), vote(owner, id)]);
    await leaver.call(accountEndpoints.deleteMe, {});
    expect(await outcome(owner, calls.read, { id: theirs.id })).toBe('not_found');
    expect(countsOf(await read(owner, mine.id))).toEqual([1, 0]);
  });
});

test('a debate takes members while it is open, shows its result once closed, and can reopen', async () => {
  const { id } = await setDebate(stack, { question: 'Scarier?' });
  const listedTo = async (viewer) => (await viewer.call(calls.debates, {})).polls;
  expect((await vote(guest, id)).status).toBe(401);
  await vote(owner, id, 'right');
  expect((await listedTo(guest)).map(countsOf)).toEqual([WITHHELD]);
  expect(await listedTo(owner)).toMatchObject([{ id, question: 'Scarier?', myVote: 'right', votesRight: 1 }]);
  expect(await outcome(owner, calls.delete, { id })).toBe('forbidden');

  await setDebate(stack, { open: false });
  expect(await listedTo(owner)).toEqual([]);
  expect((await vote(await addMember(stack), id)).body.error.code).toBe('debate_closed');
  expect(countsOf(await read(guest, id))).toEqual([0, 1]);

  await setDebate(stack, { leftId: THE_THING, rightId: ALIEN });
  expect(await listedTo(owner)).toMatchObject([{ id, leftId: ALIEN, votesLeft: 0, votesRight: 1 }]);
});
