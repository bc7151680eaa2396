import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { agreements, consensusOf, disagreements, ranksFrom, togetherPicks, withUpdates } from '../src';
import { check, numberedTitles, title, titlesNamed } from './ranking/support';

/** A member who ranks these letters of `all` in this order, and has not voted on the rest. */
const ranking = (order, all = 'abcde') => ({
  scores: [...all].map((id) =>
    order.includes(id) ? 1500 + 50 * (order.length - 1 - 2 * order.indexOf(id)) : null,
  ),
});
const FIVE = titlesNamed('abcde');
const idsOf = (rows) => rows.map((row) => row.title.id).join('');
const standingOf = (standings, id) => standings.find((standing) => standing.title.id === id);

const groups = (score) =>
  fc.integer({ min: 1, max: 12 }).chain((size) =>
    fc.record({
      titles: fc.constant(numberedTitles(size, () => ({ year: 2000 }))),
      members: fc.array(fc.record({ scores: fc.array(score, { minLength: size, maxLength: size }) }), {
        minLength: 1,
        maxLength: 6,
      }),
    }),
  );
const anyScore = fc.integer({ min: 120_000, max: 180_000 }).map((hundredths) => hundredths / 100);

describe('consensus', () => {
  it('is the mean over those who voted, with unvoted titles last', () => {
    const standings = consensusOf(titlesNamed('abc'), [
      { scores: [null, 1400, 1600] },
      { scores: [null, 1300, null] },
      { scores: [null, null, null] },
    ]);
    expect(standings).toMatchObject([
      { title: { id: 'c' }, rank: 1, score: 1600, voters: 1 },
      { title: { id: 'b' }, rank: 2, score: 1350, voters: 2 },
      { title: { id: 'a' }, rank: null, score: null, voters: 0, disputed: false },
    ]);
  });

  it('ties opposite opinions', () => {
    const standings = consensusOf(titlesNamed('ab'), [
      { scores: [1631.37, 1368.63] },
      { scores: [1368.63, 1631.37] },
    ]);
    expect(standings).toMatchObject(Array(2).fill({ rank: 1, score: 1500, disputed: true }));
  });

  it("ranks a member's few votes against the whole list", () => {
    expect(ranksFrom([null, 1400, null, 1600, 1600])).toEqual([null, 5, null, 1, 1]);
  });

  it('disputes a spread strictly above 40% of the list, among two voters or more', () => {
    const disputed = (...orders) =>
      standingOf(
        consensusOf(
          FIVE,
          orders.map((order) => ranking(order)),
        ),
        'a',
      ).disputed;
    expect(disputed('abcde', 'bcade')).toBe(false);
    expect(disputed('abcde', 'bcdae')).toBe(true);
    expect(disputed('abcde', 'bcde')).toBe(false);
  });

  it('finds where members agree and disagree most', () => {
    const standings = consensusOf(FIVE, [ranking('abcde'), ranking('bdcea'), ranking('abced')]);
    expect(idsOf(agreements(standings))).toBe('cbe');
    expect(idsOf(disagreements(standings))).toBe('ad');
    expect(agreements(consensusOf(FIVE, [ranking('abcde')]))).toEqual([]);
  });

  it('does not depend on the order of the members, and never both agrees and disagrees', () =>
    check(groups(fc.option(anyScore)), ({ titles, members }) => {
      const standings = consensusOf(titles, members);
      expect(consensusOf(titles, [...members].reverse())).toEqual(standings);
      expect(new Set(standings.map(({ slot }) => slot)).size).toBe(titles.length);
      expect(agreements(standings).filter(({ disputed }) => disputed)).toEqual([]);
    }));
});

describe('live updates', () => {
  const list = {
    version: 3,
    members: [
      { uid: 'ada', person: 'Ada', scores: [] },
      { uid: 'ben', scores: [] },
    ],
  };
  const vote = (version) => ({ version, opinion: { uid: 'ada', scores: [version] } });

  it('apply in order of version, and old ones are ignored', () => {
    expect(withUpdates(list, [vote(5), { version: 2 }, vote(4)])).toEqual({
      version: 5,
      members: [{ uid: 'ada', person: 'Ada', scores: [5] }, list.members[1]],
    });
    expect(withUpdates(list, [vote(3)])).toBe(list);
  });

  it('call for a refetch after a gap, or a change that they do not carry', () => {
    expect(withUpdates(list, [vote(5)])).toBeNull();
    expect(withUpdates(list, [vote(4), { version: 5 }])).toBeNull();
  });
});

describe('tonight, together', () => {
  const options = { services: ['netflix'], today: '2027-01-07' };
  const offers = (...ids) => ({ stream: ids.map((id) => ({ id })), rent: [], buy: [] });
  const titlesWith = (fields = {}) => [...'abcde'].map((id) => title(id, { year: 2000, ...fields[id] }));
  const [ada, ben, cy] = [ranking('abcde'), ranking('abcde'), ranking('cbdea')];

  it("picks what the least keen ranks highest, over the majority's favourite", () => {
    expect(togetherPicks(titlesWith(), [ada, ben, cy], options)[0]).toMatchObject({
      title: { id: 'b' },
      reason: 'Nobody here ranks it below #2',
      availability: 'unknown',
    });
    expect(togetherPicks(titlesWith(), [ada, ben], options)[0].reason).toBe('Everyone here ranks it #1');
  });

  it('prefers my services, and skips what is not out yet', () => {
    const titles = titlesWith({
      b: { offers: offers('hulu') },
      c: { offers: offers('netflix') },
      d: { releaseDate: '2027-06-01' },
    });
    const picks = togetherPicks(titles, [ada, cy], options);
    expect(idsOf(picks)).toBe('cbae');
    expect(picks.slice(0, 2)).toMatchObject([
      { availability: 'on-services', providers: [{ id: 'netflix' }] },
      { availability: 'off-services' },
    ]);
  });

  it('says who has not ranked a title, and leaves for last what nobody has', () => {
    const picks = togetherPicks(
      titlesWith({ e: { offers: offers('netflix') } }),
      [ranking('abcd'), ranking('bac'), ranking('')],
      options,
    );
    expect(picks[0].reason).toBe("2 of the 3 here rank it #2 or better, and the other hasn't ranked it");
    expect(standingOf(picks, 'd').reason).toBe(
      "1 of the 3 here ranks it #5, and the others haven't ranked it",
    );
    expect(picks.at(-1)).toMatchObject({ title: { id: 'e' }, reason: 'Nobody here has ranked it yet' });
  });

  it('never passes over a title that the least keen ranks higher', () =>
    check(groups(anyScore), ({ titles, members }) => {
      const worstRanks = togetherPicks(titles, members, options).map((pick) =>
        Math.max(
          ...members.map(
            ({ scores }) => 1 + scores.filter((score) => score > scores[titles.indexOf(pick.title)]).length,
          ),
        ),
      );
      expect(worstRanks).toHaveLength(titles.length);
      expect(worstRanks).toEqual([...worstRanks].sort((a, b) => a - b));
    }));
});
