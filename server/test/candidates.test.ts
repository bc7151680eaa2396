import { titleEndpoints, watchEndpoints } from '@reelbout/core';
import { expect, it } from 'vitest';
import { idsOf, titleStack } from './titles/support';

const { guest, tmdb } = await titleStack();
const ask = (query) => guest.call(watchEndpoints.candidates, query);
const QUERY = { seeds: ['movie:603', 'tv:1396'], genres: [27, 878], country: 'GB', services: ['netflix'] };

it('merges films and shows, and says truly what ties each to the user', async () => {
  const { candidates, more, stale } = await ask(QUERY);
  expect({ more, stale }).toEqual({ more: true, stale: false });
  expect(new Set(idsOf(candidates)).size).toBe(candidates.length);
  for (const seed of QUERY.seeds) {
    expect(candidates.filter(({ similarTo }) => similarTo.includes(seed))).toHaveLength(20);
  }
  const ids = idsOf(candidates.filter(({ onServices }) => onServices));
  const { titles } = await guest.call(titleEndpoints.lookup, { ids, country: 'GB' });
  expect(new Set(titles.map(({ type }) => type))).toEqual(new Set(['film', 'tv']));
  for (const { offers } of titles) expect(idsOf(offers.stream)).toContain('netflix');
});

it('pages through the whole catalogue, and then ends', async () => {
  const found = new Set();
  for (let page = 1, more = true; more; page++) {
    const answer = await ask({ page });
    for (const { id } of answer.candidates) found.add(id);
    more = answer.more;
  }
  expect(found.size).toBe(tmdb.titles.length);
});

it('asks TMDB nothing the second time', async () => {
  await ask(QUERY);
  tmdb.calls.length = 0;
  await ask({ ...QUERY, genres: [878] });
  expect(tmdb.calls).toEqual([]);
});

it('passes over a seed that TMDB does not have, and a service that does not exist', async () => {
  const { candidates, stale } = await ask({ seeds: ['movie:999999999'], services: ['nonesuch'] });
  expect(stale).toBe(false);
  expect(candidates.length).toBeGreaterThanOrEqual(40);
  expect(candidates.filter(({ onServices, similarTo }) => onServices || similarTo.length)).toEqual([]);
});

it('gives what is cached while TMDB is down, and a 503 if that is nothing', async () => {
  const { candidates } = await ask({});
  tmdb.behave('down');
  const partial = await ask(QUERY);
  expect(partial.stale).toBe(true);
  expect(idsOf(partial.candidates)).toEqual(idsOf(candidates));
  expect((await guest.attempt(watchEndpoints.candidates, { ...QUERY, page: 2 })).status).toBe(503);
});

it.each([
  { seeds: Array(13).fill('movie:603') },
  { seeds: ['603'] },
  { genres: [1, 2, 3, 4] },
  { page: 501 },
])('refuses %j before asking TMDB', async (query) => {
  expect((await guest.attempt(watchEndpoints.candidates, query)).status).toBe(400);
  expect(tmdb.calls).toEqual([]);
});
