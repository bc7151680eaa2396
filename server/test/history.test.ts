import { historyEndpoints } from '@reelbout/core';
import { expect, it } from 'vitest';
import { EPISODE_IMDB_ID } from '../../dev/tmdb';
import { stackForFile } from './support';

const stack = await stackForFile();

async function verdictsOf(rows) {
  const { matches } = await stack.guest.call(historyEndpoints.match, { rows });
  return matches.map((match) => match.title?.id ?? match.outcome);
}

it("matches a guest's rows by id, then by name and year", async () => {
  const cases = [
    [{ name: 'Zerkalo', year: 1975, titleId: 'movie:1396' }, 'movie:1396'],
    [{ name: 'Matrix', year: 1999, imdbId: 'tt0133093' }, 'movie:603'],
    [{ name: 'Heat', year: 1995, titleId: 'movie:98765432', imdbId: 'tt0000001' }, 'movie:949'],
    [{ name: 'Fargo', year: 2014 }, 'tv:60622'],
    [{ name: 'Alien', year: 1978 }, 'movie:348'],
    [{ name: 'Fargo', year: null }, 'doubtful'],
    [{ name: 'Our Wedding Video', year: 2011 }, 'notFound'],
    [{ name: 'Pilot', year: 2008, imdbId: EPISODE_IMDB_ID }, 'episode'],
  ];
  expect(await verdictsOf(cases.map(([row]) => row))).toEqual(cases.map(([, verdict]) => verdict));
});

it('spends one TMDB call on a well-known film, and none the second time', async () => {
  const before = stack.tmdb.calls.length;
  await verdictsOf([{ name: 'Casablanca', year: 1942 }]);
  await verdictsOf([{ name: 'Casablanca', year: 1942 }]);
  expect(stack.tmdb.calls.length - before).toBe(1);
});

it('says to ask again, rather than not found, while TMDB is down', async () => {
  const rows = [
    { name: 'Rashomon', year: 1950 },
    { name: 'Breaking Bad', year: 2008, titleId: 'tv:1396' },
  ];
  stack.tmdb.behave('down');
  expect(await verdictsOf(rows)).toEqual(['retry', 'retry']);
  stack.tmdb.behave('normal');
  expect(await verdictsOf(rows)).toEqual(['movie:548', 'tv:1396']);
});

it('refuses more than 100 rows at a time', async () => {
  const { status, body } = await stack.guest.attempt(historyEndpoints.match, {
    rows: Array(101).fill({ name: 'Heat', year: 1995 }),
  });
  expect([status, body.error.message]).toEqual([400, expect.stringContaining('at most 100 rows')]);
});
