import { screen, waitFor } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { press } from './support/app';
import { launchAsMember } from './support/members';
import { launchByLink, openLink } from './support/system';

describe('when a link opens a screen over an open sheet', () => {
  beforeEach(async () => {
    launchByLink('reelbout://settings');
    await launchAsMember();
    await press('Sign out');
    await screen.findByText('Sign out?');
    await openLink('reelbout://about');
    await screen.findByText('What is stored');
  });

  it('dismisses the modal', () => {
    // A native modal covers the new screen even though its own screen is hidden.
    expect(screen.queryByText('Sign out?', { includeHiddenElements: true })).toBeNull();
  });

  it('shows the sheet again after Back', async () => {
    await press('Back');

    expect(await screen.findByText('Sign out?')).toBeVisible();
  });
});

describe("a new list's name field", () => {
  beforeEach(async () => {
    TextInput.prototype.focus.mockClear();
    launchByLink('reelbout://lists');
    await launchAsMember();
    await press('New list');
  });

  if (Platform.OS === 'android') {
    it('is focused after the modal has opened', async () => {
      expect(await screen.findByLabelText('List name')).toHaveProp('autoFocus', false);
      await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1));
    });
  } else {
    it('is focused on mount', async () => {
      expect(await screen.findByLabelText('List name')).toHaveProp('autoFocus', true);
    });
  }
});
