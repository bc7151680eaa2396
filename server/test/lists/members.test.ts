import { randomUUID } from 'node:crypto';
import { accountEndpoints, listEndpoints as calls } from '@reelbout/core';
import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { users } from '../../src/accounts/tables';
import { blocks } from '../../src/people/tables';
import { addMember, stackForFile } from '../support';
import { addList, addMembers, FILMS, listen, outcome, read, tally, voteInList } from './support';

const stack = await stackForFile();
const { db, pool } = stack.server.context;
const [A, B] = FILMS;
const suspend = ({ uid }) => db.update(users).set({ suspendedAt: new Date() }).where(eq(users.uid, uid));

describe('making a list', () => {
  it('answers with the list, and a repeat changes nothing', async () => {
    const ada = await addMember(stack);
    const input = { id: randomUUID(), name: '  <b>Noir</b> night ', kind: 'film' };
    const [list, again] = await Promise.all([ada.call(calls.create, input), ada.call(calls.create, input)]);
    expect(list).toMatchObject({
      id: input.id,
      name: '<b>Noir</b> night',
      kind: 'film',
      ownerUid: ada.uid,
      memberUids: { [ada.uid]: true },
      titleIds: [],
    });
    expect(list.inviteCode).toMatch(/^[a-z2-9]{10}$/);
    expect(again).toEqual(list);
    expect(await outcome(await addMember(stack), calls.create, input)).toBe('taken_id');
  });

  it('refuses empty, long and offensive names, also when renaming', async () => {
    const ada = await addMember(stack);
    const { id } = await addList(ada);
    for (const [name, code] of [
      [' ', 'bad_input'],
      ['x'.repeat(41), 'bad_input'],
      ['fuck this', 'offensive_name'],
    ]) {
      expect(await outcome(ada, calls.create, { id: randomUUID(), name, kind: 'both' })).toBe(code);
      expect(await outcome(ada, calls.rename, { id, name })).toBe(code);
    }
    await ada.call(calls.rename, { id, name: 'Sundays' });
    expect((await read(ada, id)).name).toBe('Sundays');
  });

  it('indexes only my lists, the latest first', async () => {
    const [ada, ben] = await addMembers(stack, 2);
    await addList(ada, { name: 'First', titleIds: FILMS.slice(0, 5), members: [ben] });
    await addList(ada, { name: 'Not his' });
    await addList(ben, { name: 'Second' });
    expect((await ben.call(calls.index, {})).lists).toMatchObject([
      { name: 'Second', memberCount: 1, titleCount: 0, covers: [] },
      { name: 'First', memberCount: 2, titleCount: 5, covers: FILMS.slice(0, 3).map((id) => ({ id })) },
    ]);
  });

  it('keeps a member to 200 lists under simultaneous calls', async () => {
    const ada = await addMember(stack);
    await pool.query(
      `with made as (insert into lists (id, name, kind, owner_uid, invite_code)
         select gen_random_uuid(), 'List', 'both', $1, 'filler' || n from generate_series(1, 197) n returning id)
       insert into list_members (list_id, uid) select id, $1 from made`,
      [ada.uid],
    );
    const create = () => outcome(ada, calls.create, { id: randomUUID(), name: 'More', kind: 'tv' });
    expect(tally(await Promise.all(Array.from({ length: 8 }, create)))).toEqual({ ok: 3, too_many_lists: 5 });
  });
});

describe('invites', () => {
  it('lets a member in once, in any letter case, and keeps the code from them', async () => {
    const [ada, ben] = await addMembers(stack, 2);
    const { id, inviteCode } = await addList(ada, { titleIds: [A] });
    expect(await stack.guest.call(calls.invite, { inviteCode })).toMatchObject({
      id,
      name: 'Film club',
      ownerName: ada.handle,
      memberCount: 1,
      titleCount: 1,
      joined: false,
    });
    const joined = await ben.call(calls.join, { id, inviteCode: ` ${inviteCode.toUpperCase()} ` });
    expect(joined.memberUids).toEqual({ [ada.uid]: true, [ben.uid]: true });
    expect(joined).not.toHaveProperty('inviteCode');
    expect(await ben.call(calls.join, { id, inviteCode })).toEqual(joined);
    expect((await ben.call(calls.invite, { inviteCode })).joined).toBe(true);
  });

  it("refuses a replaced code, another list's code and a deleted list", async () => {
    const [ada, ben] = await addMembers(stack, 2);
    const [{ id, inviteCode }, other] = [await addList(ada), await addList(ada)];
    const renewed = await ada.call(calls.renewInvite, { id });
    expect(await outcome(ben, calls.invite, { inviteCode })).toBe('dead_invite');
    expect(await outcome(ben, calls.join, { id, inviteCode })).toBe('dead_invite');
    expect(await outcome(ben, calls.join, { id, inviteCode: other.inviteCode })).toBe('dead_invite');
    expect(await outcome(ben, calls.join, { id, ...renewed })).toBe('ok');
    await ada.call(calls.delete, { id });
    expect(await outcome(ada, calls.delete, { id })).toBe('ok');
    expect(await outcome(ben, calls.read, { id })).toBe('not_found');
    expect(await outcome(ben, calls.join, { id, ...renewed })).toBe('dead_invite');
  });

  it('leaves exactly 50 members after sixty simultaneous joins', async () => {
    const [ada, ...crowd] = await addMembers(stack, 61);
    const { id, inviteCode } = await addList(ada);
    const outcomes = await Promise.all(
      crowd.map((member) => outcome(member, calls.join, { id, inviteCode })),
    );
    expect(tally(outcomes)).toEqual({ ok: 49, list_full: 11 });
    expect((await read(ada, id)).members).toHaveLength(50);
    expect(await outcome(crowd[outcomes.indexOf('ok')], calls.join, { id, inviteCode })).toBe('ok');
  });

  it('is dead across a block with the owner, and while the owner is suspended', async () => {
    const [ada, ben, cy] = await addMembers(stack, 3);
    const { id, inviteCode } = await addList(ada);
    await db.insert(blocks).values({ blockerUid: ada.uid, blockedUid: ben.uid });
    expect(await outcome(ben, calls.join, { id, inviteCode })).toBe('dead_invite');
    await suspend(ada);
    expect(await outcome(cy, calls.join, { id, inviteCode })).toBe('dead_invite');
    expect(await outcome(stack.guest, calls.invite, { inviteCode })).toBe('dead_invite');
  });

  it('works before the owner has set up a profile, without naming them', async () => {
    const [ada, ben] = [await addMember(stack, { handle: null }), await addMember(stack)];
    const { id, inviteCode } = await addList(ada, { members: [ben] });
    expect((await stack.guest.call(calls.invite, { inviteCode })).ownerName).toBeNull();
    expect((await read(ben, id)).members[0].person).toBeNull();
  });
});

