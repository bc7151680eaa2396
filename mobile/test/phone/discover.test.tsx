import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { launchApp, press } from './support/app';

const PAGE = { height: 600, width: 390 };
const players = () => screen.UNSAFE_queryAllByType('WebView');
const videoId = () => players()[0].props.source.html.match(/"videoId":"(.+?)"/)[1];
const report = (name, data) =>
  fireEvent(players()[0], 'message', { nativeEvent: { data: JSON.stringify({ name, data }) } });
const openTab = async (name) => fireEvent.press((await screen.findAllByText(name)).at(-1));

async function launchTo(tab) {
  launchApp();
  (await screen.findAllByRole('checkbox')).slice(0, 2).forEach((tile) => fireEvent.press(tile));
  await press('Continue');
  await openTab(tab);
}

it('refreshes Discover by pulling, and plays a trailer from "See all"', async () => {
  await launchTo('Discover');
  await screen.findByText('Trailers today');
  const control = () => screen.UNSAFE_getByType(RefreshControl).props;
  act(() => control().onRefresh());
  expect(control().refreshing).toBe(true);
  await waitFor(() => expect(control().refreshing).toBe(false));

  await press('See all: Trailers today');
  fireEvent.press((await screen.findAllByLabelText(/^Play trailer: /))[0]);
  await waitFor(() => expect(players()).toHaveLength(1));
  expect(players()[0].props.source.baseUrl).toBe('https://app.reelbout/');

  const refused = videoId();
  report('onError', 150);
  expect(videoId()).not.toBe(refused);
  report('onError', 101);
  expect(screen.getByText('Watch on YouTube')).toBeVisible();
});

it('plays one reel at a time, marks it, and stops on leaving the tab', async () => {
  await launchTo('Reels');
  const feed = await screen.findByTestId('reel-feed');
  fireEvent(feed, 'layout', { nativeEvent: { layout: PAGE } });
  await waitFor(() => expect(players()).toHaveLength(1));
  await press('Want', 'checkbox');
  expect(screen.getByRole('checkbox', { name: 'Want' })).toBeChecked();

  const first = videoId();
  report('unreachable');
  expect(within(feed).getByText("YouTube can't be reached right now.")).toBeVisible();
  fireEvent.scroll(feed, { nativeEvent: { contentOffset: { y: PAGE.height }, layoutMeasurement: PAGE } });
  expect(players()).toHaveLength(1);
  expect(videoId()).not.toBe(first);
  expect(screen.getByRole('checkbox', { name: 'Want' })).not.toBeChecked();

  const { source } = players()[0].props;
  await press('Mute');
  expect(players()[0].props.source).toBe(source);
  await openTab('Rank');
  await waitFor(() => expect(players()).toHaveLength(0));
});
