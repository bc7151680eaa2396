import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as biometrics from 'expo-local-authentication';
import * as capture from 'expo-screen-capture';
import { BackHandler, Platform } from 'react-native';
import { launchApp, press } from './support/app';
import { launchAsMember } from './support/members';
import { launchByLink, moveApp, openLink, pressAndroidBack } from './support/system';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_STRONG: 3 },
  hasHardwareAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock('expo-screen-capture');

const { authenticateAsync, getEnrolledLevelAsync, hasHardwareAsync, SecurityLevel } = biometrics;
const PASS = { success: true };
const CANCEL = { success: false, error: 'user_cancel' };
const DISABLED = Platform.select({ ios: { disabled: true }, android: { enabled: false } });
let prompts;

beforeEach(() => {
  prompts = [];
  hasHardwareAsync.mockResolvedValue(true);
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  authenticateAsync.mockImplementation(() => new Promise((resolve) => prompts.push(resolve)));
});

async function answerPrompt(result) {
  await waitFor(() => expect(prompts).toHaveLength(1));
  await act(async () => prompts.pop()(result));
}

const lockSwitch = () => screen.getByLabelText('Biometric lock');
const isMounted = (text) => screen.queryByText(text, { includeHiddenElements: true }) !== null;

function openPrivacy() {
  launchByLink('reelbout://settings/privacy');
  return launchApp();
}

async function turnLockOn() {
  const app = openPrivacy();
  await waitFor(() => expect(lockSwitch().props).not.toMatchObject(DISABLED));
  fireEvent(lockSwitch(), 'valueChange', true);
  await answerPrompt(PASS);
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toContain('reelbout/lock'));
  return app;
}

async function openSheetWithLockEnabled() {
  (await turnLockOn()).unmount();
  launchByLink('reelbout://settings');
  await launchAsMember();
  await answerPrompt(PASS);
  await press('Sign out');
}

it('acceptance 12: after a relaunch and a cancelled prompt, nothing is drawn until the unlock', async () => {
  (await turnLockOn()).unmount();
  launchApp();
  await answerPrompt(CANCEL);
  expect(screen.getByText('Reelbout is locked')).toBeVisible();
  expect(isMounted('What have you seen?')).toBe(false);

  await press('Unlock');
  await answerPrompt(PASS);
  expect(await screen.findByText('What have you seen?')).toBeVisible();
});

it('acceptance 12: a return from the background hides the screen, and keeps the place', async () => {
  await turnLockOn();
  const { enableAppSwitcherProtectionAsync: ios, preventScreenCaptureAsync: android } = capture;
  expect(Platform.select({ ios, android })).toHaveBeenCalled();

  await moveApp('inactive', 'background');
  expect(prompts).toEqual([]);
  await moveApp('active');
  await answerPrompt(CANCEL);
  expect(screen.queryByText('This device')).toBeNull();
  expect(screen.getByText('This device', { includeHiddenElements: true })).not.toBeVisible();

  await press('Unlock');
  await answerPrompt(PASS);
  expect(screen.getByText('This device')).toBeVisible();
});

it('puts an open sheet away until the unlock', async () => {
  await openSheetWithLockEnabled();
  await moveApp('background', 'active');
  expect(screen.queryByText('Sign out?')).toBeNull();
  await answerPrompt(PASS);
  expect(screen.getByText('Sign out?')).toBeVisible();
});

it("hides an open sheet's content from the app switcher", async () => {
  await openSheetWithLockEnabled();
  expect(screen.getByText('Sign out?')).toBeVisible();

  await moveApp('inactive');

  expect(screen.getByText('Sign out?')).not.toBeVisible();
});

if (Platform.OS === 'android') {
  it('exits the app on Back while locked', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    await turnLockOn();
    await moveApp('background', 'active');
    await answerPrompt(CANCEL);

    await pressAndroidBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });
}

it.each(['launches the app', 'comes before the first unlock', 'wakes the app'])(
  'acceptance 12: a link that %s waits for the unlock',
  async (when) => {
    const app = await turnLockOn();
    if (when === 'launches the app') launchByLink('reelbout://about');
    if (when === 'wakes the app') {
      await moveApp('background', 'active');
    } else {
      app.unmount();
      launchApp();
    }
    await answerPrompt(CANCEL);
    if (when !== 'launches the app') await openLink('reelbout://about');
    expect(isMounted('What is stored')).toBe(false);

    await press('Unlock');
    await answerPrompt(PASS);
    expect(await screen.findByText('What is stored')).toBeVisible();
  },
);

it('does not loop when the prompt itself sends the app to the background', async () => {
  await turnLockOn();
  await moveApp('background', 'active', 'background');
  await answerPrompt(CANCEL);
  await moveApp('active');
  expect(prompts).toEqual([]);

  await press('Unlock');
  await moveApp('background');
  await answerPrompt(PASS);
  await moveApp('active', 'inactive', 'active');
  expect(prompts).toEqual([]);
  expect(screen.getByText('This device')).toBeVisible();
});

it('takes an unlock to turn the lock off', async () => {
  await turnLockOn();
  fireEvent(lockSwitch(), 'valueChange', false);
  await answerPrompt(CANCEL);
  await moveApp('background', 'active');
  await answerPrompt(PASS);

  fireEvent(lockSwitch(), 'valueChange', false);
  await answerPrompt(PASS);
  await moveApp('background', 'active');
  expect(screen.getByText('This device')).toBeVisible();
});

it('stays locked when nothing saved can be read, and takes the passcode once biometrics are gone', async () => {
  (await turnLockOn()).unmount();
  hasHardwareAsync.mockResolvedValue(false);
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  launchApp({ storage: { ...AsyncStorage, getItem: () => Promise.reject(new Error('unreadable')) } });
  expect(await screen.findByText('Reelbout is locked')).toBeVisible();
  await answerPrompt(PASS);
  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ disableDeviceFallback: false }),
  );
  expect(await screen.findByText('What have you seen?')).toBeVisible();
});

it('disables the switch on a device with no sensor, and says why', async () => {
  hasHardwareAsync.mockResolvedValue(false);
  openPrivacy();
  expect(await screen.findByText(/has no face or fingerprint sensor/)).toBeVisible();
  expect(lockSwitch().props).toMatchObject(DISABLED);
});
