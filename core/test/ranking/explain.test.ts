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

  it.each([0.15, 0.35])('holds most true ranks at noise %d, and narrows with votes', (noise) => {
    const [early, late] = [500, 5000].map((length) => {
      const ranges = Array.from({ length: 20 }, (_, seed) => simulatedVoter(seed + 1, noise)).flatMap(
        (voter) => {
          const votes = Array.from({ length }, () => voteOnRandomPair(voter));
          const canon = buildCanon(voter.titles, votes);
          return voter.trueOrder.map((id, index) => ({ ...likelyRankRange(canon, id), truth: index + 1 }));
        },
      );
      const held = ranges.filter(({ best, worst, truth }) => best <= truth && truth <= worst);
      expect(held.length / ranges.length).toBeGreaterThan(0.8);
      expect(held.length / ranges.length).toBeLessThan(0.95);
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
