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
