import { titleEndpoints, titleSchema } from '@reelbout/core';
import { describe, expect, test } from 'vitest';
import { catalogueTitle, EPISODE_IMDB_ID } from '../../../dev/tmdb';
import { idsOf, manyTitles, titleStack } from './support';

const stories = manyTitles(300).map((title) => ({ ...title, offers: {} }));
const orbit = { name: 'Orbit', genres: [878] };
const { guest, tmdb, pass, newCatalog } = await titleStack([
  catalogueTitle({
    ...orbit,
    id: 'movie:1',
    year: 1990,
    voteCount: 900,
    offers: { US: { flatrate: [2616] } },
  }),
  catalogueTitle({ ...orbit, id: 'movie:2', year: 2010, voteCount: 50, offers: { US: { rent: [2616] } } }),
  catalogueTitle({ ...orbit, id: 'tv:1', year: 2010, genres: [10765], imdbId: 'tt0000011' }),
  ...stories,
]);
const ids = idsOf(stories);

describe('lookup', () => {
  test('gives 300 titles in order, and makes no call once they are cached', async () => {
    await expect
      .poll(async () => (await newCatalog().lookup(ids, 'US', { budgetMs: 60_000 })).missing, {
        timeout: 80_000,
      })
      .toEqual([]);
    tmdb.calls.length = 0;
    const answer = await guest.call(titleEndpoints.lookup, { ids, country: 'GB' });
    expect({ ...answer, titles: idsOf(answer.titles) }).toEqual({
      titles: ids,
      missing: [],
      gone: [],
      stale: false,
    });
    expect(tmdb.calls).toEqual([]);
    expect((await guest.attempt(titleEndpoints.lookup, { ids: [...ids, 'movie:1'] })).status).toBe(400);
  });

  test('tells ids that are gone from those that could not be fetched', async () => {
    const catalog = newCatalog();
    await Promise.all([catalog.lookup(['movie:1', 'movie:9'], 'US'), catalog.search('orbit')]);
    tmdb.behave('down');
    expect(await catalog.lookup(['movie:1', 'movie:1', 'movie:2', 'movie:8', 'movie:9'], 'US')).toMatchObject(
      {
        titles: [
          { id: 'movie:1', offers: { stream: [{ id: 'paramount-plus' }] } },
          { id: 'movie:2', offers: null },
        ],
        missing: ['movie:2', 'movie:8'],
        gone: ['movie:9'],
        stale: true,
      },
    );
  });

  test('stops waiting when its budget is spent, and goes on fetching', async () => {
    const catalog = newCatalog();
    tmdb.delay(1_500);
    expect(await catalog.lookup(['movie:1'], 'US', { budgetMs: 1 })).toMatchObject({
      missing: ['movie:1'],
      stale: false,
    });
    await expect.poll(async () => (await catalog.lookup(['movie:1'], 'US')).missing).toEqual([]);
    expect(tmdb.calls).toHaveLength(1);
  });

  test('serves a copy from yesterday at once, and renews it afterwards', async () => {
    const catalog = newCatalog();
    const cachedAt = async () => (await catalog.lookup(['movie:1'], 'US')).titles[0].cachedAt;
    const first = await cachedAt();
    pass({ hours: 30 });
    expect(await cachedAt()).toBe(first);
    await expect.poll(cachedAt).not.toBe(first);
  });
});

test('summaries come from PostgreSQL alone, however old', async () => {
  await newCatalog().search('orbit');
  pass({ days: 100 });
  const summaries = await newCatalog().summaries(['tv:1', 'movie:8', 'movie:1']);
  expect(idsOf(titleSchema.strict().array().parse(summaries))).toEqual(['tv:1', 'movie:1']);
  expect(tmdb.calls).toHaveLength(1);
});

test.each([
  [{ type: 'film', genres: [10765], sort: 'votes' }, ['movie:1', 'movie:2']],
  [{ type: 'film', genres: [878, 27], sort: 'date' }, ['movie:2', 'movie:1']],
  [{ type: 'film', genres: [878], minVotes: 100 }, ['movie:1']],
  [{ type: 'film', genres: [878], fromYear: 2010, toYear: 2010 }, ['movie:2']],
  [{ type: 'film', streaming: { services: ['netflix', 'paramount-plus'], country: 'US' } }, ['movie:1']],
  [{ type: 'film', streaming: { services: ['no-such-service'], country: 'US' } }, []],
  [{ type: 'tv', genres: [878] }, ['tv:1']],
  [{ type: 'tv', genres: [27] }, []],
])('discover %j', async (options, expected) => {
  expect(idsOf((await newCatalog().discover(options)).titles)).toEqual(expected);
});

test('now playing is asked for by country', async () => {
  const { titles } = await newCatalog().nowPlaying('DE');
  expect(new Set(titles.map((title) => title.type))).toEqual(new Set(['film']));
  expect(tmdb.calls).toEqual(['/movie/now_playing?region=DE&page=1']);
});

test('recommendations share the details call', async () => {
  const catalog = newCatalog();
  await catalog.details('movie:1', 'GB');
  expect(idsOf((await catalog.recommendations('movie:1')).titles)).toContain('movie:2');
  expect(tmdb.calls).toHaveLength(1);
  expect(await catalog.recommendations('movie:9')).toEqual({ titles: [], stale: false });
});

test('searches by name, type and year', async () => {
  const found = async (options) => idsOf((await newCatalog().searchByName('Orbit', options)).titles);
  expect(await found({ year: 2010 })).toEqual(['movie:2', 'tv:1']);
  expect(await found({ type: 'tv' })).toEqual(['tv:1']);
});

test('finds by IMDb id, and tells an episode from an unknown id', async () => {
  const { findByImdbId } = newCatalog();
  expect(await findByImdbId('tt0000011')).toMatchObject({ titles: [{ id: 'tv:1' }], isEpisode: false });
  expect(await findByImdbId(EPISODE_IMDB_ID)).toMatchObject({ titles: [], isEpisode: true });
  expect(await findByImdbId('tt0000012')).toMatchObject({ titles: [], isEpisode: false });
  expect(await findByImdbId('not an id')).toMatchObject({ titles: [], isEpisode: false });
  expect(tmdb.calls).toHaveLength(3);
});
