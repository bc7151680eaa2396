import { randomUUID } from 'node:crypto';
import { accountEndpoints, pollEndpoints, requestFor, syncChannel, titleEndpoints } from '@reelbout/core';
import { describe, expect, it, vi } from 'vitest';
import { addPoll, ALIEN, THE_THING } from '../../../dev/polls';
import { addMember, stackForFile } from '../../../server/test/support';
import { api } from '../../services/api';
import { retryDelay } from '../../services/backoff';
import { dismissRefusal, selectPending, selectRefusals } from '../../store/slices/outbox';
import { enqueue } from '../../store/sync/enqueue';
import { selectSyncPhase } from '../../store/sync/status';
import { networks, openDevice, serverVoteIds } from './devices';
import { titleNumbered } from './support';

const stack = await stackForFile();
const { me, updateMe } = accountEndpoints;
const { profile } = api.enhanceEndpoints({ addTagTypes: ['Profile'] }).injectEndpoints({
  endpoints: (build) => ({
    profile: build.query({ query: () => requestFor(me, {}), providesTags: ['Profile'] }),
  }),
}).endpoints;
const change = (input) => enqueue(updateMe, input, { label: 'Your profile', invalidates: ['Profile'] });
const answeringChanges = (status, code) => (send, call) =>
  call.method === 'patch' ? Promise.resolve({ status, data: { error: { code, message: code } } }) : send();

async function signedIn() {
  const [member, device] = [await addMember(stack), await openDevice(stack)];
  await device.signIn(member);
  await device.sync();
  return { member, device };
}

describe('the queue', () => {
  it('sends in order after a restart, and keeps a refusal until it is dismissed', async () => {
    const { member, device } = await signedIn();
    const inputs = [
      { displayName: 'One' },
      { handle: (await addMember(stack)).handle },
      { displayName: 'Two' },
    ];
    device.network = networks.offline;
    for (const input of inputs) expect(await device.dispatch(change(input))).toEqual({ state: 'waiting' });
    await device.restart();
    expect(device.select(selectPending, updateMe)).toEqual(inputs);

    device.network = networks.working;
    await device.synced();
    expect((await member.call(me, {})).displayName).toBe('Two');
    await device.restart();
    const [refusal] = device.select(selectRefusals);
    expect(refusal).toEqual({ label: 'Your profile', message: expect.stringContaining('taken') });
    device.dispatch(dismissRefusal(refusal));
    expect(device.select(selectRefusals)).toEqual([]);
  });

  it("lets a poll vote pass a lapsed member's writes, unless its poll is among them", async () => {
    const { member, device } = await signedIn();
    const [{ id }, ownId] = [await addPoll(await addMember(stack)), randomUUID()];
    const ballotFor = (id) => ({ id, side: 'left', deviceId: randomUUID() });
    device.network = networks.offline;
    const options = { label: 'A poll' };
    await device.dispatch(
      enqueue(pollEndpoints.create, { id: ownId, leftId: ALIEN, rightId: THE_THING }, options),
    );
    for (const pollId of [ownId, id])
      await device.dispatch(enqueue(pollEndpoints.vote, ballotFor(pollId), options));
    await stack.server.context.pool.query('delete from sessions where uid = $1', [member.uid]);

    device.network = networks.working;
    await device.sync();
    await expect.poll(() => device.select(selectPending, pollEndpoints.vote)).toMatchObject([{ id: ownId }]);
    expect(device.select(selectRefusals)).toEqual([]);
  });

  it('never shows the old value between the pending mark and the refetch', async () => {
    const { device } = await signedIn();
    const read = device.dispatch(profile.initiate());
    await read;
    const shown = new Set();
    void read.refetch();
    const outcome = device.dispatch(change({ displayName: 'New' }));
    const unsubscribe = device.store.subscribe(() =>
      shown.add(
        (device.select(selectPending, updateMe)[0] ?? device.select(profile.select()).data).displayName,
      ),
    );
    expect(await outcome).toMatchObject({ state: 'done', answer: { displayName: 'New' } });
    await expect.poll(() => device.select(selectPending, updateMe)).toEqual([]);
    unsubscribe();
    expect([...shown]).toEqual(['New']);
  });

  it.each([
    ['already_voted', 'a lost reply', 0],
    ['already_voted', 'nothing', 1],
    ['round_closed', 'a lost reply', 1],
  ])('counts a 409 %s after %s as %i refusals', async (code, earlier, refusals) => {
    const { device } = await signedIn();
    device.network = earlier === 'nothing' ? answeringChanges(409, code) : networks.losingReplies;
    await device.dispatch(change({ displayName: 'New' }));
    device.network = answeringChanges(409, code);
    await device.sync();
    expect(device.select(selectRefusals)).toHaveLength(refusals);
    expect(device.select(selectPending, updateMe)).toEqual([]);
  });

  it('retries a rate-limited write by itself, and lets votes pass meanwhile', async () => {
    const { member, device } = await signedIn();
    device.network = answeringChanges(429, 'rate_limited');
    await device.dispatch(change({ displayName: 'New' }));
    device.vote(titleNumbered(1), titleNumbered(2));
    await expect.poll(() => serverVoteIds(member)).toHaveLength(1);
    expect(device.select(selectSyncPhase)).toBe('heldUp');
    device.network = networks.working;
    await device.synced();
  });

  it("sends a guest's write that is open to anyone", async () => {
    const guest = await openDevice(stack);
    const write = enqueue(titleEndpoints.lookup, { ids: ['movie:603'] }, { label: 'Look up' });
    expect((await guest.dispatch(write)).state).toBe('done');
  });

  it('waits from a second to a minute between attempts', () => {
    const delays = [0, 1, 2, 3, 4, 5, 5_000].map(retryDelay);
    expect(Math.min(...delays)).toBeGreaterThanOrEqual(1_000);
    expect(delays[0]).toBeLessThan(2_000);
    expect(delays.at(-1)).toBeGreaterThan(30_000);
    expect(Math.max(...delays)).toBeLessThanOrEqual(60_000);
  });
});

describe('live feeds', () => {
  it('rejoin after the server drops the socket, and outlast another watcher of the same feed', async () => {
    const { member, device } = await signedIn();
    const { live } = stack.server.context;
    const handlers = { onMessage: vi.fn(), onRejoin: vi.fn() };
    const unwatch = device.store.tools.live.watch(syncChannel, member.uid, handlers);
    await expect.poll(() => handlers.onRejoin).toHaveBeenCalledTimes(1);
    live.closeMember(member.uid);
    await expect.poll(() => handlers.onRejoin).toHaveBeenCalledTimes(2);
    device.store.tools.live.watch(syncChannel, member.uid, {})();
    await device.sync();
    live.publish(syncChannel, member.uid, { cursor: 0 });
    await expect.poll(() => handlers.onMessage).toHaveBeenCalledWith({ cursor: 0 });
    unwatch();
  });
});
