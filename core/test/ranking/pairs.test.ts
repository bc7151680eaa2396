import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  applyEloStep,
  buildCanon,
  choosePair,
  choosePairFor,
  findEntry,
  reasonHolds,
  topOfCanon,
  withSeenTitles,
} from '../../src';
import {
  beats,
  check,
  histories,
  idsOf,
  numberedTitles,
  roundRobin,
  seededRandom,
  title,
  titlesNamed,
} from './support';

/** The first number drawn picks the rule. */
const forRule = (rule) => ({
  previous: null,
  random: () => ({ neighbors: 0.1, genre: 0.6, random: 0.9 })[rule],
});

function drawPairs(canon, count, options = {}) {
  const random = seededRandom(1);
  return Array.from({ length: count }, () => choosePair(canon, { previous: null, random, ...options }));
}

const shareOf = (items, test) => items.filter(test).length / items.length;

describe('choosePair', () => {
  it('has nothing for one title, or when the only pair was the last', () => {
    const random = seededRandom(1);
    const two = buildCanon(titlesNamed('AB'), []);
    expect(choosePair(buildCanon(titlesNamed('A'), []), { previous: null, random })).toBeNull();
    expect(idsOf(choosePair(two, { previous: beats('A', 'gone'), random }))).toEqual(['A', 'B']);
    expect(choosePair(two, { previous: beats('B', 'A'), random })).toBeNull();
  });

  it('gives two titles of the type, never the last pair, with a reason that holds', () => {
    check(histories, fc.constantFrom('all', 'film', 'tv'), fc.nat(), ({ titles, votes }, type, seed) => {
      const canon = buildCanon(titles, votes);
      const pool = topOfCanon(canon, type).map((entry) => entry.titleId);
      fc.pre(pool.length > 2);
      const random = seededRandom(seed);
      for (let turn = 0, previous = votes[0]; turn < 10; turn++) {
        const pair = choosePair(canon, { previous, random, type });
        expect(pool.filter((id) => idsOf(pair).includes(id))).toHaveLength(2);
        expect(idsOf(pair)).not.toEqual(idsOf(previous));
        expect(reasonHolds(canon, pair)).toBe(true);
        previous = pair;
      }
    });
  });

  it('mixes the rules 50/30/20, on random sides', () => {
    const pairs = drawPairs(
      buildCanon(
        numberedTitles(12, () => ({ genres: [18] })),
        [],
      ),
      5000,
    );
    for (const [rule, share] of Object.entries({ neighbors: 0.5, genre: 0.3, random: 0.2 })) {
      expect(Math.abs(shareOf(pairs, (pair) => pair.rule === rule) - share)).toBeLessThan(0.02);
    }
    expect(shareOf(pairs, (pair) => pair.leftId < pair.rightId)).toBeCloseTo(0.5, 1);
  });

  it('draws random pairs evenly, also in place of a genre that nothing shares', () => {
    const pairs = drawPairs(buildCanon(titlesNamed('ABCD'), []), 10_000, { previous: beats('A', 'C') });
    const drawn = pairs.filter((pair) => pair.rule === 'random').map((pair) => idsOf(pair).join(''));
    expect(drawn.length / pairs.length).toBeCloseTo(0.5, 1);
    for (const ids of ['AB', 'AD', 'BC', 'BD', 'CD']) {
      expect(Math.abs(shareOf(drawn, (each) => each === ids) - 0.2)).toBeLessThan(0.02);
    }
  });

  it.each(['neighbors', 'genre'])('finds the one unknown title in a large canon by the %s rule', (rule) => {
    const titles = numberedTitles(200, () => ({ genres: [18] }));
    const ring = titles
      .slice(1)
      .flatMap(({ id }, index) => [1, 2, 3, 4, 5].map((hop) => beats(id, `t${1 + ((index + hop) % 199)}`)));
    const pair = choosePair(buildCanon(titles, ring), forRule(rule));
    expect(pair.rule).toBe(rule);
    expect(idsOf(pair)).toContain('t0');
  });

  it('leaves out the titles on screen when choosing ahead of their vote', () => {
    const canon = buildCanon(numberedTitles(12), []);
    const options = { ...forRule('neighbors'), previous: beats('t0', 't1') };
    const onScreen = (pair) => idsOf(pair).some((id) => id === 't0' || id === 't1');
    expect(onScreen(choosePair(canon, options))).toBe(true);
    expect(onScreen(choosePair(canon, { ...options, ahead: true }))).toBe(false);
  });
});

