import { accountEndpoints } from '@reelbout/core';
import { describe, expect, it } from 'vitest';
import { createClient } from '../../../dev/client';
import { addMember, stackForFile } from '../../../server/test/support';
import { callEndpoint } from '../../services/api';
import { titlesApi } from '../../services/titlesApi';
import { signOut } from '../../store/account';
import { selectOffline } from '../../store/slices/connection';
import { setStatus } from '../../store/slices/marks';
import { changePreferences } from '../../store/slices/preferences';
import { selectSignedIn, selectUser } from '../../store/slices/session';
import { voteRetracted } from '../../store/slices/votes';
import { enqueue } from '../../store/sync/enqueue';
import { selectSyncPhase, selectWaitingCount } from '../../store/sync/status';
import { networks, openDevice, serverVoteIds, slowNetwork } from './devices';
import { fittedCanon, titleNumbered } from './support';

const stack = await stackForFile();
const [a, b, c] = [1, 2, 4].map(titleNumbered);
const { me, updateMe } = accountEndpoints;
const statusWith = async (token) => (await createClient(stack.url, token).attempt(me, {})).status;
const preferencesOf = (device) => device.select((state) => state.preferences);

async function deviceOf(member) {
  const device = await openDevice(stack);
  device.token = await device.signIn(member);
  await device.sync();
  return device;
}

async function memberWithOneVote() {
  const member = await addMember(stack);
  const device = await deviceOf(member);
  device.dispatch(setStatus([a, b], 'seen'));
  const vote = device.vote(a, b);
  await device.sync();
  return { member, device, vote };
}

describe('sync', () => {
  it('brings a change to another open device unasked, with no refit for the acknowledgement', async () => {
    const { member, device } = await memberWithOneVote();
    const other = await deviceOf(member);
    device.vote(b, a);
    const canon = await fittedCanon(device.store);
    await expect.poll(other.voteIds).toHaveLength(2);
    await device.synced();
    expect(await fittedCanon(device.store)).toBe(canon);
  });

  it('keeps an edit waiting when an earlier one is acknowledged', async () => {
    const { member, device, vote } = await memberWithOneVote();
    const second = device.vote(b, a);
    device.dispatch(setStatus([c], 'want'));
    device.network = (send, { method }) => {
      if (method !== 'post') return send();
      device.dispatch(voteRetracted(second.id));
      device.dispatch(setStatus([c], 'dismissed'));
      return send();
    };
    await device.sync();
    expect(await serverVoteIds(member)).toEqual([vote.id]);
    expect((await deviceOf(member)).statuses()[c.id]).toBe('dismissed');
  });

  it('lets the later edit win, though the earlier came from a clock that runs ahead', async () => {
    const { member, device } = await memberWithOneVote();
    const other = await deviceOf(member);
    device.clockError = 86_400_000;
    await expect
      .poll(() => device.sync().then(() => device.select((state) => state.sync.clockOffset)))
      .toBeLessThan(-8e7);
    device.network = other.network = networks.offline;
    device.dispatch(setStatus([c], 'seen'));
    other.clockError = 60_000;
    other.dispatch(setStatus([c], 'want'));
    device.network = other.network = networks.working;
    for (const each of [other, device]) await each.sync();
    expect(device.statuses()[c.id]).toBe('want');
  });

  it('fetches again what the device cannot read, without doubling it later', async () => {
    const { member, device, vote } = await memberWithOneVote();
    device.storage.unreadable.add(`reelbout/${member.uid}/votes/0/0`);
    for (let launch = 0; launch < 2; launch++) {
      await device.restart();
      await device.sync();
      expect(device.voteIds()).toEqual([vote.id]);
      device.storage.unreadable.clear();
    }
  });

  it('sends everything again to a server that was restored from an older backup', async () => {
    const { member, device, vote } = await memberWithOneVote();
    for (const table of ['votes', 'marks', 'sync_counters'])
      await stack.server.context.pool.query(`delete from ${table} where uid = $1`, [member.uid]);
    await device.sync();
    expect(await serverVoteIds(member)).toEqual([vote.id]);
    expect((await deviceOf(member)).statuses()).toEqual(device.statuses());
  });

  it("notices the server's return for a guest", async () => {
    const guest = await openDevice(stack);
    guest.network = networks.offline;
    await guest.dispatch(callEndpoint(accountEndpoints.contact, {}));
    expect(guest.select(selectOffline)).toBe(true);
    guest.network = networks.working;
    await expect.poll(() => guest.select(selectOffline)).toBe(false);
  });

  it("fills an account's gaps with the guest's preferences, and carries changes to other devices", async () => {
    const member = await addMember(stack, { country: 'FR' });
    const device = await openDevice(stack);
    device.dispatch(changePreferences({ country: 'DE', services: ['netflix'] }));
    await device.signIn(member);
    await device.sync();
    expect(await member.call(me, {})).toMatchObject({
      country: 'FR',
      services: ['netflix'],
      timeZone: 'UTC',
    });

    const other = await deviceOf(member);
    device.network = networks.offline;
    device.dispatch(changePreferences({ services: [] }));
    other.dispatch(changePreferences({ country: 'GB' }));
    await other.synced();
    await device.restart();
    device.network = networks.working;
    for (const each of [device, other]) {
      await each.sync();
      expect(preferencesOf(each)).toEqual({ country: 'GB', services: [], unsent: [] });
    }
  });
});

