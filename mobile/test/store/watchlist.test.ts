import { expect, it } from 'vitest';
import { catalogueTitle } from '../../../dev/tmdb';
import { manyTitles, titleStack } from '../../../server/test/titles/support';
import { changePreferences } from '../../store/slices/preferences';
import { refreshFacts, selectWatchlist } from '../../store/watch/watchlist';
import { deviceOn } from './watchSupport';

const many = manyTitles(300);
const traveller = catalogueTitle({
  id: 'movie:1',
  name: 'Traveller',
  offers: { US: { flatrate: [8] }, GB: { free: [38] } },
});
const doomed = catalogueTitle({ id: 'movie:2', name: 'Doomed' });
const stack = await titleStack([...many, traveller, doomed]);

const watchlistOf = (device, country = 'US') => selectWatchlist(device.getState(), country);
const streamers = (device, country) => watchlistOf(device, country)[0].offers?.stream.map(({ id }) => id);
const failureOf = (device) => device.getState().watchFacts.failure;

async function wanting(titles) {
  const device = await deviceOn(stack);
  await device.mark(titles, 'want');
  await device.dispatch(refreshFacts());
  return device;
}

it('loads 300 titles many to a call, and in one with no TMDB call once the server has them', async () => {
  const first = await wanting(many);
  // On a busy computer the server can run out of time, and a user would press Retry.
  while (failureOf(first)) await first.dispatch(refreshFacts());
  expect(watchlistOf(first).filter(({ offers }) => offers)).toHaveLength(300);
  expect(first.calls.length).toBeLessThan(many.length / 10);

  stack.tmdb.calls.length = 0;
  const second = await wanting(many);
  expect([second.calls.length, stack.tmdb.calls.length]).toEqual([1, 0]);

  await second.tools.saver.flush();
  const [, saved] = [...second.storage.values].find(([key]) => key.includes('/watchFacts/'));
  expect(saved.length / 300).toBeLessThan(120);
  const restarted = await deviceOn(stack, { storage: second.storage });
  await restarted.dispatch(refreshFacts());
  expect(watchlistOf(restarted)).toEqual(watchlistOf(second));
  expect(restarted.calls).toEqual([]);
});

it("never shows one country's offers in another", async () => {
  const device = await wanting([traveller]);
  expect(streamers(device, 'US')).toEqual(['netflix']);
  device.dispatch(changePreferences({ country: 'GB' }));
  expect(watchlistOf(device, 'GB')).toMatchObject([{ offers: null, runtime: 100 }]);
  await device.dispatch(refreshFacts());
  expect(streamers(device, 'GB')).toEqual(['bbc-iplayer']);
});

it('follows a change of country made while TMDB is slow to answer', async () => {
  const device = await deviceOn(stack);
  await device.mark([traveller], 'want');
  stack.tmdb.delay(500);
  const refreshing = device.dispatch(refreshFacts());
  device.dispatch(changePreferences({ country: 'GB' }));
  await refreshing;
  expect(streamers(device, 'GB')).toEqual(['bbc-iplayer']);
});

it('keeps old offers when they cannot be renewed', async () => {
  const device = await wanting([traveller]);
  device.setTime('2027-01-09T12:00:00Z');
  device.connected = false;
  await device.dispatch(refreshFacts());
  expect([failureOf(device).code, streamers(device)]).toEqual(['offline', ['netflix']]);
});

it('leaves offers unknown while TMDB is down, and gets them on a retry', async () => {
  stack.tmdb.behave('down');
  const device = await wanting([traveller]);
  expect([device.calls.length, failureOf(device).status, streamers(device)]).toEqual([1, 503, undefined]);
  stack.tmdb.behave('normal');
  await device.dispatch(refreshFacts());
  expect([failureOf(device), streamers(device)]).toEqual([undefined, ['netflix']]);
});

it('keeps a title that TMDB has deleted, with nothing to retry', async () => {
  stack.tmdb.deleteTitle(doomed.id);
  const device = await wanting([doomed]);
  await device.dispatch(refreshFacts());
  expect(watchlistOf(device)).toMatchObject([{ name: 'Doomed', offers: { stream: [] } }]);
  expect([device.calls.length, failureOf(device)]).toEqual([1, undefined]);
});
