import { discoverEndpoints } from '@reelbout/core';
import { expect, test } from 'vitest';
import { idsOf, manyTitles, titleStack } from './titles/support';

const { guest, tmdb, pass, newCatalog } = await titleStack(manyTitles(120));
const discover = (country = 'US') => guest.call(discoverEndpoints.page, { country });

test('one call fills every section, and a second asks TMDB nothing', async () => {
  await newCatalog().lookup(idsOf((await discover('gb')).titles), 'GB', { budgetMs: 20_000 });
  expect(tmdb.calls).toContainEqual(expect.stringMatching(/now_playing.*region=GB/));
  tmdb.calls.length = 0;

  const { titles, sections } = await discover('GB');
  expect(tmdb.calls).toEqual([]);
  expect(idsOf(titles)).toEqual([...new Set([...sections.trending, ...sections.theaters])]);
  expect(sections.trailers).toHaveLength(12);
  expect(idsOf(titles)).toEqual(expect.arrayContaining(sections.trailers));
});

test('sections that cannot be loaded are null beside the one that can', async () => {
  const { titles } = await newCatalog().trending('day');
  tmdb.behave('down');
  expect((await discover()).sections).toEqual({ trending: idsOf(titles), theaters: null, trailers: null });
});

test.each(['down', 'hang'])('with TMDB %s, expired lists are served as stale', async (behaviour) => {
  const { trending, theaters } = (await discover()).sections;
  pass({ hours: 7 });
  tmdb.behave(behaviour);
  expect(await discover()).toMatchObject({ stale: true, sections: { trending, theaters } });
});

test('with nothing cached and TMDB down, the call fails as unavailable', async () => {
  tmdb.behave('down');
  await expect(discover()).rejects.toThrow('answered 503');
});

test('a malformed country is refused', async () => {
  await expect(discover('Britain')).rejects.toThrow('A country is two letters');
});