describe('accounts on one device', () => {
  it('keeps the data on screen and the queue waiting after a 401', async () => {
    const { member, device } = await memberWithOneVote();
    await createClient(stack.url, device.token).call(accountEndpoints.signOut, {});
    device.vote(b, a);
    expect((await device.dispatch(callEndpoint(accountEndpoints.contact, {}))).error).toBeUndefined();
    await device.restart();
    expect([device.select(selectSyncPhase), device.select(selectWaitingCount)]).toEqual(['lapsed', 1]);
    await device.signIn(member);
    await device.synced();
    expect(await serverVoteIds(member)).toHaveLength(2);
  });

  it.each(['signs out', 'lapses'])('passes nothing on when one %s and another signs in', async (leaving) => {
    const { member, device } = await memberWithOneVote();
    await device.dispatch(titlesApi.endpoints.trendingTitles.initiate());
    await device.store.tools.keptReads.keep('answer', 'private');
    device.network = networks.offline;
    device.vote(b, a);
    device.dispatch(changePreferences({ services: ['netflix'] }));
    await device.dispatch(enqueue(updateMe, { displayName: 'First' }, { label: 'Your name' }));
    if (leaving === 'signs out') await device.dispatch(signOut());

    const next = await addMember(stack);
    await device.signIn(next);
    device.network = networks.working;
    await device.sync();
    expect(await statusWith(device.token)).toBe(401);
    expect([device.voteIds(), device.statuses(), await serverVoteIds(next)]).toEqual([[], {}, []]);
    expect(device.select(({ api, recentTitles }) => [api.queries, recentTitles])).toEqual([{}, []]);
    expect(await device.store.tools.keptReads.get('answer')).toBeUndefined();
    expect(await next.call(me, {})).toMatchObject({ displayName: next.handle, services: [] });

    await device.dispatch(signOut());
    await device.signIn(member);
    await device.synced();
    expect(await serverVoteIds(member)).toHaveLength(2);
    expect(await member.call(me, {})).toMatchObject({ displayName: 'First', services: ['netflix'] });
  });

  it('drops a late reply that was meant for the account before', async () => {
    const { member } = await memberWithOneVote();
    const [device, slow, next] = [await openDevice(stack), slowNetwork(), await addMember(stack)];
    device.network = slow.network;
    await device.signIn(member);
    const read = device.dispatch(callEndpoint(me, {}));
    await expect.poll(() => slow.held).toBe(3);
    await device.dispatch(signOut());
    await device.signIn(next);
    slow.release();
    await device.sync();
    expect([(await read).data, device.voteIds(), device.statuses()]).toEqual([undefined, [], {}]);
    expect(device.select(selectUser).uid).toBe(next.uid);
  });

  it('revokes a token that outlived a reinstall', async () => {
    const { device } = await memberWithOneVote();
    device.kill();
    await device.save();
    await device.storage.multiRemove((await device.storage.getAllKeys()).filter((key) => key !== 'keychain'));
    await device.restart();
    await device.sync();
    expect([device.select(selectSignedIn), await statusWith(device.token)]).toEqual([false, 401]);
  });
});
