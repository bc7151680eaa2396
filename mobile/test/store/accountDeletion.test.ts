import { accountEndpoints } from '@reelbout/core';
import { describe, expect, it, vi } from 'vitest';
import { addMember, stackForFile } from '../../../server/test/support';
import { deleteAccount } from '../../services/accountsApi';
import { eraseDeletedAccount } from '../../store/eraseDeletedAccount';
import { setStatus } from '../../store/slices/marks';
import { selectSignedIn } from '../../store/slices/session';
import { networks, openDevice } from './devices';
import { launch, titleNumbered } from './support';

const stack = await stackForFile();
const seenTitle = titleNumbered(1);
const opponentTitle = titleNumbered(2);
const guestTitle = titleNumbered(3);

async function createSignedInDevice() {
  const member = await addMember(stack);
  const device = await openDevice(stack);
  await device.signIn(member);
  device.dispatch(setStatus([seenTitle], 'seen'));
  device.vote(seenTitle, opponentTitle);
  await device.synced();
  return { member, device };
}

function findAccountKeys(device, member) {
  const accountData = new RegExp(`${member.uid}|${member.email}|${seenTitle.id}`);
  return [...device.storage.values]
    .filter(([key, value]) => accountData.test(key + value))
    .map(([key]) => key);
}

async function deleteAccountWithLostResponse(device) {
  device.network = networks.losingReplies;
  await device.dispatch(deleteAccount());
}

it('erases the local data when the server confirms the deletion', async () => {
  const { member, device } = await createSignedInDevice();
  expect(findAccountKeys(device, member)).not.toEqual([]);

  await device.dispatch(deleteAccount());
  await device.restart();

  expect(findAccountKeys(device, member)).toEqual([]);
});

describe('when the response is lost', () => {
  it('erases the local data after the next HTTP request', async () => {
    const { member, device } = await createSignedInDevice();
    // An anonymous socket cannot report the deletion.
    device.store.tools.live.setToken(null);
    await deleteAccountWithLostResponse(device);

    device.network = networks.working;
    await device.sync();

    await expect.poll(() => findAccountKeys(device, member)).toEqual([]);
  });

  it('erases the local data when the socket reconnects', async () => {
    const { member, device } = await createSignedInDevice();

    await deleteAccountWithLostResponse(device);

    await expect.poll(() => findAccountKeys(device, member)).toEqual([]);
  });

  it('retries a failed erase at the next launch', async () => {
    const { member, device } = await createSignedInDevice();
    const multiRemove = vi
      .spyOn(device.storage, 'multiRemove')
      .mockRejectedValue(new Error('disk I/O error'));
    await deleteAccountWithLostResponse(device);
    device.network = networks.working;
    await device.sync();
    await expect.poll(() => device.select((state) => state.toast?.tone)).toBe('error');

    multiRemove.mockRestore();
    await device.restart();

    await expect.poll(() => findAccountKeys(device, member)).toEqual([]);
  });
});

it('keeps the local data when the request never reached the server', async () => {
  const { device } = await createSignedInDevice();
  device.network = networks.offline;
  await device.dispatch(deleteAccount());

  device.network = networks.working;
  await device.sync();
  await device.restart();

  expect(device.statuses()).toEqual({ [seenTitle.id]: 'seen' });
});

it('keeps the local data when another device deleted the account', async () => {
  const { member, device } = await createSignedInDevice();

  await member.call(accountEndpoints.deleteMe, {});
  await expect.poll(() => device.select(selectSignedIn)).toBe(false);
  await device.restart();

  expect(device.statuses()).toEqual({ [seenTitle.id]: 'seen' });
});

it("keeps the guest's new data when a stale browser tab learns of the deletion", async () => {
  const { member, device } = await createSignedInDevice();
  const staleTabStore = await launch(device.storage);
  staleTabStore.tools.saver.close();
  await device.dispatch(deleteAccount());
  device.dispatch(setStatus([guestTitle], 'seen'));
  await device.save();

  await staleTabStore.dispatch(eraseDeletedAccount(member.uid));
  await device.restart();

  expect(device.statuses()).toEqual({ [guestTitle.id]: 'seen' });
});
