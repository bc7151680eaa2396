import { randomUUID } from 'node:crypto';
import { accountEndpoints } from '@reelbout/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Button } from '../../components/ui';
import { useRequireMember } from '../../hooks/auth/useRequireMember';
import { launchApp, press, requestSignInCode } from './support/app';
import { addMember, askTestServer, launchAsMember } from './support/members';
import { launchByLink, pressAndroidBack } from './support/system';

// A member's action of this test's own, on the About screen.
const mockWave = jest.fn();
function MockWaveButton() {
  const requireMember = useRequireMember();
  return <Button label="Wave" onPress={() => requireMember('Sign in to wave.', mockWave)} />;
}
jest.mock('../../components/settings/ContactRow', () => ({ ContactRow: MockWaveButton }));

const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

it('joins by mailed code, and goes back to the unfinished profile after a restart', async () => {
  const handle = `ada_${randomUUID().slice(0, 8)}`;
  const email = `${handle}@reelbout.test`;
  const app = launchApp();
  await requestSignInCode(email);
  await type('Sign-in code', '12');
  const { code } = await askTestServer('code', { email });
  await type('Sign-in code', `12${code.slice(0, 4)} ${code.slice(4)}`);
  await screen.findByText('Set up your profile');

  app.unmount();
  launchApp();
  await type('Name', 'Ada Lovelace');
  await type('Handle', ` @${handle.toUpperCase()}`);
  await press('Continue');
  await press('My Canon');
});

if (Platform.OS === 'android') {
  it('returns from the code step to the e-mail step on Back', async () => {
    const email = `${randomUUID()}@reelbout.test`;
    launchApp();
    await requestSignInCode(email);
    await screen.findByLabelText('Sign-in code');

    await pressAndroidBack();

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(email);
  });
}

it('opens the Profile tab and every page of Settings', async () => {
  const { member } = await launchAsMember();
  await press(/^Profile/, Platform.select({ ios: 'button', android: 'tab' }));
  await press('Edit profile');
  await type('Name', 'Ada Lovelace');
  await press('Save');
  await press('Settings');
  await press(/Country/);
  await press('Germany', 'radio');
  await press(/Streaming services/);
  await press('Netflix', 'checkbox');
  await press('Back');
  await press(/About/);
  expect(await screen.findByText('Version 1.0.0')).toBeVisible();
  await press('Back');
  await press(/Account/);
  await press(/Privacy/);
  fireEvent(await screen.findByLabelText('Private profile'), 'valueChange', true);
  const changed = { displayName: 'Ada Lovelace', country: 'DE', services: ['netflix'], private: true };
  await waitFor(async () => expect(await member.call(accountEndpoints.me, {})).toMatchObject(changed));

  await press('Back');
  await press(/Delete account/);
  await press('Delete for good');
  expect(await screen.findByRole('button', { name: /Sign in/ })).toBeVisible();
});

it("carries a guest's action on after sign-in, but not one that they backed out of", async () => {
  const { email } = await addMember();
  launchByLink('reelbout://about');
  launchApp();
  await press('Wave');
  await press('Sign in');
  await press('Back');

  await press('Wave');
  expect(await screen.findByText(/^Sign in to wave/)).toBeVisible();
  await requestSignInCode(email);
  await screen.findByLabelText('Sign-in code');
  expect(mockWave).not.toHaveBeenCalled();
  await type('Sign-in code', (await askTestServer('code', { email })).code);
  expect(await screen.findByText('What is stored')).toBeVisible();
  expect(mockWave).toHaveBeenCalledTimes(1);

  await press('Wave');
  expect(mockWave).toHaveBeenCalledTimes(2);
});
