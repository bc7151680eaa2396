import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { AccessibilityInfo, Platform } from 'react-native';
import { launchApp, press, requestSignInCode } from './support/app';
import { launchAsMember } from './support/members';
import { launchByLink, openLink } from './support/system';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const FILE_ERROR = "That file couldn't be opened. Save it to this device, then try again.";
const { announceForAccessibility } = AccessibilityInfo;

beforeEach(() => announceForAccessibility.mockClear());

async function expectAnnouncement(message) {
  await waitFor(() => expect(announceForAccessibility).toHaveBeenCalledWith(message));
}

it('passes the label of a switch to the native view', async () => {
  launchByLink('reelbout://settings/privacy');
  launchApp();

  // The query also matches `aria-label`, which the native Switch ignores.
  expect(await screen.findByLabelText('Biometric lock')).toHaveProp('accessibilityLabel', 'Biometric lock');
});

it('makes a progress bar an accessibility element on iOS only', async () => {
  launchByLink('reelbout://deck');
  await launchAsMember();

  expect(await screen.findByLabelText('Cards answered')).toHaveProp('accessible', Platform.OS === 'ios');
});

it("announces a text field's validation error", async () => {
  launchApp();
  await requestSignInCode('not an address');

  const alert = await screen.findByRole('alert');
  await expectAnnouncement(alert.props.children);
});

it('announces a rejected sign-in code', async () => {
  launchApp();
  await requestSignInCode(`${randomUUID()}@reelbout.test`);
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '00000000');

  const alert = await screen.findByRole('alert');
  await expectAnnouncement(alert.props.children);
});

it('announces a banner', async () => {
  getDocumentAsync.mockRejectedValue(new Error('FileNotFoundException'));
  launchByLink('reelbout://import');
  launchApp();

  await press('Choose a file');

  await expectAnnouncement(FILE_ERROR);
});

it('does not announce a banner on an unfocused screen', async () => {
  let rejectPicker;
  getDocumentAsync.mockReturnValue(new Promise((_resolve, reject) => (rejectPicker = reject)));
  launchByLink('reelbout://import');
  launchApp();
  await press('Choose a file');
  await openLink('reelbout://about');
  await screen.findByText('What is stored');

  rejectPicker(new Error('FileNotFoundException'));
  await screen.findByText(FILE_ERROR, { includeHiddenElements: true });

  expect(announceForAccessibility).not.toHaveBeenCalled();
});
