import { imageUrl } from '@reelbout/core';
import { expect, test } from 'vitest';
import { stackForFile } from '../support';
import { scriptedServer } from './support';

const tmdb = await scriptedServer();
const stack = await stackForFile({ environment: { TMDB_IMAGE_URL: `${tmdb.url}/t/p` } });
const get = (path, size = 'w342') => fetch(imageUrl(stack.url, size, path));
const JPEG = { 'Content-Type': 'image/jpeg' };
const picture = Buffer.from([0xff, 0xd8, 0xff, 0x00, 0xd9]);

test('passes an image on, fetched once and without the token, to be kept for months', async () => {
  tmdb.answer(picture, 200, JPEG);
  await Promise.all([get('/poster.jpg'), get('/poster.jpg')]);
  const response = await get('/poster.jpg');
  expect(Buffer.from(await response.arrayBuffer())).toEqual(picture);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'public, max-age=15552000, immutable',
    'content-security-policy': expect.stringContaining('sandbox'),
  });
  expect(tmdb.requests.map(({ url, headers }) => [url, headers.authorization])).toEqual([
    ['/t/p/w342/poster.jpg', undefined],
  ]);
});

test.each([
  ['original', '/a.jpg'],
  ['w342', '/a.html'],
  ['w342', '/..%2Fa.jpg'],
  ['w342', '/a.jpg%3Fb'],
])('refuses %s%s without asking TMDB', async (size, path) => {
  expect((await get(path, size)).status).toBe(400);
  expect(tmdb.requests).toEqual([]);
});

test.each([
  ['a missing image', 404, [{}, 404]],
  ['TMDB’s 401', 503, [{}, 401]],
  ['a page', 503, [Buffer.from('<p>'), 200, { 'Content-Type': 'text/html' }]],
  ['a redirect', 503, [{}, 302, { Location: '/elsewhere.jpg' }]],
  ['an empty image', 503, [Buffer.alloc(0), 200, JPEG]],
  ['a huge image', 503, [Buffer.alloc(4 * 2 ** 20), 200, JPEG]],
])('%s gives a %i that is not kept', async (_name, status, answer) => {
  tmdb.answer(...answer);
  const response = await get('/other.jpg');
  expect([response.status, response.headers.get('Cache-Control')]).toEqual([status, 'no-store']);
  expect(tmdb.requests).toHaveLength(1);
});