describe('reasons', () => {
  it.each([
    [{ genres: [53], year: 2010 }, { genres: [18, 53], year: 2019 }, 'Both 2010s thrillers'],
    [{ genres: [53], year: 2009 }, { genres: [53], year: 2010 }, 'Both thrillers'],
    [{ genres: [53], year: null }, { genres: [53] }, 'Both thrillers'],
    [{ genres: [999, 35] }, { genres: [999, 35] }, 'Both comedies'],
    [{ genres: [999] }, { genres: [999] }, 'Both in the same genre'],
    [{ genres: [878] }, { genres: [10765], type: 'tv' }, 'Both sci-fi or fantasy stories'],
    [{ genres: [878] }, { genres: [14] }, 'A random matchup'],
  ])('%j and %j: %s', (a, b, reason) => {
    expect(choosePair(buildCanon([title('A', a), title('B', b)], []), forRule('genre')).reason).toBe(reason);
  });

  const titles = numberedTitles(20, (index) => ({ type: index % 19 === 0 ? 'tv' : 'film' }));
  const canon = buildCanon(titles, roundRobin(titles));

  it('names the ranking in which filtered neighbours are close', () => {
    expect(choosePair(canon, { ...forRule('neighbors'), type: 'tv' }).reason).toBe(
      'Close in your TV ranking',
    );
  });

  it('stop holding when neighbours part or a title leaves', () => {
    const fresh = buildCanon(titles, []);
    const pair = choosePair(fresh, forRule('neighbors'));
    expect(pair.reason).toBe('Close in your ranking');
    expect(reasonHolds(applyEloStep(fresh, { ...pair, result: 'left' }), pair)).toBe(false);
    expect(
      reasonHolds(
        withSeenTitles(
          fresh,
          titles.filter(({ id }) => id !== pair.leftId),
        ),
        pair,
      ),
    ).toBe(false);
  });
});

describe('choosePairFor', () => {
  const random = seededRandom(1);

  it('takes the nearest score that the title has not faced', () => {
    check(histories, ({ titles, votes }) => {
      const canon = buildCanon(titles, votes);
      const faced = [
        't0',
        ...votes
          .map(idsOf)
          .filter((ids) => ids.includes('t0'))
          .flat(),
      ];
      const open = titles.map(({ id }) => id).filter((id) => !faced.includes(id));
      fc.pre(open.length > 0);
      const gap = (id) => Math.abs(findEntry(canon, id).displayScore - findEntry(canon, 't0').displayScore);
      const [own, opponent] = idsOf(choosePairFor(canon, 't0', { previous: null, random }));
      expect(own).toBe('t0');
      expect(open).toContain(opponent);
      expect(gap(opponent)).toBe(Math.min(...open.map(gap)));
    });
  });

  it('goes on to rematches, but never the last pair', () => {
    const titles = titlesNamed('ABC');
    const previous = beats('A', 'B');
    expect(idsOf(choosePairFor(buildCanon(titles, roundRobin(titles)), 'A', { previous, random }))).toEqual([
      'A',
      'C',
    ]);
    expect(choosePairFor(buildCanon(titlesNamed('AB'), []), 'A', { previous, random })).toBeNull();
    expect(choosePairFor(buildCanon(titles, []), 'gone', { previous, random })).toBeNull();
  });
});
