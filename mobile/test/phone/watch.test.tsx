import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { launchApp, press } from './support/app';

async function topName() {
  const card = within(await screen.findByTestId('top-card')).getByRole('button');
  return card.props.accessibilityLabel.split(/\. \d{4} · /)[0];
}

it('swipes a card to the watchlist, picks it for tonight, and restores a dismissed one', async () => {
  launchApp();
  const tiles = await screen.findAllByRole('checkbox');
  tiles.slice(0, 2).forEach((tile) => fireEvent.press(tile));
  await press('Continue');
  fireEvent.press(await screen.findByText('Deck'));

  const wanted = await topName();
  const { gesture } = screen.UNSAFE_getAllByType(GestureDetector).at(-1).props;
  await act(async () =>
    fireGestureHandler(gesture, [{ translationX: 20 }, { state: State.END, translationX: 160 }]),
  );
  await screen.findByText('2 of 20');
  const dismissed = await topName();
  await press('Not for me');

  await press('Watchlist');
  expect(await screen.findByRole('button', { name: `Remove ${wanted}` })).toBeVisible();
  await press('Pick for tonight');
  expect(await screen.findByRole('button', { name: `Open ${wanted}` })).toBeVisible();

  screen.unmount();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('reelbout:///dismissed');
  launchApp();
  await press(`Restore ${dismissed}`);
  expect(await screen.findByText('Nothing dismissed')).toBeVisible();
});
