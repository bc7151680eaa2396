import { describe, expect, it } from 'vitest';
import { buildCanon, findEntry, TIERS, topOfCanon } from '../../src';
import { beats, draws, numberedTitles, orderOf, roundRobin, titlesNamed } from './support';

const tiersOf = (canon) => canon.entries.map((entry) => entry.tier);

describe('buildCanon', () => {
  it('counts each title’s votes, wins and draws', () => {
    const canon = buildCanon(titlesNamed('ABC'), [beats('B', 'A'), beats('B', 'A'), draws('A', 'C')]);
    expect(canon.entries).toMatchObject([
      { titleId: 'B', rank: 1, votes: 2, wins: 2, draws: 0 },
      { titleId: 'C', rank: 2, votes: 1, wins: 0, draws: 1 },
      { titleId: 'A', rank: 3, votes: 3, wins: 0, draws: 1 },
    ]);
  });

  it('holds each seen title once, or nothing', () => {
    expect(orderOf(buildCanon(titlesNamed('ABA'), []))).toEqual(['A', 'B']);
    expect(buildCanon([], [beats('A', 'B')]).entries).toEqual([]);
  });

  it('lets votes on titles that are not seen rest', () => {
    const titles = titlesNamed('AB');
    expect(buildCanon(titles, [beats('A', 'gone'), beats('A', 'A')])).toEqual(buildCanon(titles, []));
  });

  it('counts a list’s vote in that list only', () => {
    const titles = titlesNamed('AB');
    const votes = [
      { ...beats('A', 'B'), listId: null },
      { ...beats('B', 'A'), listId: 'club' },
    ];
    expect(buildCanon(titles, votes).entries[0]).toMatchObject({ titleId: 'A', votes: 1 });
    expect(buildCanon(titles, votes, 'club').entries[0]).toMatchObject({ titleId: 'B', votes: 1 });
    expect(buildCanon(titles, votes, 'other').entries[0].votes).toBe(0);
  });

  it('orders equal scores by votes, then id', () => {
    const canon = buildCanon(titlesNamed('GFEDCBA'), [draws('C', 'D'), beats('E', 'F'), beats('F', 'G')]);
    expect(orderOf(canon).join('')).toBe('EFCDABG');
  });

  it.each([
    [0, 1, 0],
    [1, 1, 0.1],
    [4, 2, 0.2],
    [10, 1, 0.2],
    [10, 5, 1],
    [30, 4, 0.8],
  ])('gives %i votes over %i opponents a confidence of %d', (count, opponents, confidence) => {
    const votes = Array.from({ length: count }, (_, index) => beats('t0', `t${1 + (index % opponents)}`));
    expect(findEntry(buildCanon(numberedTitles(6), votes), 't0').confidence).toBeCloseTo(confidence, 12);
  });
});

describe('tiers', () => {
  it.each([
    [5, [1, 1, 1, 1, 1]],
    [10, [1, 2, 3, 3, 1]],
    [20, [2, 4, 6, 5, 3]],
  ])('cut %i titles into %j', (size, counts) => {
    const titles = numberedTitles(size);
    const expected = TIERS.flatMap((tier, index) => Array(counts[index]).fill(tier));
    expect(tiersOf(buildCanon(titles, roundRobin(titles)))).toEqual(expected);
  });

  it('need five titles', () => {
    expect(tiersOf(buildCanon(titlesNamed('ABCD'), [beats('A', 'B')]))).toEqual([null, null, null, null]);
  });

  it('give equal scores the tier of their middle position', () => {
    expect(tiersOf(buildCanon(titlesNamed('ABCDE'), [])).join('')).toBe('BBBBB');
    expect(tiersOf(buildCanon(titlesNamed('ABCDE'), [beats('A', 'B')])).join('')).toBe('SBBBD');
  });
});

it('filters, renumbers and takes 100, with the tiers of the whole canon', () => {
  const titles = numberedTitles(120, (index) => ({ type: index < 118 ? 'film' : 'tv' }));
  const canon = buildCanon(titles, roundRobin(titles));
  expect(topOfCanon(canon, 'all')).toEqual(canon.entries.slice(0, 100));
  expect(topOfCanon(canon, 'tv')).toMatchObject([
    { titleId: 't118', rank: 1, tier: 'D' },
    { titleId: 't119', rank: 2, tier: 'D' },
  ]);
  expect(findEntry(canon, 't119').rank).toBe(120);
});
