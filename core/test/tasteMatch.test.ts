import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildCanon, matchTastes, MIN_TITLES_IN_COMMON, unseenFavourites, votedOrderOf } from '../src';
import { check, histories, numberedTitles, roundRobin, scoreOf, titlesNamed } from './ranking/support';

const canonInOrder = (titles) => buildCanon(titles, roundRobin(titles));
const ranking = (letters) => canonInOrder(titlesNamed(letters));
const match = (mine, theirs) => matchTastes(mine, votedOrderOf(theirs));

test('the same order agrees always, and its reverse never', () => {
  expect(match(ranking('abcde'), ranking('xabcyde'))).toEqual({ inCommon: 5, agreement: 1, argument: null });
  expect(match(ranking('abcde'), ranking('edcba'))).toMatchObject({
    agreement: 0,
    argument: { mine: { title: { id: 'a' }, myRank: 1, theirRank: 5 }, theirs: { title: { id: 'e' } } },
  });
});

test('titles that are seen but never voted on are not in common', () => {
  const mine = buildCanon(titlesNamed('abcdef'), roundRobin(titlesNamed('abcd')));
  expect(match(mine, ranking('abcdef'))).toEqual({ inCommon: 4, agreement: null, argument: null });
});

test('titles past the top 100 count', () => {
  const titles = numberedTitles(130);
  expect(match(canonInOrder(titles.slice(110)), canonInOrder(titles))).toMatchObject({
    inCommon: 20,
    agreement: 1,
  });
});

test('it gives what comparing every pair would', () => {
  const canons = histories.map(({ titles, votes }) => buildCanon(titles, votes));
  check(canons, canons, (mine, theirs) => {
    const [myOrder, theirOrder] = [mine, theirs].map(votedOrderOf);
    const ids = myOrder.titleIds.filter((id) => theirOrder.titleIds.includes(id));
    fc.pre(ids.length >= MIN_TITLES_IN_COMMON);
    const pairs = ids.flatMap((a, index) => ids.slice(index + 1).map((b) => [a, b]));
    const lean = (canon, [a, b]) => Math.sign(scoreOf(canon, a) - scoreOf(canon, b));
    const agreed = pairs.reduce(
      (sum, pair) => sum + 1 - Math.abs(lean(mine, pair) - lean(theirs, pair)) / 2,
      0,
    );
    const lead = ({ titleIds, ranks }, a, b) => ranks[titleIds.indexOf(b)] - ranks[titleIds.indexOf(a)];
    const heat = ([a, b]) => Math.min(lead(myOrder, a, b), lead(theirOrder, b, a));

    const { inCommon, agreement, argument } = match(mine, theirs);
    expect(inCommon).toBe(ids.length);
    expect(agreement).toBeCloseTo(agreed / pairs.length, 10);
    expect(agreement).toBe(match(theirs, mine).agreement);
    expect(argument ? heat([argument.mine.title.id, argument.theirs.title.id]) : 0).toBe(
      Math.max(0, ...pairs.map(heat)),
    );
  });
});

test('their favourites leave out what I have seen and what they rank low', () => {
  const favourites = unseenFavourites(ranking('bz'), ranking('abcdef').entries);
  expect(favourites.map(({ titleId }) => titleId)).toEqual(['a', 'c']);
});
