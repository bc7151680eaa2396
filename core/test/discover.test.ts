import { expect, test } from 'vitest';
import { featuredTitles, trailersToday } from '../src';

const card = (id, publishedAt, rest = {}) => ({ id, popularity: 1, trailers: [{ publishedAt }], ...rest });
const idsOf = (titles) => titles.map((title) => title.id);

test('trailers go newest day first, and by popularity within a day', () => {
  const titles = [
    card('undated', null, { popularity: 99 }),
    card('older', '2027-01-02T09:00:00Z', { popularity: 50 }),
    card('evening', '2027-01-07T20:00:00Z'),
    card('popular', '2027-01-07T08:00:00Z', { popularity: 9 }),
  ];
  expect(idsOf(trailersToday(titles))).toEqual(['popular', 'evening', 'older', 'undated']);
});

test('titles with no trailer or a poor average are left out, but not those with few votes', () => {
  const titles = [
    card('silent', null, { trailers: [] }),
    card('poor', null, { crowdAverage: 4, crowdVotes: 900 }),
    card('new', null, { crowdAverage: 2, crowdVotes: 3 }),
  ];
  expect(idsOf(trailersToday(titles))).toEqual(['new']);
});

test('the hero takes the first five titles that have a backdrop', () => {
  const titles = Array.from({ length: 9 }, (_, id) => ({ id, backdropPath: id === 1 ? null : '/wide.jpg' }));
  expect(idsOf(featuredTitles(titles))).toEqual([0, 2, 3, 4, 5]);
});
