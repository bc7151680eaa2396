import { randomUUID } from 'node:crypto';
import {
  buildCanon,
  findEntry,
  listEndpoints as calls,
  syncEndpoints,
  VOTE_RESULTS,
  withUpdates,
} from '@reelbout/core';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { pickOne, pickTwo, seededRandom } from '../../../bench/support/random';
import { createClient } from '../../../dev/client';
import { startStack } from '../../../dev/stack';
import { addMember, stackForFile } from '../support';
import {
  addList,
  addMembers,
  FILMS,
  listen,
  outcome,
  rankInList,
  read,
  SHOW,
  tally,
  TITLE_IDS,
  voteInList,
} from './support';

const stack = await stackForFile();
const { pool } = stack.server.context;
const [A, B, C] = FILMS;

const scoresOf = async (member, id) =>
  (await read(member, id)).members.find(({ uid }) => uid === member.uid).scores;

async function expectFitted(member, id) {
  const [{ titles }, { votes }] = [await read(member, id), await member.call(calls.myVotes, { id })];
  const canon = buildCanon(
    titles,
    votes.map((vote) => ({ ...vote, listId: id })),
    id,
  );
  const entries = titles.map((title) => findEntry(canon, title.id));
  expect(await scoresOf(member, id)).toEqual(
    entries.map((entry) => (entry.votes > 0 ? expect.closeTo(entry.displayScore, 1.9) : null)),
  );
}

describe('titles', () => {
  it("takes real titles of the list's kind, all or none, and each once", async () => {
    const ada = await addMember(stack);
    const { id } = await addList(ada, { kind: 'film', titleIds: [B, A, B] });
    expect(await outcome(ada, calls.addTitles, { id, titleIds: [C, SHOW] })).toBe('wrong_kind');
    expect(await outcome(ada, calls.addTitles, { id, titleIds: [C, 'movie:987654321'] })).toBe('not_found');
    await ada.call(calls.addTitles, { id, titleIds: [A] });
    expect((await read(ada, id)).titleIds).toEqual([B, A]);
  });

  it('adds known titles and takes votes while TMDB is down', async () => {
    const ada = await addMember(stack);
    await addList(ada, { titleIds: [A, B] });
    const down = await startStack({ environment: { DATABASE_URL: stack.environment.DATABASE_URL } });
    onTestFinished(down.stop);
    down.tmdb.behave('down');
    const adaThere = createClient(down.url, ada.token);
    const { id } = await addList(adaThere, { titleIds: [A, B] });
    await voteInList(adaThere, id, A, B);
    expect(await outcome(adaThere, calls.addTitles, { id, titleIds: ['movie:987654320'] })).toBe(
      'titles_unavailable',
    );
  });

  it('lets only the adder or the owner remove a title', async () => {
    const [ada, ben, cy] = await addMembers(stack, 3);
    const { id } = await addList(ada, { titleIds: [A], members: [ben, cy] });
    await ben.call(calls.addTitles, { id, titleIds: [A, B, C] });
    expect((await read(ben, id)).ownTitleIds).toEqual([B, C]);
    expect(await outcome(ben, calls.removeTitle, { id, titleId: A })).toBe('forbidden');
    expect(await outcome(cy, calls.removeTitle, { id, titleId: B })).toBe('forbidden');
    await ben.call(calls.removeTitle, { id, titleId: B });
    await ben.call(calls.removeTitle, { id, titleId: B });
    await ada.call(calls.removeTitle, { id, titleId: C });
    expect((await read(cy, id)).titleIds).toEqual([A]);
  });

  it('leaves exactly 300 titles after sixty simultaneous adds', async () => {
    const [ada, ben] = await addMembers(stack, 2);
    const { id } = await addList(ada, { titleIds: [TITLE_IDS[60]], members: [ben] });
    await pool.query(
      `insert into list_titles (list_id, title_id, title)
       select list_id, 'tv:' || n, title || jsonb_build_object('id', 'tv:' || n)
       from list_titles, generate_series(990000001, 990000269) n where list_id = $1`,
      [id],
    );
    const adds = TITLE_IDS.slice(0, 60).map((titleId, n) =>
      outcome(n % 2 ? ada : ben, calls.addTitles, { id, titleIds: [titleId] }),
    );
    expect(tally(await Promise.all(adds))).toEqual({ ok: 30, too_many_titles: 30 });
    expect((await read(ada, id)).titleIds).toHaveLength(300);
    expect(await outcome(ben, calls.addTitles, { id, titleIds: [TITLE_IDS[60]] })).toBe('ok');
  });
});

