import AsyncStorage from '@react-native-async-storage/async-storage';
import { notificationEndpoints, peopleEndpoints } from '@reelbout/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as system from 'expo-notifications';
import { Linking } from 'react-native';
import { createLocalPush } from '../../../dev/app/push/localPush';
import { createDeviceServices } from '../../services/deviceServices';
import { press } from './support/app';
import { addMember, launchAsMember } from './support/members';
import { launchByLink, moveApp } from './support/system';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

let push;
const setPermission = (permission) => system.getPermissionsAsync.mockResolvedValue(permission);
const tapOn = (content) => ({ notification: { request: { content } } });
const tap = (content) =>
  act(async () => system.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn(content)));
const pushFor = ({ uid }, path) => ({ data: { message: { uid, path } } });

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'info').mockImplementation(() => {});
  setPermission({ granted: true });
  push = createLocalPush(createDeviceServices(process.env.TEST_SERVER_URL));
});
afterEach(() => push.setEnabled(false));

it('without a PushService, the inbox and toggles work and no alerts are offered', async () => {
  const { member } = await launchAsMember();
  await screen.findByRole('button', { name: 'Inbox' });
  await (await addMember()).call(peopleEndpoints.follow, { followeeUid: member.uid });
  await press(/^Inbox, \d unread/);
  await screen.findByRole('button', { name: /^Unread. New follower/ });
  await press('Mark all read');
  await screen.findByText("You're all caught up");

  await press('Notification settings');
  fireEvent(await screen.findByLabelText('New followers'), 'valueChange', false);
  await waitFor(async () =>
    expect((await member.call(notificationEndpoints.toggles, {})).follower).toBe(false),
  );
  expect(screen.queryByText(/alerts/)).toBeNull();
});

it('asks for permission only on a tap, and after a refusal looks again on return from the settings', async () => {
  setPermission({ granted: false, canAskAgain: true });
  system.requestPermissionsAsync.mockImplementation(async () => void setPermission({ granted: false }));
  launchByLink('reelbout://settings/notifications');
  await launchAsMember(undefined, { push });
  await screen.findByText('Get alerts on this device');
  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();

  await press('Turn on');
  await screen.findByText('Enable in system settings');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  setPermission({ granted: true });
  await moveApp('background', 'active');
  await screen.findByText(/and as alerts on this device/);
  expect(push.registrations).toHaveLength(1);
});

it("shows the server's push of a follow request, and opens Requests on a tap", async () => {
  const { member } = await launchAsMember(await addMember({ private: true }), { push });
  const shown = () =>
    system.scheduleNotificationAsync.mock.calls
      .map(([{ content }]) => content)
      .find(({ title }) => title === 'Follow request');
  // Requests that come before the token has reached the server are not pushed.
  await waitFor(
    async () => {
      await (await addMember()).call(peopleEndpoints.follow, { followeeUid: member.uid });
      expect(shown()).toBeDefined();
    },
    { interval: 500 },
  );
  await tap(shown());
  await screen.findAllByRole('button', { name: /^Approve/ });
});

it("opens a tapped push only after the unlock, from a cold start too, and never another account's", async () => {
  const member = await addMember();
  const lock = {
    support: async () => 'ready',
    hidePreview: async () => {},
    confirmOwner: jest.fn(async () => false),
  };
  const unlock = async () => {
    await screen.findByText('Reelbout is locked');
    lock.confirmOwner.mockResolvedValueOnce(true);
    await press('Unlock');
  };
  const settings = () => screen.queryByText('Notifications', { includeHiddenElements: true });
  await AsyncStorage.setItem('reelbout/lock', 'on');
  system.getLastNotificationResponse.mockReturnValueOnce(tapOn(pushFor(member, '/inbox')));
  await launchAsMember(member, { push, lock });
  await unlock();
  await screen.findByRole('button', { name: 'Notification settings' });

  await tap(pushFor({ uid: 'someone else' }, '/settings/notifications'));
  await moveApp('background', 'active');
  await tap(pushFor(member, '/settings/notifications'));
  expect(settings()).toBeNull();
  await unlock();
  await screen.findByText('Tell me about');
});
