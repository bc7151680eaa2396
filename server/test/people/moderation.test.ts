import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { accountEndpoints, peopleEndpoints as people } from '@reelbout/core';
import { expect, test } from 'vitest';
import { moderationCommands } from '../../src/people/commands';
import { addMember, stackForFile } from '../support';
import { addMembers, countsOf, follow, found, listed } from './support';

const stack = await stackForFile();
const command = (name, argument) => moderationCommands[name].run(stack.server.context.db, argument);

/** The real script, given no setting but the database. */
const operator = (...words) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', 'server/src/operator.ts', ...words], {
    env: { ...process.env, DATABASE_URL: stack.environment.DATABASE_URL },
  });

test("a member's report is listed once, as plain text, until it is closed", async () => {
  const reporter = await addMember(stack, { handle: 'witness' });
  const { uid } = await addMember(stack, { handle: 'pest', displayName: 'A \u009b2J Pest' });
  await reporter.call(people.report, { uid, reason: 'other' });
  await reporter.call(people.block, { uid });
  await reporter.call(people.report, { uid, reason: 'spam', note: ' Sells\r\npills ' });

  const listing = await command('reports');
  expect(listing).toMatch(
    /^\d+ {2}[\d-]{10} {2}@pest "A \ufffd2J Pest" {2}spam, from @witness\n {3}"Sells pills"$/,
  );
  const [number] = listing.split(' ');
  await command('close', number);
  expect(await command('reports')).toBe('There are no open reports.');
  await expect(command('close', number)).rejects.toThrow('no open report');
});

test('suspending ends sessions and sockets and hides the account, and restoring brings it back', async () => {
  const [pest, friend, leaver] = await addMembers(stack, 3);
  await Promise.all([follow(pest, friend), follow(friend, pest), follow(leaver, pest)]);
  const socket = await pest.connect();

  expect((await operator('suspend', `@${pest.handle.toUpperCase()}`)).stdout).toContain('is suspended');
  await command('suspend', pest.handle);
  await expect.poll(() => socket.connected).toBe(false);
  expect((await pest.attempt(accountEndpoints.me, {})).status).toBe(401);
  expect((await friend.attempt(people.canon, { handle: pest.handle })).status).toBe(404);
  expect(await found(friend, pest.handle)).not.toContain(pest.handle);
  expect(await listed(friend, 'followers')).toEqual([]);
  expect(await countsOf(friend)).toMatchObject({ followers: 0, following: 0 });

  await leaver.call(people.unfollow, { followeeUid: pest.uid });
  await command('restore', pest.handle);
  await command('restore', pest.handle);
  expect(await countsOf(friend)).toMatchObject({ followers: 1, following: 1 });
  expect(await countsOf(leaver)).toMatchObject({ following: 0 });
  expect(await listed(friend, 'followers', pest)).toEqual([friend.handle]);
});

test('a mistaken command fails with the reason', async () => {
  await expect(operator()).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining('Usage') });
  await expect(command('suspend', 'nobody_at_all')).rejects.toThrow(
    'No member has the handle nobody_at_all.',
  );
});