describe('votes', () => {
  it('counts a vote once, for its voter and in its list only', async () => {
    const [ada, ben] = await addMembers(stack, 2);
    const { id, version } = await addList(ada, { titleIds: [A, B, C], members: [ben] });
    const other = await addList(ben, { titleIds: [A, B] });
    const vote = { voteId: randomUUID(), leftId: A, rightId: B, result: 'right' };
    await Promise.all(Array.from({ length: 10 }, () => ben.call(calls.vote, { id, ...vote })));

    expect(await ben.call(calls.myVotes, { id })).toEqual({ votes: [vote] });
    expect((await read(ada, id)).version).toBe(version + 1);
    await expectFitted(ben, id);
    expect(await scoresOf(ada, id)).toEqual([null, null, null]);
    expect(await scoresOf(ben, other.id)).toEqual([null, null]);
    expect((await ben.call(syncEndpoints.pull, {})).votes).toEqual([]);
  });

  it('refuses a title against itself or one outside the list', async () => {
    const ada = await addMember(stack);
    const { id } = await addList(ada, { titleIds: [A, B] });
    const against = (rightId) =>
      outcome(ada, calls.vote, { id, voteId: randomUUID(), leftId: A, rightId, result: 'left' });
    expect([await against(A), await against(C)]).toEqual(['bad_input', 'not_in_list']);
  });

  it("takes back only the voter's own vote, for good", async () => {
    const [ada, ben] = await addMembers(stack, 2);
    const { id } = await addList(ada, { titleIds: [A, B], members: [ben] });
    const voteId = await voteInList(ben, id, A, B, 'draw');
    await ada.call(calls.undoVote, { id, voteId });
    expect(await scoresOf(ben, id)).toEqual([1500, 1500]);
    await ben.call(calls.undoVote, { id, voteId });
    await ben.call(calls.vote, { id, voteId, leftId: A, rightId: B, result: 'draw' });
    expect(await scoresOf(ben, id)).toEqual([null, null]);
  });

  it('rests the votes on an unseen title until it is seen', async () => {
    const ada = await addMember(stack);
    const { id } = await addList(ada, { titleIds: [A, B, C] });
    await rankInList(ada, id, [A, B, C]);
    const before = await scoresOf(ada, id);
    await ada.call(calls.markSeen, { id, titleId: B, seen: false });
    await ada.call(calls.markSeen, { id, titleId: B, seen: false });
    expect((await read(ada, id)).members[0]).toMatchObject({ scores: [null, null, null], unseenIds: [B] });
    await ada.call(calls.markSeen, { id, titleId: B, seen: true });
    expect((await read(ada, id)).members[0]).toMatchObject({ scores: before, unseenIds: [] });
  });

  it('refits everyone when a title goes, and brings its votes back with it', async () => {
    const [ada, ben] = await addMembers(stack, 2);
    const { id } = await addList(ada, { titleIds: [A, B, C], members: [ben] });
    await rankInList(ada, id, [A, B, C]);
    await rankInList(ben, id, [B, C, A]);
    const before = await read(ada, id);
    await ada.call(calls.removeTitle, { id, titleId: C });
    await expectFitted(ada, id);
    expect(await scoresOf(ben, id)).toEqual([null, null]);
    await ada.call(calls.addTitles, { id, titleIds: [C] });
    expect((await read(ada, id)).members).toEqual(before.members);
  });

  it('stops a member at 4,000 votes in a list', async () => {
    const ada = await addMember(stack);
    const { id } = await addList(ada, { titleIds: [A, B] });
    await pool.query(
      `insert into list_votes (list_id, uid, id, version, left_id, right_id, result)
       select $1, $2, gen_random_uuid(), 0, $3, $4, 'left' from generate_series(1, 3999)`,
      [id, ada.uid, A, B],
    );
    await voteInList(ada, id, A, B);
    await expect(voteInList(ada, id, A, B)).rejects.toThrow('at most 4,000 votes');
  });
});

it('keeps scores and sockets right with two servers, simultaneous votes and a removal', async () => {
  const second = await startStack({ environment: { DATABASE_URL: stack.environment.DATABASE_URL } });
  onTestFinished(second.stop);
  const members = await addMembers(stack, 3);
  const [ada, ...others] = members;
  const devices = members.flatMap((member) => [member, createClient(second.url, member.token)]);
  const titleIds = FILMS.slice(0, 8);
  const list = await addList(ada, { titleIds, members: others });
  const { id } = list;
  const random = seededRandom(6);
  const voteAtRandom = () => {
    const [leftId, rightId] = pickTwo(titleIds, random);
    const vote = { id, voteId: randomUUID(), leftId, rightId, result: pickOne(VOTE_RESULTS, random) };
    return outcome(pickOne(devices, random), calls.vote, vote);
  };

  const { heard } = await listen(devices[1], list.feedKey);
  expect(tally(await Promise.all(Array.from({ length: 40 }, voteAtRandom)))).toEqual({ ok: 40 });
  const latest = await read(ada, id);
  await vi.waitFor(() => expect(withUpdates(list, heard)).toEqual(latest), 10_000);

  await Promise.all([
    ...Array.from({ length: 15 }, voteAtRandom),
    devices[1].call(calls.removeTitle, { id, titleId: A }),
    ...Array.from({ length: 15 }, voteAtRandom),
  ]);
  for (const member of members) await expectFitted(member, id);
});
