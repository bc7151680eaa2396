import { describe, expect, it } from 'vitest';
import { buildCanon, explainRank, likelyRankRange } from '../../src';
import {
  beats,
  check,
  draws,
  histories,
  simulatedVoter,
  times,
  titlesNamed,
  voteOnRandomPair,
} from './support';

describe('likelyRankRange', () => {
  it('holds the title’s rank and stays within the canon', () => {
    check(histories, ({ titles, votes }) => {
      const canon = buildCanon(titles, votes);
      for (const { titleId, rank } of canon.entries) {
        const { best, worst } = likelyRankRange(canon, titleId);
        const bounds = [1, best, rank, worst, titles.length];
        expect(bounds.filter(Number.isInteger).sort((a, b) => a - b)).toEqual(bounds);
      }
    });
  });

  it('spans the canon for a title with no votes', () => {
    expect(likelyRankRange(buildCanon(titlesNamed('ABC'), times(50, beats('A', 'B'))), 'C')).toEqual({
      best: 1,
      worst: 3,
    });
  });

  it('narrows as votes come in, and mostly holds the true rank', () => {
    const voter = simulatedVoter(1, 0.35);
    const [early, late] = [500, 5000].map((length) => {
      const canon = buildCanon(
        voter.titles,
        Array.from({ length }, () => voteOnRandomPair(voter)),
      );
      const ranges = voter.trueOrder.map((id) => likelyRankRange(canon, id));
      expect(
        ranges.filter(({ best, worst }, index) => best <= index + 1 && index < worst).length,
      ).toBeGreaterThan(75);
      return ranges.reduce((sum, { best, worst }) => sum + worst - best, 0);
    });
    expect(late).toBeLessThan(early / 2);
  });
});

describe('explainRank', () => {
  const upset = { leftId: 'A', rightId: 'B', result: 'right' };
  const uncounted = [beats('B', 'gone'), { ...beats('C', 'B'), listId: 'club' }];
  const votes = [
    ...times(3, beats('B', 'C')),
    ...times(3, beats('A', 'B')),
    upset,
    draws('C', 'B'),
    ...uncounted,
  ];
  const canon = buildCanon(titlesNamed('ABC'), votes);

  it('lists the counted votes by outcome, best opponent first', () => {
    const { wins, draws: drawn, losses } = explainRank(canon, 'B', votes);
    const opponents = (bouts) => bouts.map((bout) => bout.opponent.titleId).join('');
    expect([wins, drawn, losses].map(opponents)).toEqual(['ACCC', 'C', 'AAA']);
  });

  it('shows both titles the vote that the order contradicts', () => {
    expect(explainRank(canon, 'B', votes).contradicted).toMatchObject([{ vote: upset, outcome: 'win' }]);
    expect(explainRank(canon, 'A', votes).contradicted).toMatchObject([{ vote: upset, outcome: 'loss' }]);
    expect(explainRank(canon, 'C', votes).contradicted).toEqual([]);
  });

  it('is empty for a title that is not seen', () => {
    expect(explainRank(canon, 'gone', votes)).toEqual({ wins: [], draws: [], losses: [], contradicted: [] });
  });
});
