import { accountEndpoints } from '@reelbout/core';
import axios from 'axios';
import { createClient } from '../../../../dev/client';
import { createDeviceServices } from '../../../services/deviceServices';
import { openCabinet } from '../../../store/saving/cabinet';
import { DEVICE_SHELVES } from '../../../store/saving/shelves';
import { createTokens } from '../../../store/saving/tokens';
import { launchApp } from './app';

export async function askTestServer(question: string, input: object) {
  const url = `${process.env.TEST_DESK_URL}/${question}`;
  const { status, data } = await axios.post(url, input, { proxy: false, validateStatus: null });
  if (status !== 200) throw new Error(data);
  return data;
}

/** A member with an API client. Every test file shares the database, so leave the handle to be chosen. */
export async function addMember(profile = {}) {
  const member = await askTestServer('member', profile);
  return { ...member, ...createClient(process.env.TEST_SERVER_URL, member.token) };
}

/** Launches the app signed in and past onboarding, as this member or a fresh one. */
export async function launchAsMember(given = undefined, services = {}) {
  const member = given ?? (await addMember());
  const user = await member.call(accountEndpoints.me, {});
  const { storage, tokenVault } = createDeviceServices(process.env.TEST_SERVER_URL);
  await createTokens(tokenVault).keep(user.uid, member.token);
  const device = await openCabinet(storage, 'device', DEVICE_SHELVES);
  await device.save({ session: { user }, onboarding: { finished: true } });
  return { member, app: launchApp(services) };
}
