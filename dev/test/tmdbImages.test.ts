import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { catalogueTitle, DEMO_TITLES, startTmdbStandIn, TORN_POSTER } from '../tmdb';
import { cutEmblem } from '../tmdb/art/emblems';
import { PALETTES } from '../tmdb/art/palettes';
import { SCENES } from '../tmdb/art/scenes';

const awkwardTitles = [
  '<b>Tom & "Jerry"</b>',
  'M',
  'The Thing: One: Two',
  'Long '.repeat(60).trim(),
  'x'.repeat(300),
  '千と千尋',
].map((name, index) => catalogueTitle({ id: `movie:${index + 1}`, name }));

let tmdb;
beforeAll(async () => {
  tmdb = await startTmdbStandIn([...DEMO_TITLES, ...awkwardTitles]);
});
afterAll(() => tmdb.stop());

async function sizeOf(path) {
  const response = await fetch(tmdb.imageUrl + path);
  expect(response.headers.get('content-type'), path).toBe('image/jpeg');
  const { width, height } = await sharp(await response.arrayBuffer()).metadata();
  return [width, height];
}

test('serves each kind of picture at the width asked for, and counts no API call', async () => {
  expect(await sizeOf('/w342/poster-movie-603.jpg')).toEqual([342, 513]);
  expect(await sizeOf('/w1280/backdrop-tv-1399.jpg')).toEqual([1280, 720]);
  expect(await sizeOf('/w92/logo-8.jpg')).toEqual([92, 92]);
  expect(tmdb.calls).toEqual([]);
});

test.each([`/w342${TORN_POSTER.posterPath}`, '/w9999/poster-movie-603.jpg'])(
  'has nothing at %s',
  async (path) => {
    expect((await fetch(tmdb.imageUrl + path)).status).toBe(404);
  },
);

test('draws every scene', async () => {
  const titleOfScene = new Map(DEMO_TITLES.map((title) => [title.look.scene, title]));
  expect([...titleOfScene.keys()].sort()).toEqual(Object.keys(SCENES).sort());
  for (const { posterPath } of titleOfScene.values())
    expect(await sizeOf(`/w92${posterPath}`)).toEqual([92, 138]);
});

test('has every palette and emblem that the catalogue names', async () => {
  for (const { look } of DEMO_TITLES) {
    expect(PALETTES).toHaveProperty(look.palette);
    if (look.emblem) expect((await cutEmblem(look.emblem, 24)).width).toBeGreaterThan(4);
  }
});

test('draws a poster for an awkward name', async () => {
  for (const { posterPath } of awkwardTitles) expect(await sizeOf(`/w92${posterPath}`)).toEqual([92, 138]);
});
