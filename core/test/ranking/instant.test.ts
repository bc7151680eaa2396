import { describe, expect, it } from 'vitest';
import { applyEloStep, buildCanon, EMPTY_CANON, findEntry, withSeenTitles } from '../../src';
import {
  beats,
  check,
  draws,
  histories,
  numberedTitles,
  orderOf,
  roundRobin,
  scoreOf,
  title,
  titlesNamed,
} from './support';

describe('applyEloStep', () => {
  const fresh = buildCanon(titlesNamed('ABCDE'), []);

  it('moves equals 16 points each way, with their ranks and tiers', () => {
    const canon = applyEloStep(fresh, beats('E', 'A'));
    expect(findEntry(canon, 'E')).toMatchObject({ displayScore: 1516, rank: 1, tier: 'S' });
    expect(findEntry(canon, 'A')).toMatchObject({ displayScore: 1484, rank: 5, tier: 'D' });
    expect(scoreOf(applyEloStep(canon, beats('A', 'E')), 'A')).toBeCloseTo(1501.47, 2);
  });

  it('counts a draw for both', () => {
    const drawn = { displayScore: 1500, votes: 1, wins: 0, draws: 1 };
    expect(applyEloStep(fresh, draws('D', 'E')).entries.slice(0, 2)).toMatchObject([drawn, drawn]);
  });

  it('ignores a vote on a title outside the canon', () => {
    expect(applyEloStep(fresh, beats('A', 'gone'))).toBe(fresh);
  });

  it('keeps the entries that did not change', () => {
    const titles = numberedTitles(10);
    const before = buildCanon(titles, roundRobin(titles));
    const changed = applyEloStep(before, beats('t3', 't6')).entries.filter(
      (entry) => !before.entries.includes(entry),
    );
    expect(changed.map((entry) => entry.titleId)).toEqual(['t3', 't6']);
  });

  it('chains to the same counts as a refit, in order, without touching the first canon', () => {
    check(histories, ({ titles, votes: all }) => {
      const half = all.length >> 1;
      const start = buildCanon(titles, all.slice(0, half));
      const canon = all.slice(half).reduce(applyEloStep, start);
      for (const { titleId, votes, wins, draws, confidence } of buildCanon(titles, all).entries) {
        expect(findEntry(canon, titleId)).toMatchObject({ titleId, votes, wins, draws, confidence });
      }
      const scores = canon.entries.map((entry) => entry.displayScore);
      expect(scores).toEqual(scores.toSorted((a, b) => b - a));
      expect(canon.entries.map((entry) => entry.rank)).toEqual(titles.map((_, index) => index + 1));
      expect(start).toEqual(buildCanon(titles, all.slice(0, half)));
    });
  });
});

describe('withSeenTitles', () => {
  const voted = buildCanon(titlesNamed('ABC'), [beats('A', 'B')]);

  it('matches a fit where there are no votes', () => {
    const titles = titlesNamed('ABCDEF');
    expect(withSeenTitles(EMPTY_CANON, titles).entries).toEqual(buildCanon(titles, []).entries);
  });

  it('adds at 1500, drops and refreshes, keeping the scores', () => {
    const canon = withSeenTitles(voted, [title('D'), title('B'), title('A', { name: 'Alien' })]);
    expect(canon.entries).toMatchObject([
      { title: { name: 'Alien' }, rank: 1, displayScore: scoreOf(voted, 'A') },
      { titleId: 'D', rank: 2, displayScore: 1500 },
      { titleId: 'B', rank: 3 },
    ]);
    expect(findEntry(canon, 'C')).toBeUndefined();
    expect(orderOf(voted)).toEqual(['A', 'C', 'B']);
  });

  it('lets an added title be voted on before the refit', () => {
    const votes = [beats('D', 'A'), beats('D', 'A'), beats('A', 'B')];
    const canon = votes.reduce(applyEloStep, withSeenTitles(voted, titlesNamed('ABD')));
    expect(findEntry(canon, 'D')).toMatchObject({ votes: 2, opponents: 1 });
    expect(findEntry(canon, 'A')).toMatchObject({ votes: 4, opponents: 2 });
  });
});
