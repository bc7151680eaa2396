import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildCanon, runToEnd } from '../../src';
import { fitStrengths } from '../../src/ranking/fit';
import { tallyVotes } from '../../src/ranking/tally';
import {
  beats,
  check,
  draws,
  histories,
  numberedTitles,
  roundRobin,
  scoreOf,
  times,
  titlesNamed,
} from './support';

/** At the optimum, every title has taken exactly the points that the scores expect of it. */
function largestSurplus(canon, votes) {
  const chance = (lead) => 1 / (1 + 10 ** (-lead / 400));
  const surplus = Object.fromEntries(
    canon.entries.map((e) => [e.titleId, 0.5 - chance(e.displayScore - 1500)]),
  );
  for (const { leftId, rightId, result } of votes) {
    const extra =
      { left: 1, draw: 0.5, right: 0 }[result] - chance(scoreOf(canon, leftId) - scoreOf(canon, rightId));
    surplus[leftId] += extra;
    surplus[rightId] -= extra;
  }
  return Math.max(...Object.values(surplus).map(Math.abs));
}

describe('scores', () => {
  it.each([
    ['one win', [beats('A', 'B')], [1631.38, 1368.62, 1500]],
    ['twenty wins', times(20, beats('A', 'B')), [1843.03, 1156.97, 1500]],
    ['a draw', [draws('A', 'B')], [1500, 1500, 1500]],
    ['a circle', [beats('A', 'B'), beats('B', 'C'), beats('C', 'A')], [1500, 1500, 1500]],
  ])('after %s', (_, votes, scores) => {
    const canon = buildCanon(titlesNamed('ABC'), votes);
    expect([...'ABC'].map((id) => scoreOf(canon, id))).toEqual(
      scores.map((score) => expect.closeTo(score, 2)),
    );
  });

  it('are the optimum for any votes', () => {
    check(histories, ({ titles, votes }) => {
      expect(largestSurplus(buildCanon(titles, votes), votes)).toBeLessThan(1e-5);
    });
  });

  const many = numberedTitles(300);
  const chain = (repeats) => many.slice(1).flatMap(({ id }, above) => times(repeats, beats(`t${above}`, id)));
  it.each([
    ['a long chain', chain(1)],
    ['a chain voted thirty times', chain(30)],
    ['a perfect round robin', roundRobin(many.slice(0, 150))],
    ['one title that beats all', many.slice(1).flatMap(({ id }) => times(10, beats('t0', id)))],
    [
      'two rivalries joined by one vote',
      [...times(5000, draws('t0', 't1')), ...times(5000, beats('t2', 't3')), beats('t1', 't2')],
    ],
  ])('converge within 50 iterations on %s', (_, votes) => {
    const canon = buildCanon(many, votes);
    const tally = runToEnd(tallyVotes(canon.slots, votes, null));
    expect(runToEnd(fitStrengths(tally)).iterations).toBeLessThan(50);
    expect(largestSurplus(canon, votes)).toBeLessThan(1e-4);
  });

  it('are identical for any order of titles and votes, and either side', () => {
    const shuffled = (items) => fc.shuffledSubarray(items, { minLength: items.length });
    const swap = ({ leftId, rightId, result }) => ({
      leftId: rightId,
      rightId: leftId,
      result: { left: 'right', right: 'left', draw: 'draw' }[result],
    });
    check(
      histories.chain((history) =>
        fc.tuple(fc.constant(history), shuffled(history.titles), shuffled(history.votes)),
      ),
      ([history, titles, votes]) => {
        expect(buildCanon(titles, votes.map(swap))).toEqual(buildCanon(history.titles, history.votes));
      },
    );
  });

  it('are exactly equal for titles whose records mirror each other', () => {
    const twin = (id) => `m${99 - Number(id.slice(1))}`;
    check(histories, ({ titles, votes }) => {
      const mirrored = votes.map((vote) => ({
        ...vote,
        leftId: twin(vote.leftId),
        rightId: twin(vote.rightId),
      }));
      const canon = buildCanon(
        [...titles, ...titlesNamed(titles.map(({ id }) => twin(id)))],
        [...votes, ...mirrored, draws('t0', twin('t0'))],
      );
      for (const { id } of titles) expect(scoreOf(canon, twin(id))).toBe(scoreOf(canon, id));
    });
  });

  it('never fall for a win', () => {
    check(histories, ({ titles, votes }) => {
      const after = buildCanon(titles, [...votes, beats('t0', 't1')]);
      expect(scoreOf(after, 't0')).toBeGreaterThan(scoreOf(buildCanon(titles, votes), 't0'));
    });
  });
});
