import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildCanon, candidateQuery, learnTaste, recommend, tasteScore } from '../../src';
import {
  COMEDY,
  DRAMA,
  film,
  films,
  HORROR,
  NO_TASTE,
  SCIFI,
  SCIFI_FAN,
  tasteFrom,
  TV_SCIFI,
} from './support';

const order = (taste, titles) => recommend(taste, titles, titles.length).map(({ title }) => title);
const reasonFor = (taste, facts) => recommend(taste, [film(900, facts)], 1)[0].reason;

describe('the taste score', () => {
  it('follows the genres that the user ranks high and low, from films to shows', () => {
    const score = (facts) => tasteScore(SCIFI_FAN, film(100, facts));
    expect(score({ genres: [SCIFI] })).toBeGreaterThan(score({ genres: [HORROR] }));
    expect(score({ genres: [TV_SCIFI], type: 'tv' })).toBeGreaterThan(score({ genres: [HORROR] }));
    expect(score({ genres: [COMEDY] })).toBeLessThan(score({ genres: [HORROR] }));
  });

  it('follows decades', () => {
    const taste = tasteFrom([...films(1, 10, { year: 1974 }), ...films(11, 10, { year: 2015 })]);
    expect(tasteScore(taste, film(50, { year: 1979 }))).toBeGreaterThan(
      tasteScore(taste, film(51, { year: 1980 })),
    );
    expect(reasonFor(taste, { year: 1979 })).toBe('You rank the 1970s higher than most people');
  });

  it('distrusts a perfect average from a few people', () => {
    const obscure = film(1, { crowdAverage: 10, crowdVotes: 4 });
    expect(tasteScore(NO_TASTE, obscure)).toBeLessThan(tasteScore(NO_TASTE, film(2)));
  });
});

describe('recommendations', () => {
  it("boost the user's services, and what is like a favourite", () => {
    for (const tie of [{ onServices: true }, { similarTo: ['movie:1'] }]) {
      expect(order(SCIFI_FAN, [film(100), film(101, tie)])[0].id).toBe('movie:101');
    }
  });

  it('mix in shows and other genres, even when they are less well known', () => {
    const pool = [
      ...films(100, 40, { genres: [SCIFI], crowdVotes: 20_000 }),
      ...films(200, 40, { genres: [HORROR], crowdVotes: 20_000 }),
      ...films(300, 40, { genres: [TV_SCIFI], crowdVotes: 8_000, type: 'tv' }),
    ];
    const deck = order(SCIFI_FAN, pool).slice(0, 20);
    const countWith = (genre) => deck.filter(({ genres }) => genres.includes(genre)).length;
    expect(countWith(TV_SCIFI)).toBeGreaterThanOrEqual(5);
    expect(countWith(HORROR)).toBeGreaterThanOrEqual(2);
    expect(countWith(SCIFI) + countWith(TV_SCIFI)).toBeGreaterThan(2 * countWith(HORROR));
  });

  it('give as many different titles as there are, whatever facts are missing', () => {
    const anyTitle = fc
      .tuple(
        fc.integer({ min: 1, max: 40 }),
        fc.record({
          genres: fc.subarray([SCIFI, DRAMA, TV_SCIFI, 424242]),
          year: fc.option(fc.integer({ min: 1900, max: 2030 })),
          crowdVotes: fc.option(fc.nat(40_000), { nil: undefined }),
          crowdAverage: fc.option(fc.nat(10), { nil: undefined }),
        }),
      )
      .map(([number, facts]) => film(number, facts));
    const anyCanon = fc.uniqueArray(anyTitle, { selector: ({ id }) => id });
    const holds = (seen, pool) => {
      const picks = recommend(tasteFrom(seen), pool, 5);
      expect(picks).toHaveLength(Math.min(5, new Set(pool.map(({ id }) => id)).size));
      expect(new Set(picks.map(({ title }) => title.id)).size).toBe(picks.length);
      for (const { reason } of picks) expect(reason).not.toMatch(/undefined|null|NaN/);
    };
    fc.assert(fc.property(anyCanon, fc.array(anyTitle), holds), { seed: 4 });
  });
});

describe('a reason', () => {
  it('names the best favourite that the title is like', () => {
    expect(reasonFor(SCIFI_FAN, { similarTo: ['movie:4', 'movie:2'] })).toBe(
      'Because you rank Title 2 highly',
    );
  });

  it('names a genre only if the user leans to it', () => {
    expect(reasonFor(SCIFI_FAN, { genres: [COMEDY, SCIFI] })).toBe(
      'You rank sci-fi stories higher than most people',
    );
    expect(reasonFor(SCIFI_FAN, { genres: [COMEDY] })).toBe('Something new for your canon');
  });

  it('claims no ranking before the first vote', () => {
    const unvoted = learnTaste(buildCanon(films(1, 10), []));
    expect(reasonFor(unvoted, { similarTo: ['movie:1'] })).toBe("Because you've seen Title 1");
    expect(reasonFor(unvoted, { onServices: true })).toBe('Streaming on your services');
  });
});

it('tells the server a few unordered favourites, and other ones the next day', () => {
  const taste = tasteFrom(films(100, 100).reverse());
  const ask = (today, page = 1) => candidateQuery(taste, { country: 'GB', services: ['mubi'], today }, page);
  const { seeds, ...rest } = ask('2027-01-07');
  expect(rest).toEqual({ genres: [DRAMA], country: 'GB', services: ['mubi'], page: 1 });
  expect(new Set(seeds).size).toBe(12);
  expect(seeds).toEqual(seeds.toSorted());
  expect(seeds.filter((id) => id < 'movie:170')).toEqual([]);
  expect(ask('2027-01-08').seeds).not.toEqual(seeds);
  expect(ask('2027-01-07', 2).seeds).toEqual([]);
});
