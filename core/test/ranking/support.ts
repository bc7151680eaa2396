import fc from 'fast-check';
import { findEntry, VOTE_RESULTS } from '../../src';

export { seededRandom } from '../../../bench/support/random';
export { simulatedVoter, voteOnRandomPair } from '../../../bench/ranking/voter';

export const title = (id, fields = {}) => ({
  id,
  type: 'film',
  name: id,
  genres: [],
  popularity: 1,
  cachedAt: '2026-01-01T00:00:00.000Z',
  ...fields,
});
export const titlesNamed = (ids) => [...ids].map((id) => title(id));
export const numberedTitles = (count, fieldsAt = () => ({})) =>
  Array.from({ length: count }, (_, index) => title(`t${index}`, fieldsAt(index)));

export const beats = (leftId, rightId) => ({ leftId, rightId, result: 'left' });
export const draws = (leftId, rightId) => ({ leftId, rightId, result: 'draw' });
export const times = (count, vote) => Array(count).fill(vote);

/** Every title beats all those after it. */
export const roundRobin = (titles) =>
  titles.flatMap((winner, index) => titles.slice(index + 1).map((loser) => beats(winner.id, loser.id)));

export const scoreOf = (canon, id) => findEntry(canon, id).displayScore;
export const orderOf = (canon) => canon.entries.map((entry) => entry.titleId);
export const idsOf = (pair) => [pair.leftId, pair.rightId].sort();

export const check = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 150 });

const titleFields = fc.record({
  type: fc.constantFrom('film', 'tv'),
  year: fc.constantFrom(undefined, null, 1999, 2010, 2019),
  genres: fc.subarray([14, 18, 53, 878, 10765, 999]),
});

/** Some titles, and votes among them. */
export const histories = fc
  .array(titleFields, { minLength: 2, maxLength: 30, size: 'max' })
  .chain((fields) => {
    const size = fields.length;
    const vote = fc
      .tuple(fc.nat(size - 1), fc.integer({ min: 1, max: size - 1 }), fc.constantFrom(...VOTE_RESULTS))
      .map(([left, offset, result]) => ({
        leftId: `t${left}`,
        rightId: `t${(left + offset) % size}`,
        result,
      }));
    return fc.record({
      titles: fc.constant(numberedTitles(size, (index) => fields[index])),
      votes: fc.array(vote, { minLength: 1, maxLength: 120, size: 'max' }),
    });
  });
