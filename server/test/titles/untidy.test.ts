import { gzipSync } from 'node:zlib';
import { titleCardSchema, titleListSchema } from '@reelbout/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pageAnswers, titleRow } from '../../src/titles/tmdb/cards';
import { scriptedServer, titleStack, UNAVAILABLE } from './support';

const stack = await titleStack([]);
const tmdb = await scriptedServer();
const newCatalog = () => stack.newCatalog({ TMDB_BASE_URL: tmdb.url });
const film = (id, fields) => ({ id, media_type: 'movie', title: `Film ${id}`, ...fields });

test('untidy rows are mended or dropped, and the rest of the page stays', async () => {
  const dropped = [
    null,
    film('7'),
    film(8, { title: ' ' }),
    film(9, { softcore: true }),
    film(10, { media_type: 'collection' }),
  ];
  tmdb.answer({
    page: 500,
    total_pages: 57_004,
    results: [
      ...dropped,
      film(1, {
        title: ' Two\n\u0000lines\ud800 ',
        release_date: '',
        poster_path: '/a/b.jpg',
        genre_ids: [18, null, 18],
      }),
      film(2, { title: `${'x'.repeat(299)}🎬`, release_date: '2020-02-31', popularity: null }),
      film(3, { title: '', original_title: '鏡', release_date: '1975-03-07' }),
      film(1),
    ],
  });
  const page = await newCatalog().trending('week');
  expect(page.more).toBe(false);
  expect(titleListSchema.parse(page).titles).toMatchObject([
    { name: 'Two lines', year: null, posterPath: null, genres: [18] },
    { name: 'x'.repeat(299), releaseDate: null, popularity: 0 },
    { name: '鏡', year: 1975 },
  ]);
});

test('whatever its other fields hold, a row with an id and a name becomes a valid card', () => {
  const anything = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary', maxLength: 400, size: 'max' }),
  );
  const fields = Object.fromEntries(Object.keys(titleRow.shape).map((field) => [field, anything]));
  const named = { id: 1, media_type: 'tv', original_name: 'Named', adult: false, softcore: false };
  fc.assert(
    fc.property(fc.record(fields, { requiredKeys: [] }), (row) => {
      const [fetched] = pageAnswers.all.parse({ results: [{ ...row, ...named }] }).titles;
      const card = { ...fetched, cachedAt: '2027-01-07T00:00:00Z' };
      expect(titleCardSchema.parse(card)).toEqual(card);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test.each([
  ['gzipped bytes with no header', gzipSync(JSON.stringify(film(1, { results: [] }))), 200, {}],
  ['half a body', Buffer.from('{"id":1,"results":[{'), 200, {}],
  ['an error sent as a success', { success: false, status_code: 11 }, 200, {}],
  ['a title with no name', { id: 1 }, 200, {}],
  ['a proxy’s 404 page', Buffer.from('<h1>Not found</h1>'), 404, { 'Content-Type': 'text/html' }],
])('%s is a failure, and is not cached', async (_name, body, status, headers) => {
  const catalog = newCatalog();
  tmdb.answer(body, status, headers);
  await expect(catalog.trending('week')).rejects.toMatchObject(UNAVAILABLE);
  await expect(catalog.details('movie:1', 'US')).rejects.toMatchObject(UNAVAILABLE);

  tmdb.answer(film(1, { results: [film(2)] }));
  expect(await catalog.trending('week')).toMatchObject({ titles: [{ name: 'Film 2' }] });
  expect(await catalog.details('movie:1', 'US')).toMatchObject({ name: 'Film 1' });
});

test('trailers are YouTube’s alone, with sound keys, best first', async () => {
  const video = (letter, fields) => ({
    key: letter.repeat(11),
    site: 'YouTube',
    type: 'Trailer',
    official: true,
    ...fields,
  });
  const results = [
    video('x', { type: 'Clip' }),
    video('y', { site: 'Vimeo' }),
    video('"'),
    video('d', { type: 'Teaser' }),
    video('c', { official: false }),
    video('b', { published_at: '2020-01-01T00:00:00.000Z' }),
    video('a', { published_at: '2021-01-01 00:00:00 UTC' }),
    video('b'),
  ];
  tmdb.answer(film(1, { videos: { results } }));
  const { trailers } = await newCatalog().details('movie:1', 'US');
  expect(trailers.map((trailer) => trailer.youtubeKey[0])).toEqual(['a', 'b', 'c', 'd']);
  expect(trailers[0].publishedAt).toBe('2021-01-01T00:00:00.000Z');
});

test('offers that TMDB left out count as not loaded, and are soon asked for again', async () => {
  const catalog = newCatalog();
  tmdb.answer(film(1));
  expect((await catalog.details('movie:1', 'US')).offers).toBeNull();

  const flatrate = [
    { provider_id: 1825, provider_name: 'Max Amazon Channel', logo_path: '/reseller.png' },
    { provider_id: 9001, provider_name: ' Corner  Cinema ' },
    { provider_name: 'No id' },
    { provider_id: 1899, provider_name: 'Max', logo_path: '/own.png' },
  ];
  tmdb.answer(
    film(1, { 'watch/providers': { results: { GB: null, US: { link: 'mailto:a@b.test', flatrate } } } }),
  );
  stack.pass({ minutes: 11 });
  expect((await catalog.details('movie:1', 'US')).offers).toMatchObject({
    link: null,
    stream: [
      { id: 'hbo-max', name: 'HBO Max', logoPath: '/own.png' },
      { id: '9001', name: 'Corner Cinema', logoPath: null },
    ],
  });
});
