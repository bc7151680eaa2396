import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp, press } from './support/app';

let mockBroken = false;
jest.mock('../../components/ranking/CanonList', () => {
  const { CanonList } = jest.requireActual('../../components/ranking/CanonList');
  return {
    CanonList(props) {
      if (mockBroken) throw new Error('A fault in a screen');
      return <CanonList {...props} />;
    },
  };
});

async function markSeen(count) {
  (await screen.findAllByRole('checkbox')).slice(0, count).forEach((tile) => fireEvent.press(tile));
}

it('offers a way on when a screen throws', async () => {
  const errors = jest.spyOn(console, 'error').mockImplementation(() => {});
  launchApp();
  await markSeen(2);
  await press('Continue');
  mockBroken = true;
  await press('My Canon');
  expect(await screen.findByText('This screen ran into a problem')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Go back' })).toBeVisible();

  mockBroken = false;
  await press('Try again');
  expect(await screen.findByRole('button', { name: /^2\. / })).toBeVisible();
  errors.mockRestore();
});

it('says when a save fails, and saves on Retry', async () => {
  let full = true;
  launchApp({
    storage: {
      ...AsyncStorage,
      multiSet: (pairs) => (full ? Promise.reject(new Error('full')) : AsyncStorage.multiSet(pairs)),
    },
  });
  await markSeen(1);
  expect(await screen.findByText(/aren't saved/)).toBeVisible();

  full = false;
  await press('Retry');
  await waitFor(() => expect(screen.queryByText(/aren't saved/)).toBeNull());
  expect(await AsyncStorage.getAllKeys()).toContainEqual(expect.stringContaining('guest/marks'));
});
