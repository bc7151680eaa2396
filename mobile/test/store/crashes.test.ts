import { expect, it } from 'vitest';
import { addMember, stackForFile } from '../../../server/test/support';
import { signOut } from '../../store/account';
import { setStatus } from '../../store/slices/marks';
import { selectUser } from '../../store/slices/session';
import { networks, openDevice, serverVoteIds } from './devices';
import { memoryStorage, titleNumbered } from './support';

const stack = await stackForFile();
const [a, b, c] = [1, 2, 4].map(titleNumbered);

/** Calls `onWrite` after each single key is written or removed. */
function storageKeyByKey(onWrite) {
  const storage = memoryStorage();
  for (const method of ['multiSet', 'multiRemove']) {
    const write = storage[method];
    storage[method] = async (items) => {
      for (const item of items) await write([item]).then(() => onWrite(storage));
    };
  }
  return storage;
}

it('loses and leaks nothing when killed after any write, from voting as a guest to signing out', async () => {
  const member = await addMember(stack);
  const elsewhere = await openDevice(stack);
  await elsewhere.signIn(member);
  elsewhere.dispatch(setStatus([c], 'want'));
  const remote = elsewhere.vote(c, a);
  await elsewhere.sync();
  elsewhere.kill();

  const savedIds = [];
  const kills = [];
  const device = await openDevice(
    stack,
    storageKeyByKey(({ values }) => kills.push({ values: new Map(values), savedIds: [...savedIds] })),
  );
  const voteAndSave = async (count) => {
    const ids = Array.from({ length: count }, () => device.vote(a, b).id);
    await device.save();
    savedIds.push(...ids);
  };
  device.dispatch(setStatus([a, b], 'seen'));
  await voteAndSave(1);
  await voteAndSave(200);
  await device.signIn(member);
  await voteAndSave(1);
  await device.sync();
  await voteAndSave(1);
  await device.dispatch(signOut());
  await device.sync();
  device.kill();
  expect(kills.length).toBeGreaterThan(20);

  for (const kill of kills) {
    const revived = await openDevice(stack, Object.assign(memoryStorage(), { values: kill.values }));
    const [user, atLaunch] = [revived.select(selectUser), revived.voteIds()];
    // Only a finished sign-out may hide them.
    if (user || atLaunch.length > 0) expect(atLaunch).toEqual(expect.arrayContaining(kill.savedIds));
    if (user) {
      await revived.dispatch(signOut());
      expect([revived.voteIds(), revived.statuses()]).toEqual([[], {}]);
    }

    revived.network = networks.offline;
    await revived.signIn(member);
    expect(revived.voteIds()).toEqual(expect.arrayContaining(kill.savedIds));
    if (kill.savedIds.length > 0)
      expect(revived.statuses()).toMatchObject({ [a.id]: 'seen', [b.id]: 'seen' });

    revived.network = networks.working;
    await revived.sync();
    expect(revived.voteIds()).toContain(remote.id);
    expect(revived.statuses()[c.id]).toBe('want');
    expect(revived.voteIds()).toEqual(await serverVoteIds(member));
    revived.kill();
  }
});
