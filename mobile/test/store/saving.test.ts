import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { openCabinet } from '../../store/saving/cabinet';
import { createKeptReads } from '../../store/saving/keptReads';
import { votesShelf } from '../../store/saving/votesShelf';
import { selectCanon } from '../../store/slices/canon';
import { selectMark, setStatus } from '../../store/slices/marks';
import { castVote, standingVotes, voteRetracted } from '../../store/slices/votes';
import { fittedCanon, launch, memoryStorage, titleNumbered } from './support';

const [a, b, c] = [1, 2, 4].map(titleNumbered);
const beats = (winner, loser) =>
  castVote({ leftId: winner.id, rightId: loser.id, reason: 'Both dramas' }, 'left');
const votesOf = (store) => [...standingVotes(store.getState().votes.pages)];
const scoresOf = (canon) => canon.entries.map((entry) => Math.round(entry.displayScore));

async function guestWithOneVote() {
  const storage = memoryStorage();
  const store = await launch(storage);
  store.dispatch(setStatus([a, b, c], 'seen'));
  await fittedCanon(store);
  store.dispatch(beats(a, b));
  await store.tools.saver.flush();
  return { storage, store };
}

describe('the canon', () => {
  it('shows the Elo step at once, then the refit', async () => {
    const { store } = await guestWithOneVote();
    expect(scoresOf(selectCanon(store.getState()))).toEqual([1516, 1500, 1484]);
    expect(scoresOf(await fittedCanon(store))).toEqual([1631, 1500, 1369]);
  });

  it('rests the votes of an unmarked title, and counts them again when it is marked', async () => {
    const { store } = await guestWithOneVote();
    store.dispatch(setStatus([b], 'unseen'));
    expect(scoresOf(await fittedCanon(store))).toEqual([1500, 1500]);
    store.dispatch(setStatus([b], 'seen'));
    expect(scoresOf(await fittedCanon(store))).toEqual([1631, 1500, 1369]);
  });
});

describe('saving', () => {
  it('gives back every vote exactly', () => {
    const titleId = fc
      .tuple(fc.constantFrom('movie', 'tv'), fc.integer({ min: 1, max: 999_999_999 }))
      .map((id) => id.join(':'));
    const vote = fc.record({
      id: fc.uuid(),
      leftId: titleId,
      rightId: titleId,
      result: fc.constantFrom('left', 'right', 'draw'),
      context: fc.string({ unit: 'grapheme' }),
      createdAt: fc.integer({ min: 0, max: 4e12 }).map((time) => new Date(time).toISOString()),
      retracted: fc.boolean(),
      synced: fc.boolean(),
    });
    const roundTrip = (page) =>
      void expect(votesShelf.decode(JSON.parse(JSON.stringify(votesShelf.encode(page))))).toEqual(page);
    fc.assert(fc.property(fc.array(vote), roundTrip), { seed: 7 });
  });

  it('restores the same canon and marks after a restart', async () => {
    const { storage, store } = await guestWithOneVote();
    store.dispatch(voteRetracted(store.dispatch(beats(c, a)).id));
    await store.tools.saver.flush();
    const restarted = await launch(storage);
    expect((await fittedCanon(restarted)).entries).toEqual((await fittedCanon(store)).entries);
    expect(selectMark(restarted.getState(), c.id)).toEqual(selectMark(store.getState(), c.id));
  });

  it("fits 3,000 titles and 100,000 votes within Android's limits, and writes one page for the next vote", async () => {
    const storage = memoryStorage();
    const titles = Array.from({ length: 3_000 }, (_, number) => titleNumbered(number));
    const voteNumbered = (number) => ({
      id: randomUUID(),
      leftId: titles[number % 3_000].id,
      rightId: titles[(number * 7 + 1) % 3_000].id,
      result: 'left',
      context: `Both ${1900 + (number % 12) * 10}s thrillers`,
      createdAt: new Date(1.8e12 + number * 4_321).toISOString(),
    });
    const pages = Array.from({ length: 500 }, (_, page) =>
      Array.from({ length: 200 }, (_, row) => voteNumbered(page * 200 + row)),
    );
    pages[499].pop();
    await (await openCabinet(storage, 'guest', [votesShelf])).save({ votes: { pages, revision: 0 } });
    const store = await launch(storage);
    store.dispatch(setStatus(titles, 'seen'));
    await store.tools.saver.flush();

    storage.charactersWritten = 0;
    store.dispatch(beats(a, b));
    await store.tools.saver.flush();
    const sizes = [...storage.values.values()].map((value) => Buffer.byteLength(value));
    expect(votesOf(store)).toHaveLength(100_000);
    expect(storage.charactersWritten).toBeLessThan(12_000);
    expect(Math.max(...sizes)).toBeLessThan(100_000);
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(6.5e6);
  });

  it('shows a failed save, and saves everything once there is room', async () => {
    const { storage, store } = await guestWithOneVote();
    storage.full = true;
    store.dispatch(beats(b, c));
    expect(await store.tools.saver.flush()).toBe(false);
    expect(store.getState().saving.failing).toBe(true);

    storage.full = false;
    await store.tools.saver.flush();
    expect(store.getState().saving.failing).toBe(false);
    expect(votesOf(await launch(storage))).toHaveLength(2);
  });

  it.each([
    ['damaged', '{"version":1,"data":{"ids":"ab'],
    ['from a later release', '{"version":2,"data":{}}'],
  ])('never overwrites a key that is %s', async (_name, value) => {
    const { storage } = await guestWithOneVote();
    storage.values.set('reelbout/guest/votes/0/0', value);
    const store = await launch(storage);
    expect(store.getState().saving.unreadable).toBe(true);
    store.dispatch(beats(b, c));
    await store.tools.saver.flush();
    expect(storage.values.get('reelbout/guest/votes/0/0')).toBe(value);
    expect(votesOf(await launch(storage))).toHaveLength(1);
  });

  it('recovers a key that could not be read for a while', async () => {
    const { storage } = await guestWithOneVote();
    storage.unreadable.add('reelbout/guest/votes/0/0');
    for (const count of [1, 3]) {
      const store = await launch(storage);
      store.dispatch(beats(b, c));
      await store.tools.saver.flush();
      expect(votesOf(store)).toHaveLength(count);
      storage.unreadable.clear();
    }
    expect(votesOf(await launch(storage))).toHaveLength(3);
  });
});

describe('kept reads', () => {
  it('drop the oldest answers past their bound', async () => {
    const storage = memoryStorage();
    const reads = createKeptReads(storage, Date.now);
    for (let number = 0; number < 30; number++) await reads.keep(`answer-${number}`, 'x'.repeat(100_000));
    expect(await reads.get('answer-0')).toBeUndefined();
    expect(await reads.get('answer-29')).toHaveLength(100_000);
    expect([...storage.values.values()].join('').length).toBeLessThan(1_250_000);
  });
});
