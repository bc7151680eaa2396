import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, press } from './support/app';

it('marks titles, votes, and finds the same canon after a restart', async () => {
  const app = launchApp();
  const tiles = await screen.findAllByRole('checkbox');
  expect(tiles).toHaveLength(24);
  tiles.slice(0, 3).forEach((tile) => fireEvent.press(tile));
  await press('Continue');

  const [, right] = await screen.findAllByRole('button', { name: /^Pick / });
  const winner = right.props.accessibilityLabel.replace('Pick ', '');
  fireEvent.press(right);
  await press('My Canon');
  const topRow = new RegExp(`^1. ${winner}.*score 1631, 1 vote`);
  expect(await screen.findByRole('button', { name: topRow })).toBeVisible();

  app.unmount();
  launchApp();
  await press('My Canon');
  await press(topRow);
  await press('Play trailer');
  expect(screen.UNSAFE_getByType('WebView').props.source.baseUrl).toBe('https://app.reelbout/');
});

it('searches for a title, places it, explains its rank and settles the top ten', async () => {
  launchApp();
  (await screen.findAllByRole('checkbox')).slice(0, 2).forEach((tile) => fireEvent.press(tile));
  await press('Continue');
  await press('Add titles');
  fireEvent.press((await screen.findAllByRole('checkbox'))[0]);
  await press('Continue');
  await press('Settle my top ten');
  expect(await screen.findByText('Top ten 0% settled')).toBeVisible();

  await press('Search');
  fireEvent.changeText(await screen.findByRole('searchbox'), 'mirror');
  await press(/^Mirror/);
  await press('Rank now');
  await press('Pick Mirror');
  await press('Back');
  await press('Why is it here?', 'tab');
  expect(await screen.findByText('1 win')).toBeVisible();
});
