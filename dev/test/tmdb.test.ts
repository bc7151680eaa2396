import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { catalogueTitle, EPISODE_IMDB_ID, LOST_REEL, startTmdbStandIn } from '../tmdb';

let tmdb;
let today;

beforeEach(async () => {
  today = '2027-03-01';
  tmdb = await startTmdbStandIn(undefined, () => new Date(`${today}T12:00:00Z`));
});
afterEach(() => tmdb.stop());

const call = (path, token = tmdb.token) =>
  fetch(tmdb.apiUrl + path, { headers: { authorization: `Bearer ${token}` } });
const get = async (path) => (await call(path)).json();
const rowsOf = async (path) => (await get(path)).results;
const namesOf = async (path) => (await rowsOf(path)).map((row) => row.title ?? row.name);
const refusalOf = async (response) => [response.status, (await response.json()).status_code];

test('refuses with the statuses and codes of TMDB', async () => {
  expect(await refusalOf(await call('/movie/603', 'wrong'))).toEqual([401, 7]);
  expect(await refusalOf(await call('/movie/1'))).toEqual([404, 34]);
  expect(await refusalOf(await call('/nowhere'))).toEqual([404, 34]);
  expect(await refusalOf(await call('/discover/movie?page=501'))).toEqual([400, 22]);
});

test('mixes a person, an adult row and a repeat into trending', async () => {
  const first = await rowsOf('/trending/all/week');
  const second = await rowsOf('/trending/all/week?page=2');
  expect(first).toHaveLength(20);
  expect(first.filter((row) => row.media_type === 'person')).toHaveLength(1);
  expect(first.filter((row) => row.adult)).toHaveLength(1);
  expect(second[0]).toEqual(first[19]);
});

test.each(['/trending/all/day', '/movie/now_playing', '/movie/603/videos'])(
  '%s changes with the day',
  async (path) => {
    const before = await rowsOf(path);
    expect(await rowsOf(path)).toEqual(before);
    today = '2027-03-02';
    expect(await rowsOf(path)).not.toEqual(before);
  },
);

test('searches without regard to case or accents, and by year', async () => {
  expect(await namesOf('/search/movie?query=AMELIE')).toEqual(['Amélie']);
  expect(await namesOf('/search/movie?query=dune')).toEqual(['Dune', 'Dune: Part Two']);
  expect(await namesOf('/search/movie?query=dune&year=2024')).toEqual(['Dune: Part Two']);
  expect(await get('/search/multi?query=zzzz')).toMatchObject({ results: [], total_pages: 1 });
});

test('keeps the obscure titles to search', async () => {
  expect(await rowsOf('/search/movie?query=lost+reel')).toMatchObject([
    { poster_path: null, release_date: '' },
  ]);
  expect(await namesOf('/discover/movie?sort_by=vote_count.asc')).not.toContain(LOST_REEL.name);
});

test('finds films, shows and an episode by IMDb id', async () => {
  const find = (id) => get(`/find/${id}?external_source=imdb_id`);
  expect(await find('tt0133093')).toMatchObject({ movie_results: [{ id: 603 }], tv_results: [] });
  expect(await find('tt0944947')).toMatchObject({ movie_results: [], tv_results: [{ id: 1399 }] });
  expect(await find(EPISODE_IMDB_ID)).toMatchObject({ tv_episode_results: [{ show_id: 1396 }] });
});

test('appends the same extras that their own paths give', async () => {
  const extras = ['videos', 'watch/providers', 'recommendations', 'external_ids'];
  const details = await get(`/movie/603?append_to_response=${extras}`);
  for (const extra of extras)
    expect(await get(`/movie/603/${extra}`)).toEqual({ id: 603, ...details[extra] });
  expect(details.videos.results.map(({ type }) => type)).toEqual(['Clip', 'Trailer', 'Teaser']);
  expect(details.recommendations.results.slice(0, 5).map(({ title }) => title)).toContain(
    'Terminator 2: Judgment Day',
  );
});

test('deletes a film and keeps the show with the same number', async () => {
  expect(await get('/movie/1396')).toMatchObject({ title: 'Mirror' });
  tmdb.deleteTitle('movie:1396');
  expect((await call('/movie/1396')).status).toBe(404);
  expect(await namesOf('/search/movie?query=mirror')).toEqual([]);
  expect(await get('/tv/1396')).toMatchObject({ name: 'Breaking Bad' });
});

test.each([
  ['down', 503, 9],
  ['rate-limited', 429, 25],
  ['unauthorized', 401, 7],
])('can be %s, and recover', async (mode, status, code) => {
  tmdb.behave(mode);
  expect(await refusalOf(await call('/movie/603'))).toEqual([status, code]);
  tmdb.behave('normal');
  expect((await call('/movie/603')).status).toBe(200);
});

test('can send garbage as a success', async () => {
  tmdb.behave('garbage');
  const response = await call('/movie/603');
  expect(response.status).toBe(200);
  await expect(response.json()).rejects.toThrow(SyntaxError);
});

test('records a call that it leaves hanging', async () => {
  tmdb.behave('hang');
  const hanging = call('/movie/603?language=en').catch(() => 'cut off');
  await expect.poll(() => tmdb.calls).toEqual(['/movie/603?language=en']);
  tmdb.behave('normal');
  expect(await Promise.race([hanging, get('/tv/1399')])).toMatchObject({ id: 1399 });
});

describe('discover, on a catalogue of its own', () => {
  beforeEach(async () => {
    await tmdb.stop();
    tmdb = await startTmdbStandIn(
      [
        { id: 'movie:1', name: 'A', year: 1980, genres: [18, 35], offers: { US: { flatrate: [8] } } },
        { id: 'movie:2', name: 'B', year: 1990, genres: [18], voteCount: 10, offers: { US: { rent: [2] } } },
        { id: 'movie:3', name: 'C', year: 2000, genres: [27], offers: { GB: { flatrate: [8] } } },
      ].map(catalogueTitle),
    );
  });

  test.each([
    ['with_genres=18,35', 'A'],
    ['with_genres=35|27', 'AC'],
    ['without_genres=35,27', 'B'],
    ['watch_region=US&with_watch_providers=8|2', 'AB'],
    ['watch_region=US&with_watch_providers=8|2&with_watch_monetization_types=flatrate|ads', 'A'],
    ['watch_region=GB&with_watch_providers=8', 'C'],
    ['vote_count.gte=100', 'AC'],
    ['primary_release_date.gte=1985-01-01&primary_release_date.lte=1995-01-01', 'B'],
    ['sort_by=primary_release_date.desc', 'CBA'],
    ['with_genre=27', 'ABC'],
    ['page=2', ''],
  ])('%s', async (query, names) => {
    expect(await namesOf(`/discover/movie?${query}`)).toEqual([...names]);
  });
});
