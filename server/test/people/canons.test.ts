import {
  buildCanon,
  peopleEndpoints as people,
  shownEntrySchema,
  syncEndpoints,
  topOfCanon,
  votedOrderOf,
} from '@reelbout/core';
import { expect, test } from 'vitest';
import { pickOne, pickTwo, seededRandom } from '../../../bench/support/random';
import { DEMO_TITLES, toTitle } from '../../../dev/tmdb';
import { createMemberCanons } from '../../src/people/canons';
import { addMember, stackForFile } from '../support';

const stack = await stackForFile({ environment: { TMDB_CALLS_PER_SECOND: '1000' } });
const random = seededRandom(1);
const titles = DEMO_TITLES.slice(-120).map((title) => toTitle(title));
const seen = (title) => ({ title, status: 'seen', updatedAt: 1 });
const standingOf = (entry) => shownEntrySchema.omit({ title: true }).parse(entry);

function randomVote() {
  const [left, right] = pickTwo(titles, random);
  const result = pickOne(['left', 'right', 'draw'], random);
  return {
    id: crypto.randomUUID(),
    leftId: left.id,
    rightId: right.id,
    result,
    context: '',
    createdAt: '2027-01-01T00:00:00Z',
  };
}

test("a canon is the one that the member's device computes", async () => {
  const member = await addMember(stack);
  const [takenBack, ...votes] = Array.from({ length: 200 }, randomVote);
  await member.call(syncEndpoints.push, { statuses: titles.map(seen), votes: [takenBack, ...votes] });
  await member.call(syncEndpoints.push, {
    retractions: [takenBack],
    statuses: [{ title: titles[0], status: 'want', updatedAt: 2 }],
  });
  const onDevice = buildCanon(titles.slice(1), votes);

  for (const type of [undefined, 'film', 'tv']) {
    const { entries } = await stack.guest.call(people.canon, { handle: member.handle, type });
    expect(entries.map(standingOf)).toEqual(topOfCanon(onDevice, type ?? 'all').map(standingOf));
  }
  expect(await stack.guest.call(people.order, { handle: member.handle })).toEqual(votedOrderOf(onDevice));
});

test('a canon is fitted once however many wait, and again only after a change', async () => {
  const member = await addMember(stack);
  await member.call(syncEndpoints.push, { statuses: titles.map(seen) });
  const canons = createMemberCanons(stack.server.context.db);
  const answers = await Promise.all(Array.from({ length: 20 }, () => canons.of(member.uid)));
  expect(new Set([...answers, await canons.of(member.uid)]).size).toBe(1);

  await member.call(syncEndpoints.push, { votes: [randomVote()] });
  expect(votedOrderOf(await canons.of(member.uid)).titleIds).toHaveLength(2);
});

test("others see the catalog's names, never the member's own words", async () => {
  const member = await addMember(stack);
  const forged = ['movie:603', 'movie:987654321'].map((id) => ({
    ...titles[0],
    id,
    type: 'film',
    name: 'Buy pills',
  }));
  await member.call(syncEndpoints.push, { statuses: forged.map(seen) });
  const shownNames = async () =>
    (await stack.guest.call(people.canon, { handle: member.handle })).entries.map(({ title }) => title.name);
  expect(await shownNames()).not.toContain('Buy pills');
  await expect.poll(shownNames).toEqual(['The Matrix', 'Unknown title']);
});

test('a history longer than one read is fitted whole', async () => {
  const member = await addMember(stack);
  for (let batch = 0; batch < 11; batch++) {
    const ids = Array.from({ length: 200 }, (_, index) => `movie:${batch * 200 + index + 1}`);
    await member.call(syncEndpoints.push, {
      statuses: ids.map((id) => seen({ ...titles[0], id, type: 'film' })),
      votes: ids.map((leftId, index) => ({ ...randomVote(), leftId, rightId: ids.at(index - 1) })),
    });
  }
  const { entries } = await createMemberCanons(stack.server.context.db).of(member.uid);
  expect(entries.map(({ votes }) => votes)).toEqual(Array(2_200).fill(2));
});
