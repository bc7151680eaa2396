import { randomUUID } from 'node:crypto';
import { compareEdits, STATUS_TIE_ORDER, syncEndpoints, titleEndpoints } from '@reelbout/core';
import { describe, expect, it } from 'vitest';
import { createBatchStore } from '../src/sync/push';
import { createSyncQueries } from '../src/sync/queries';
import { addMember, stackForFile } from './support';

const stack = await stackForFile();
const { db } = stack.server.context;
const { push, pull } = syncEndpoints;

const vote = (changes = {}) => ({
  id: randomUUID(),
  leftId: 'movie:1',
  rightId: 'tv:1',
  result: 'left',
  context: `It's "close" \\ 🎬`,
  createdAt: '2027-01-02T03:04:05.678Z',
  ...changes,
});
const edit = (number, status, updatedAt, cachedAt = '2020-01-01T00:00:00.000Z') => ({
  title: { id: `movie:${number}`, type: 'film', name: 'My own name', genres: [18], popularity: 1, cachedAt },
  status,
  updatedAt,
});
const many = (length, make) => Array.from({ length }, (_, index) => make(index));
const outcomes = (results) => results.map((result) => result.outcome);

async function pullAll(member, cursor = 0) {
  const page = await member.call(pull, { cursor });
  if (!page.more) return page;
  const rest = await pullAll(member, page.cursor);
  return { ...rest, votes: [...page.votes, ...rest.votes], statuses: [...page.statuses, ...rest.statuses] };
}

describe('a batch', () => {
  it('gets a result per item, and bad items block nothing', async () => {
    const member = await addMember(stack);
    const [first, last] = [vote(), vote({ result: 'draw', context: '' })];
    const bad = [
      vote({ listId: randomUUID() }),
      vote({ rightId: 'movie:1' }),
      vote({ id: 'nope' }),
      vote({ context: 'a\u0000b' }),
      vote({ createdAt: '2027-02-30T00:00:00Z' }),
      null,
    ];
    const votes = [first, ...bad, first, last];
    const { results } = await member.call(push, { votes });
    expect(results.map(({ id }) => id)).toEqual(votes.map((sent) => sent?.id ?? null));
    expect(outcomes(results)).toEqual(['applied', ...bad.map(() => 'rejected'), 'duplicate', 'applied']);
    expect(results[1].message).toContain('/lists/:id/votes');

    const replay = await member.call(push, { votes: [{ ...first, result: 'right' }] });
    expect(outcomes(replay.results)).toEqual(['duplicate']);
    expect((await member.call(pull, {})).votes).toEqual([first, last]);
  });

  it('is refused whole when it is too long, empty or not from a member', async () => {
    const member = await addMember(stack);
    expect((await member.attempt(push, { votes: many(201, () => vote()) })).body.error.message).toContain(
      '200',
    );
    expect((await member.attempt(push, {})).status).toBe(400);
    expect((await member.attempt(pull, { cursor: 'abc' })).status).toBe(400);
    expect((await stack.guest.attempt(push, { votes: [] })).status).toBe(401);
  });

  it('keeps a vote taken back, whichever of the two arrives first', async () => {
    const member = await addMember(stack);
    const [early, late] = [vote(), vote()];
    const { cursor } = await member.call(push, { votes: [early] });
    await member.call(push, { retractions: [early, late] });
    await member.call(push, { votes: [early, late] });
    expect(await member.call(pull, { cursor })).toMatchObject({ votes: [], retractions: [early, late] });
    expect(await createSyncQueries(db).standingVotes(member.uid)).toEqual([]);
  });

  it('picks the same winner as the app for any two statuses', async () => {
    const member = await addMember(stack);
    const pairs = STATUS_TIE_ORDER.flatMap((a) =>
      STATUS_TIE_ORDER.flatMap((b) => [4, 5, 6].map((stamp) => [a, b, stamp])),
    ).map(([a, b, stamp], index) => [edit(9e8 + index, a, 5), edit(9e8 + index, b, stamp)]);
    for (const turn of [0, 1]) await member.call(push, { statuses: pairs.map((pair) => pair[turn]) });
    const winners = pairs.map(([held, sent]) => (compareEdits(sent, held) > 0 ? sent : held));
    expect(new Set((await member.call(pull, {})).statuses)).toEqual(new Set(winners));
    expect(new Set(await createSyncQueries(db).marksWithStatus(member.uid, 'want'))).toEqual(
      new Set(winners.filter(({ status }) => status === 'want')),
    );
  });

  it("never lets a member's summary into the catalog, and hands back the catalog's fresher one", async () => {
    const member = await addMember(stack);
    await member.call(push, { statuses: [edit(603, 'seen', 1)] });
    const { name } = await stack.guest.call(titleEndpoints.details, { id: 'movie:603' });
    expect(name).not.toBe('My own name');
    expect((await member.call(pull, {})).statuses[0].title.name).toBe(name);
  });

  it('turns away new rows at the caps, and still takes changes to held ones', async () => {
    const { uid } = await addMember(stack);
    const store = createBatchStore(db, { votes: 2, titles: 1 });
    const held = [vote(), vote()];
    await store(uid, { votes: held, statuses: [edit(1, 'seen', 1)] });
    const full = await store(uid, {
      votes: [held[0], vote()],
      retractions: [held[1]],
      statuses: [edit(1, 'want', 2), edit(2, 'seen', 2)],
    });
    expect([full.results, full.retractionResults, full.statusResults].map(outcomes)).toEqual([
      ['duplicate', 'rejected'],
      ['applied'],
      ['applied', 'rejected'],
    ]);
    expect(full.results[1].message).toBe('An account holds up to 2 votes.');
  });
});

