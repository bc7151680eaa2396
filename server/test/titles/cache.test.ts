import { titleEndpoints } from '@reelbout/core';
import { describe, expect, test } from 'vitest';
import { idsOf, manyTitles, titleStack } from './support';

const { guest, tmdb, pool, pass, newCatalog } = await titleStack(manyTitles(12));
const id = 'movie:10002';

const trendingAndDetails = () =>
  Promise.all([guest.call(titleEndpoints.trending, {}), guest.call(titleEndpoints.details, { id })]);
const staleness = async () => (await trendingAndDetails()).map((answer) => answer.stale);

test('another process reads what this one fetched', async () => {
  const answers = await trendingAndDetails();
  const other = newCatalog();
  expect(await Promise.all([other.trending('week'), other.details(id, 'US')])).toMatchObject(answers);
  expect(tmdb.calls).toHaveLength(2);
});

test('searches that differ in case and spacing share an answer', async () => {
  await guest.call(titleEndpoints.search, { q: 'story 3' });
  await guest.call(titleEndpoints.search, { q: ' STORY   3 ' });
  expect(tmdb.calls).toHaveLength(1);
});

test('each kind of answer expires in its own time', async () => {
  const callsAfter = async (duration) => {
    pass(duration);
    await trendingAndDetails();
    return tmdb.calls
      .splice(0)
      .map((call) => call.split('?')[0])
      .sort();
  };
  await callsAfter({});
  expect(await callsAfter({ minutes: 59 })).toEqual([]);
  expect(await callsAfter({ minutes: 2 })).toEqual(['/trending/all/week']);
  expect(await callsAfter({ hours: 23 })).toEqual(['/movie/10002', '/trending/all/week']);
});

test('callers who wait together cause one call', async () => {
  tmdb.delay(300);
  const catalog = newCatalog();
  const callers = Array.from({ length: 50 }, (_, index) => [
    catalog.trending('day'),
    catalog.details(id, index % 2 ? 'US' : 'GB'),
  ]);
  await Promise.all([...callers.flat(), catalog.lookup([id], 'DE')]);
  expect(tmdb.calls).toHaveLength(2);
});

describe('when TMDB fails', () => {
  test.each(['down', 'hang', 'rate-limited', 'garbage', 'unauthorized'])(
    '%s: serves expired copies, answers 503 without one, and recovers',
    async (mode) => {
      const [trending, details] = await trendingAndDetails();
      pass({ days: 2 });
      tmdb.behave(mode);
      const [copies, refusal] = await Promise.all([
        trendingAndDetails(),
        guest.attempt(titleEndpoints.search, { q: 'story' }),
      ]);
      expect(copies).toEqual([
        { ...trending, stale: true },
        { ...details, stale: true },
      ]);
      expect(refusal).toMatchObject({ status: 503, body: { error: { code: 'titles_unavailable' } } });

      tmdb.behave('normal');
      await expect.poll(staleness).toEqual([false, false]);
      expect((await guest.call(titleEndpoints.search, { q: 'story' })).titles).toHaveLength(12);
    },
  );

  test('a title known from a list opens with its offers marked as not loaded', async () => {
    await guest.call(titleEndpoints.trending, {});
    tmdb.behave('down');
    expect(await guest.call(titleEndpoints.details, { id })).toMatchObject({
      name: 'Story 2',
      offers: null,
      stale: true,
    });
    expect((await guest.attempt(titleEndpoints.details, { id: 'movie:5' })).status).toBe(503);
  });
});

describe('the purge', () => {
  const count = async (rows) => Number((await pool.query(`select count(*) from ${rows}`)).rows[0].count);

  test('takes searches and unknown ids within days, and the rest within six months', async () => {
    const catalog = newCatalog();
    await Promise.all([catalog.search('story'), catalog.trending('week'), catalog.details('movie:5', 'US')]);
    const leftAfter = async (duration) => {
      pass(duration);
      await catalog.purge();
      return [await count('tmdb_answers'), await count('titles')];
    };
    expect(await leftAfter({ hours: 1 })).toEqual([2, 13]);
    expect(await leftAfter({ days: 4 })).toEqual([1, 12]);
    expect(await leftAfter({ days: 175 })).toEqual([0, 0]);
  });

  test('takes the old details of a title that lists have renewed', async () => {
    const catalog = newCatalog();
    await catalog.details(id, 'US');
    pass({ days: 179 });
    await catalog.trending('week');
    await catalog.purge();
    expect(idsOf(await catalog.summaries([id]))).toEqual([id]);
    expect(await count('titles where facts is not null or offers is not null')).toBe(0);
  });
});
