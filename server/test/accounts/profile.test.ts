import { randomUUID } from 'node:crypto';
import { accountEndpoints } from '@reelbout/core';
import { describe, expect, it, vi } from 'vitest';
import { isOffensive } from '../../src/accounts/offensiveWords';
import { changeUser, deleteUser } from '../../src/accounts/users';
import { addMember, stackForFile } from '../support';

const { me, updateMe, deleteMe, requestCode } = accountEndpoints;
const stack = await stackForFile();
const { context } = stack.server;

it('takes a handle as people type it, and names a new member after it', async () => {
  const ada = await addMember(stack, { handle: null, displayName: '' });
  expect(await ada.call(updateMe, { handle: ' @Ada_L ' })).toMatchObject({
    handle: 'ada_l',
    displayName: 'ada_l',
  });
});

it('changes only the fields that are sent and that a member may set', async () => {
  const member = await addMember(stack, { private: true });
  const before = await member.call(updateMe, {});
  const changes = {
    country: 'gb',
    services: ['mubi', 'mubi'],
    timeZone: 'Europe/London',
    email: 'x@reelbout.test',
  };
  expect(await member.call(updateMe, changes)).toEqual({
    ...before,
    country: 'GB',
    services: ['mubi'],
    timeZone: 'Europe/London',
  });
});

it.each([
  [{ handle: 'ab' }, /at least 3/],
  [{ handle: 'a'.repeat(21) }, /at most 20/],
  [{ handle: 'ada lovelace' }, /only the letters/],
  [{ handle: 'big_sh1t' }, /handle breaks the community rules/],
  [{ displayName: '  ' }, /can't be empty/],
  [{ displayName: 'Fuck Off' }, /name breaks the community rules/],
  [{ timeZone: 'Mars/Olympus' }, /name of a time zone/],
])('refuses %j', async (changes, message) => {
  const { status, body } = await (await addMember(stack)).attempt(updateMe, changes);
  expect([status, body.error.message]).toEqual([400, expect.stringMatching(message)]);
});

it('gives a handle to one of those who ask for it at once', async () => {
  const rivals = await Promise.all([1, 2, 3].map(() => addMember(stack)));
  const replies = await Promise.all(rivals.map((rival) => rival.attempt(updateMe, { handle: 'Wanted' })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

it('leaves no trace of a deleted account in any table, and closes its sockets', async () => {
  const member = await addMember(stack);
  await stack.guest.call(requestCode, { email: member.email });
  const socket = await member.connect();
  await member.call(deleteMe, {});

  await expect.poll(() => socket.connected).toBe(false);
  expect((await member.attempt(me, {})).status).toBe(401);
  const tables = await context.pool.query("select tablename from pg_tables where schemaname = 'public'");
  for (const { tablename } of tables.rows) {
    const traces = await context.pool.query(`select from "${tablename}" t where t::text ~ $1`, [
      `${member.uid}|${member.email}`,
    ]);
    expect(traces.rowCount, tablename).toBe(0);
  }
});

describe("other areas' hooks", () => {
  it('run only on going public, and finish after the commit', async () => {
    const member = await addMember(stack);
    const seen = [];
    const look = async () => void seen.push((await member.call(me, {})).private);
    const hook = () => look().then(() => look);
    for (const isPrivate of [false, true, true, false])
      await changeUser(context, member.uid, { private: isPrivate }, { onGoingPublic: [hook] });
    expect(seen).toEqual([true, false]);
  });

  it('run on a new handle or name, and on nothing else', async () => {
    const { uid, handle } = await addMember(stack);
    const hook = vi.fn();
    for (const changes of [{ handle }, { country: 'GB' }, { handle: 'renamed' }, { displayName: 'Renamed' }])
      await changeUser(context, uid, changes, { onRenamed: [hook] });
    expect(hook).toHaveBeenCalledTimes(2);
  });

  it('undo the change when they fail', async () => {
    const member = await addMember(stack, { private: true });
    const hooks = [() => Promise.reject(new Error('failed'))];
    await expect(
      changeUser(context, member.uid, { private: false }, { onGoingPublic: hooks }),
    ).rejects.toThrow('failed');
    const viewer = { uid: member.uid, sessionId: randomUUID() };
    await expect(deleteUser(context, viewer, hooks)).rejects.toThrow('failed');
    expect((await member.call(me, {})).private).toBe(true);
  });
});

describe('the word filter', () => {
  it('lets real names and titles through', () => {
    const names = `Alfred Hitchcock, dickens_fan, Dick Van Dyke, Cumberbatch, Alan Cumming, Yamashita, Cockburn,
      Cary Fukunaga, Montenegro, Negroponte, Kike Maíllo, Analeigh, Anushka, Titus, Fagan, Pornchai, Arsène, Assayas,
      Scunthorpe, Shital, Lubitsch, Babitch, Wankel, Phúc, whoreads, Tití, Tito, Nigel, Kuntz, Coco, Boubacar, Kiki,
      Sex and the City, Kick-Ass, Summa Cum Laude, Scatman, Semenya, 李安, Class of 455, Kung Fu, Fick`;
    expect(names.split(/,\s*/).filter(isOffensive)).toEqual([]);
  });

  it('catches abuse, also when it is disguised or run together', () => {
    const abuse =
      'FUCK you, xxfuckerxx, fuuuck, sh1t, shitty films, b1tch99, dickhead, big_cunt, wankers, a$$hole, whores, n1gger, faggots';
    expect(abuse.split(', ').filter((text) => !isOffensive(text))).toEqual([]);
  });
});