describe('pulling', () => {
  it('misses and repeats nothing across pages, or while writes overlap', async () => {
    const member = await addMember(stack);
    const batches = many(24, (batch) => ({
      votes: many(200, () => vote()),
      statuses: many(batch < 4 ? 150 : 1, (index) => edit(1 + batch * 200 + index, 'seen', 1)),
    }));
    let writing = true;
    void Promise.all(batches.map((batch) => member.call(push, batch))).finally(() => (writing = false));
    const seen = { votes: [], statuses: [], cursor: 0 };
    for (let last = false; !last;) {
      last = !writing;
      const { votes, statuses, cursor } = await pullAll(member, seen.cursor);
      Object.assign(seen, {
        votes: [...seen.votes, ...votes],
        statuses: [...seen.statuses, ...statuses],
        cursor,
      });
    }
    const idsOf = ({ votes, statuses }) =>
      [...votes, ...statuses.map(({ title }) => title)].map(({ id }) => id);
    const sent = batches.flatMap(idsOf).sort();
    expect(idsOf(seen).sort()).toEqual(sent);
    expect(idsOf(await pullAll(member)).sort()).toEqual(sent);
  });

  it("keeps members apart, and tells only a member's own devices of a write", async () => {
    const [ada, bo] = [await addMember(stack), await addMember(stack)];
    const [own, other] = [await ada.connect(), await bo.connect()];
    const feed = { channel: 'sync', key: ada.uid };
    expect((await other.emitWithAck('watch', feed)).error.code).toBe('forbidden');
    await own.emitWithAck('watch', feed);
    const heard = new Promise((resolve) => own.once('sync', (_key, message) => resolve(message)));

    const shared = vote();
    const { cursor } = await ada.call(push, { votes: [shared] });
    expect(await heard).toEqual({ cursor });
    expect((await bo.call(pull, {})).votes).toEqual([]);
    await bo.call(push, { retractions: [shared] });
    expect((await ada.call(pull, {})).votes).toEqual([shared]);
    for (const socket of [own, other]) socket.close();
  });
});
