import { beforeEach, expect, test } from 'vitest';
import { catalogueTitle, toTitle } from '../../../dev/tmdb';
import { stackForFile } from '../../../server/test/support';
import { createReelDealer } from '../../store/reelDealer';
import { setStatus } from '../../store/slices/marks';
import { reelReached } from '../../store/slices/reels';
import { launch, memoryStorage } from './support';

const catalogue = Array.from({ length: 45 }, (_, index) =>
  catalogueTitle({ id: `movie:${index + 1}`, name: `Story ${index}`, year: 2000, voteCount: 9_000 - index }),
);
const stack = await stackForFile({ catalogue, environment: { TMDB_CALLS_PER_SECOND: '200' } });
const idsOf = (titles) => titles.map((title) => title.id);

let store;
beforeEach(async () => {
  store = await launch(memoryStorage(), { serverUrl: stack.url });
});

test('a failure of TMDB is no end of the feed', async () => {
  const deal = createReelDealer(store);
  stack.tmdb.behave('down');
  expect(await deal([])).toMatchObject({ error: { status: 503 } });
  stack.tmdb.behave('normal');
  expect((await deal([])).data).toHaveLength(10);
});

test('every title is dealt once, except those marked or shown before', async () => {
  ['seen', 'want', 'dismissed'].forEach((status, index) =>
    store.dispatch(setStatus([toTitle(catalogue[index])], status)),
  );
  store.dispatch(reelReached([toTitle(catalogue[3])]));
  const deal = createReelDealer(store);
  const feed = [];
  for (let batch; (batch = (await deal(feed)).data).length > 0;) feed.push(...batch);
  expect(idsOf(feed).sort()).toEqual(idsOf(catalogue.slice(4)).sort());
});

test('only the last 500 titles are remembered', () => {
  for (let number = 1; number <= 520; number++) store.dispatch(reelReached([{ id: `movie:${number}` }]));
  const { shown } = store.getState().reels;
  expect([shown.length, shown[0], shown.at(-1)]).toEqual([500, 'movie:21', 'movie:520']);
});
