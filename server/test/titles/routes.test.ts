import { titleEndpoints } from '@reelbout/core';
import { describe, expect, test } from 'vitest';
import { catalogueTitle } from '../../../dev/tmdb';
import { idsOf, manyTitles, titleStack } from './support';

const { guest, tmdb, pass, newCatalog } = await titleStack([
  catalogueTitle({
    id: 'movie:603',
    name: 'The Matrix',
    year: 1999,
    imdbId: 'tt0133093',
    offers: { US: { flatrate: [1796, 8], ads: [73], rent: [2], buy: [10, 2] }, CA: { flatrate: [119] } },
  }),
  catalogueTitle({ id: 'movie:604', name: 'The Matrix Reloaded', year: 2003 }),
  catalogueTitle({ id: 'movie:1396', name: 'Mirror' }),
  catalogueTitle({ id: 'tv:1396', name: 'Breaking Bad', runtime: 56, seasons: 5 }),
  catalogueTitle({ id: 'movie:1', name: 'Harbour 1984', year: 2020 }),
  catalogueTitle({ id: 'movie:2', name: 'Harbour', year: 1984 }),
  catalogueTitle({ id: 'movie:3', name: 'Withdrawn', year: null }),
  ...manyTitles(330),
]);

const search = async (q) => idsOf((await guest.call(titleEndpoints.search, { q })).titles);
const details = (id, country = 'US') => guest.call(titleEndpoints.details, { id, country });

describe('search', () => {
  test('drops people and adult rows', async () => {
    expect((await search('matrix')).sort()).toEqual(['movie:603', 'movie:604']);
  });

  test.each([
    'matrix 1999',
    'The Matrix (1999)',
    'matrix, 1999',
    'tt0133093',
    'https://www.imdb.com/title/tt0133093/?ref_=x',
  ])('finds just the one film for "%s"', async (q) => expect(await search(q)).toEqual(['movie:603']));

  test('puts a name that ends in a year before the titles of that year', async () => {
    expect(await search('harbour 1984')).toEqual(['movie:1', 'movie:2']);
  });

  test('forgives a wrong year', async () => {
    expect(await search('matrix 1998')).toContain('movie:603');
  });
});

describe('details', () => {
  test('tells a film from the show with the same number', async () => {
    expect(await details('movie:1396')).toMatchObject({ name: 'Mirror', type: 'film', seasons: null });
    expect(await details('tv:1396')).toMatchObject({
      name: 'Breaking Bad',
      type: 'tv',
      runtime: 56,
      seasons: 5,
    });
  });

  test('serves every country’s offers, grouped by service, from one TMDB call', async () => {
    expect((await details('movie:603')).offers).toMatchObject({
      link: 'https://www.themoviedb.org/movie/603/watch?locale=US',
      stream: [{ id: 'netflix', name: 'Netflix' }, { id: 'tubi' }],
      rent: [{ id: '2', name: 'Apple TV Store' }],
      buy: [{ id: '10' }, { id: '2' }],
    });
    expect((await details('movie:603', 'ca')).offers).toMatchObject({
      stream: [{ id: 'prime-video' }],
      rent: [],
    });
    expect((await details('movie:603', 'FR')).offers).toEqual({ link: null, stream: [], rent: [], buy: [] });
    expect(tmdb.calls).toHaveLength(1);
  });

  test('keeps a deleted title’s name, with no offers, banner or repeated call', async () => {
    await details('movie:3');
    tmdb.deleteTitle('movie:3');
    pass({ days: 2 });
    const kept = { name: 'Withdrawn', stale: false, offers: { stream: [], rent: [], buy: [] } };
    expect(await details('movie:3')).toMatchObject(kept);
    expect(await newCatalog().details('movie:3', 'GB')).toMatchObject(kept);
    expect(tmdb.calls).toHaveLength(2);

    pass({ days: 2 });
    tmdb.behave('down');
    expect(await details('movie:3')).toMatchObject(kept);
  });

  test('answers 404 for a title that it never knew, and remembers that', async () => {
    const ask = () => guest.attempt(titleEndpoints.details, { id: 'movie:999' });
    expect([(await ask()).status, (await ask()).status]).toEqual([404, 404]);
    expect(tmdb.calls).toHaveLength(1);
  });

  test.each(['603', 'person:1', 'movie:0', 'movie:0603', 'movie:1234567890', 'movie:603/../604'])(
    'refuses the id %s without asking TMDB',
    async (id) => {
      expect((await guest.attempt(titleEndpoints.details, { id })).status).toBe(400);
      await expect(newCatalog().lookup([id], 'US')).rejects.toMatchObject({ status: 400 });
      expect(tmdb.calls).toEqual([]);
    },
  );
});

describe('well-known titles', () => {
  test('open with the most voted films and shows of several decades', async () => {
    const { titles } = await guest.call(titleEndpoints.wellKnown, {});
    expect(new Set(titles.slice(0, 6).map((title) => title.type)).size).toBe(2);
    expect(new Set(titles.map((title) => Math.floor(title.year / 10))).size).toBeGreaterThanOrEqual(5);
    expect(idsOf(titles)).toContain('tv:10000');
    expect(tmdb.calls).toHaveLength(7);
  });

  test('come 24 to a page until each has been dealt once', async () => {
    const pages = [];
    for (let more = true; more;) {
      const answer = await guest.call(titleEndpoints.wellKnown, { page: pages.length + 1 });
      pages.push(idsOf(answer.titles));
      more = answer.more;
    }
    expect(pages.map((page) => page.length)).toEqual(Array(14).fill(24));
    expect(pages.flat().sort()).toEqual(idsOf(tmdb.titles.filter((title) => title.year)).sort());
  });
});

test('trending holds only titles', async () => {
  const { titles } = await guest.call(titleEndpoints.trending, {});
  expect(titles).toHaveLength(18);
  expect(idsOf(tmdb.titles)).toEqual(expect.arrayContaining(idsOf(titles)));
});

test('lists countries by name, and a country’s services once each, without shops', async () => {
  const { countries } = await guest.call(titleEndpoints.countries, {});
  expect(countries.slice(-2)).toEqual([
    { code: 'GB', name: 'United Kingdom' },
    { code: 'US', name: 'United States' },
  ]);
  const { services } = await guest.call(titleEndpoints.services, { country: 'GB' });
  expect(idsOf(services).join(' ')).toBe(
    'netflix prime-video disney-plus hbo-max apple-tv paramount-plus bbc-iplayer mubi',
  );
});
