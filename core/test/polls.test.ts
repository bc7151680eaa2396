import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pollResult } from '../src';

test("a poll's percentages add up to 100, and the leader never shows the smaller one", () => {
  fc.assert(
    fc.property(fc.nat(2_000), fc.integer({ min: 1, max: 2_000 }), (votesLeft, votesRight) => {
      const result = pollResult({ votesLeft, votesRight });
      expect(result.left.percent + result.right.percent).toBe(100);
      expect(result[result.leader ?? 'left'].percent).toBeGreaterThanOrEqual(50);
    }),
    { seed: 1 },
  );
});

test('withheld counts give no result, and no votes give no leader', () => {
  expect(pollResult({})).toBeUndefined();
  const nothing = { votes: 0, percent: 0 };
  expect(pollResult({ votesLeft: 0, votesRight: 0 })).toEqual({
    left: nothing,
    right: nothing,
    total: 0,
    leader: null,
  });
});
