import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  applyEloStep,
  buildCanon,
  chooseTopTenPair,
  EMPTY_CANON,
  reasonHolds,
  topTenProgress,
  VOTE_RESULTS,
  withSeenTitles,
} from '../../src';
import {
  check,
  histories,
  idsOf,
  numberedTitles,
  orderOf,
  roundRobin,
  seededRandom,
  simulatedVoter,
  title,
} from './support';

function settle({ titles, vote, random }, votesPerRefit = 1) {
  const votes = [];
  let canon = buildCanon(titles, votes);
  for (let pair = null; (pair = chooseTopTenPair(canon, { previous: pair, random }));) {
    votes.push(vote(pair));
    canon =
      votes.length % votesPerRefit === 0 ? buildCanon(titles, votes) : applyEloStep(canon, votes.at(-1));
  }
  return { canon, votes };
}

it.each([
  [3, 3, 1],
  [12, 55, 1],
  [100, 300, 1],
  [3000, 5000, 50],
])('settles %i titles within %i votes, asking no pair twice', (size, most, votesPerRefit) => {
  const voter = simulatedVoter(1, 0.15, size);
  const { canon, votes } = settle(voter, votesPerRefit);
  expect(topTenProgress(buildCanon(voter.titles, []))).toEqual({ share: 0, settled: false });
  expect(topTenProgress(canon)).toEqual({ share: 1, settled: true });
  expect(votes.length).toBeLessThanOrEqual(most);
  expect(new Set(votes.map((vote) => idsOf(vote).join())).size).toBe(votes.length);
});

it('finds a steady voter’s top ten', () => {
  const voter = simulatedVoter(2, 0);
  const found = orderOf(settle(voter).canon).slice(0, 10);
  expect(voter.trueOrder.slice(0, 10).filter((id) => found.includes(id)).length).toBeGreaterThanOrEqual(9);
});

it('has a pair exactly until it is settled, however the votes go', () => {
  check(histories, fc.constantFrom('all', 'tv'), fc.nat(), ({ titles, votes: earlier }, type, seed) => {
    const random = seededRandom(seed);
    const votes = [...earlier];
    for (;;) {
      const canon = buildCanon(titles, votes);
      const pair = chooseTopTenPair(canon, { previous: votes.at(-1), random, type });
      const { share, settled } = topTenProgress(canon, type);
      expect(settled).toBe(pair === null);
      if (settled) return;
      expect(share >= 0 && share < 1 && reasonHolds(canon, pair)).toBe(true);
      votes.push({ ...pair, result: VOTE_RESULTS[Math.floor(random() * 3)] });
    }
  });
});

it('reopens for a new title, and asks about it only in its own type', () => {
  const titles = numberedTitles(60);
  const settled = buildCanon(titles, roundRobin(titles));
  const canon = withSeenTitles(settled, [...titles, title('new', { type: 'tv' })]);
  const options = { previous: null, random: seededRandom(1) };
  expect(topTenProgress(settled).settled).toBe(true);
  expect(idsOf(chooseTopTenPair(canon, options))).toContain('new');
  expect(chooseTopTenPair(canon, { ...options, type: 'film' })).toBeNull();
});

it('drops a pair chosen earlier once it can change nothing', () => {
  const titles = numberedTitles(30);
  const pair = chooseTopTenPair(buildCanon(titles, []), { previous: null, random: seededRandom(1) });
  expect(reasonHolds(buildCanon(titles, roundRobin(titles)), pair)).toBe(false);
});

it('has nothing to settle in an empty canon', () => {
  expect(topTenProgress(EMPTY_CANON)).toEqual({ share: 1, settled: true });
  expect(chooseTopTenPair(EMPTY_CANON, { previous: null, random: seededRandom(1) })).toBeNull();
});