describe('leaving', () => {
  it('takes the scores of a removed member, and only a new link lets them back', async () => {
    const [ada, ben, cy] = await addMembers(stack, 3);
    const { id, inviteCode } = await addList(ada, { titleIds: [A], members: [ben] });
    await ben.call(calls.addTitles, { id, titleIds: [B] });
    await voteInList(ben, id, A, B);
    expect(await outcome(ben, calls.removeMember, { id, uid: ada.uid })).toBe('forbidden');
    expect(await outcome(ada, calls.removeMember, { id, uid: ada.uid })).toBe('bad_input');
    await ada.call(calls.removeMember, { id, uid: ben.uid });
    await ada.call(calls.removeMember, { id, uid: ben.uid });

    expect((await read(ada, id)).members).toMatchObject([{ uid: ada.uid }]);
    expect(await outcome(ben, calls.read, { id })).toBe('forbidden');
    expect(await outcome(ben, calls.join, { id, inviteCode })).toBe('dead_invite');
    expect(await outcome(cy, calls.join, { id, inviteCode })).toBe('ok');

    const back = await ben.call(calls.join, { id, ...(await ada.call(calls.renewInvite, { id })) });
    expect(back).toMatchObject({ titleIds: [A, B], ownTitleIds: [] });
    expect(back.members.at(-1).scores).toEqual([null, null]);
    expect(await ben.call(calls.myVotes, { id })).toEqual({ votes: [] });
  });

  it("sends a removed member's open socket nothing after the word of their removal", async () => {
    const [ada, ben] = await addMembers(stack, 2);
    const { id, feedKey, version } = await addList(ada, { titleIds: [A, B], members: [ben] });
    const bens = await listen(ben, feedKey);
    await ada.call(calls.removeMember, { id, uid: ben.uid });
    await vi.waitFor(() => expect(bens.heard).toHaveLength(1), 10_000);

    const after = await read(ada, id);
    const adas = await listen(ada, after.feedKey);
    await voteInList(ada, id, A, B);
    await vi.waitFor(() => expect(adas.heard).toHaveLength(1), 10_000);
    for (const key of [feedKey, after.feedKey])
      expect(await bens.socket.emitWithAck('watch', { channel: 'list', key })).toHaveProperty('error');
    expect(bens.heard).toEqual([{ version: version + 1 }]);
  });

  it("keeps the owner's powers from other members", async () => {
    const [ada, ben] = await addMembers(stack, 2);
    const { id } = await addList(ada, { members: [ben] });
    for (const endpoint of [calls.rename, calls.renewInvite, calls.delete])
      expect(await outcome(ben, endpoint, { id, name: 'Mine' })).toBe('forbidden');
  });

  it('hands the list to the longest-standing member, and ends it with the last', async () => {
    const [ada, barred, ben, cy] = await addMembers(stack, 4);
    const { id, feedKey, inviteCode } = await addList(ada, { titleIds: [A, B], members: [barred, ben, cy] });
    const alone = await addList(ada);
    await voteInList(ada, id, A, B);
    await suspend(barred);
    const { heard } = await listen(cy, feedKey);

    await ada.call(accountEndpoints.deleteMe, {});
    await vi.waitFor(() => expect(heard).toHaveLength(1), 10_000);
    expect(await read(ben, id)).toMatchObject({ ownerUid: ben.uid, inviteCode, titleIds: [A, B] });
    expect(await outcome(ben, calls.read, { id: alone.id })).toBe('not_found');
    expect((await pool.query('select from list_titles where added_by = $1', [ada.uid])).rowCount).toBe(0);

    await ben.call(calls.leave, { id });
    await ben.call(calls.leave, { id });
    expect((await read(cy, id)).ownerUid).toBe(cy.uid);
  });
});

it('hides who a blocked or suspended member is, and still counts their votes', async () => {
  const [ada, ben, cy, dee] = await addMembers(stack, 4);
  const { id } = await addList(ada, { titleIds: [A, B], members: [ben, cy, dee] });
  await voteInList(cy, id, A, B);
  await db.insert(blocks).values({ blockerUid: ben.uid, blockedUid: cy.uid });
  await suspend(dee);
  const handlesSeenBy = async (member) =>
    (await read(member, id)).members.map(({ person }) => person?.handle);
  expect(await handlesSeenBy(ada)).toEqual([ada.handle, ben.handle, cy.handle, undefined]);
  expect(await handlesSeenBy(ben)).toEqual([ada.handle, ben.handle, undefined, undefined]);
  expect(await handlesSeenBy(cy)).toEqual([ada.handle, undefined, cy.handle, undefined]);
  expect((await read(ben, id)).members[2].scores[0]).toBeGreaterThan(1500);
});
