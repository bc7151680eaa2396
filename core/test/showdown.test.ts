import { tz } from '@date-fns/tz';
import { format } from 'date-fns';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { newerCounts, playBracket, roundAt, roundClosesAt, weekIdAt, weekIdSchema, weekStart } from '../src';

afterEach(() => vi.unstubAllEnvs());

const seeds = (popularity = {}) =>
  Array.from({ length: 16 }, (_, index) => ({ id: index + 1, popularity: popularity[index + 1] ?? 1 }));
const anyCounts = fc.tuple(
  ...[8, 4, 2, 1].map((length) =>
    fc.array(fc.tuple(fc.nat(3), fc.nat(3)), { minLength: length, maxLength: length }),
  ),
);

test.for(['UTC', 'Pacific/Kiritimati', 'America/Los_Angeles'])('weeks and closings are UTC in %s', (zone) => {
  vi.stubEnv('TZ', zone);
  expect(weekIdAt(Date.parse('2027-01-03T23:59:59.999Z'))).toBe('2026-W53');
  expect(weekIdAt(Date.parse('2027-01-04T00:00Z'))).toBe('2027-W01');
  expect(weekIdAt(Date.parse('2024-12-30T00:00Z'))).toBe('2025-W01');
  expect([1, 2, 3, 4].map((round) => roundClosesAt('2026-W53', round))).toEqual(
    ['2026-12-29', '2026-12-31', '2027-01-01', '2027-01-03'].map((day) => Date.parse(`${day}T20:00Z`)),
  );
  fc.assert(
    fc.property(fc.integer({ min: Date.UTC(2000, 1), max: Date.UTC(2200, 0) }), (time) => {
      const id = weekIdAt(time);
      expect(id).toBe(format(time, "RRRR-'W'II", { in: tz('UTC') }));
      expect(weekIdAt(weekStart(id))).toBe(id);
      expect(weekIdAt(weekStart(id) - 1) < id).toBe(true);
    }),
    { seed: 53 },
  );
});

test('a round opens at the instant that the last one closes', () => {
  const turns = [weekStart('2027-W02'), ...[1, 2, 3, 4].map((round) => roundClosesAt('2027-W02', round))];
  expect(turns.map((time) => roundAt('2027-W02', time - 1))).toEqual([0, 1, 2, 3, 4]);
  expect(turns.map((time) => roundAt('2027-W02', time))).toEqual([1, 2, 3, 4, 5]);
});

test('only weeks that exist are accepted', () => {
  const weeks = ['2026-W53', '2027-W53', '2027-W00', '2027-W52', '2027-2', ''];
  expect(weeks.filter((id) => weekIdSchema.safeParse(id).success)).toEqual(['2026-W53', '2027-W52']);
});

test('seeds the bracket, and breaks ties by popularity and then by seed', () => {
  const counts = [[0, 1], ...Array(7).fill([2, 2])];
  const [first, second] = playBracket(seeds({ 1: 9, 9: 2 }), [counts, Array(4).fill([0, 0])], 1);
  expect(first.map(({ a, b }) => `${a}-${b}`).join(' ')).toBe('1-16 8-9 5-12 4-13 6-11 3-14 7-10 2-15');
  expect(second.map(({ a, b }) => `${a}-${b}`).join(' ')).toBe('16-9 5-4 6-3 7-2');
  expect(second.some((match) => 'winner' in match)).toBe(false);
  expect(playBracket(seeds(), [counts, Array(4).fill([0, 0])], 2)[1][1].winner).toBe(4);
});

test('winners, and only winners, go on, and none has fewer votes than its rival', () => {
  fc.assert(
    fc.property(anyCounts, (counts) => {
      const rounds = playBracket(seeds(), counts, 4);
      for (const { a, votesA, votesB, winner } of rounds.flat())
        expect(winner === a ? votesA - votesB : votesB - votesA).toBeGreaterThanOrEqual(0);
      for (const round of [1, 2, 3])
        expect(rounds[round].flatMap(({ a, b }) => [a, b])).toEqual(
          rounds[round - 1].map(({ winner }) => winner),
        );
    }),
    { seed: 16 },
  );
});

test('counts end the same in whatever order they arrive', () => {
  const earlier = [[[4, 1]]];
  const later = [[[4, 3]], [[1, 0]]];
  expect(newerCounts(earlier, later)).toEqual(later);
  expect(newerCounts(later, earlier)).toEqual(later);
});
