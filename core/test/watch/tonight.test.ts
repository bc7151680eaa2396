import { expect, it } from 'vitest';
import { tonightPicks } from '../../src';
import { COMEDY, film, SCIFI, SCIFI_FAN } from './support';

const provider = (id) => ({ id, name: id, logoPath: null });
const offers = (stream, rent = []) => ({
  link: null,
  stream: stream.map(provider),
  rent: rent.map(provider),
  buy: [],
});
const picksFrom = (watchlist, options) =>
  tonightPicks(SCIFI_FAN, watchlist, { services: ['netflix'], today: '2027-06-15', ...options });
const idsFrom = (watchlist, options) => picksFrom(watchlist, options).map(({ title }) => title.id);

it("goes through the user's services by taste, then the rest by popularity", () => {
  const picks = picksFrom([
    film(101, { popularity: 500, genres: [SCIFI], offers: offers([], ['netflix']) }),
    film(102, { popularity: 900, genres: [COMEDY], offers: offers(['hulu']) }),
    film(103, { popularity: 50, genres: [COMEDY], offers: offers(['netflix']) }),
    film(104, { popularity: 1, genres: [SCIFI], offers: offers(['hulu', 'netflix']) }),
    film(105, { popularity: 700, offers: null }),
  ]);
  expect(picks.map(({ title, availability }) => `${title.id} ${availability}`)).toEqual([
    'movie:104 on-services',
    'movie:103 on-services',
    'movie:102 off-services',
    'movie:105 unknown',
    'movie:101 off-services',
  ]);
  expect(picks[0]).toMatchObject({
    providers: [provider('netflix')],
    reason: expect.stringContaining('sci-fi'),
  });
});

it('skips what is not out yet, by the year when the date is not known', () => {
  const watchlist = [
    film(1, { year: 2027, releaseDate: '2027-06-15' }),
    film(2, { year: 2027, releaseDate: '2027-06-16' }),
    film(3, { year: 2028 }),
    film(4, { year: null, releaseDate: null }),
    film(5, { year: 1999 }),
  ];
  expect(idsFrom(watchlist)).toEqual(['movie:1', 'movie:5']);
});

it('narrows by type and by the time available', () => {
  const watchlist = [
    film(1, { runtime: 90 }),
    film(2, { runtime: 91 }),
    film(3),
    film(4, { type: 'tv', runtime: 25 }),
  ];
  expect(idsFrom(watchlist, { minutes: 90 })).toEqual(['movie:1', 'tv:4']);
  expect(idsFrom(watchlist, { type: 'film' })).toEqual(['movie:1', 'movie:2', 'movie:3']);
});

it('makes the same choice whatever order the watchlist comes in', () => {
  const watchlist = [film(1), film(2), film(3)];
  expect(idsFrom(watchlist.toReversed())).toEqual(idsFrom(watchlist));
});
