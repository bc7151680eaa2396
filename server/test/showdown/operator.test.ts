import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { showdownEndpoints as calls } from '@reelbout/core';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { stringify } from 'yaml';
import { applySeed } from '../../src/operator/applySeed';
import { polls } from '../../src/polls/tables';
import { showdowns } from '../../src/showdown/tables';
import { createTitleCatalog } from '../../src/titles/catalog';
import { addMember, fixedClock, stackForFile } from '../support';

const clock = fixedClock('2027-01-11T09:00Z');
const stack = await stackForFile({ services: clock });
const { db, now } = stack.server.context;
const catalog = createTitleCatalog(stack.server.context);
const folder = await mkdtemp(path.join(tmpdir(), 'reelbout-seed-'));
afterAll(() => rm(folder, { recursive: true }));

const titleIds = stack.tmdb.titles.slice(0, 16).map(({ id }) => id);
const week = (id, fields = {}) => ({ id, theme: 'Classics', titleIds: [...titleIds], ...fields });
const apply = (seed) => applySeed({ db, now, catalog }, typeof seed === 'string' ? seed : stringify(seed));
const stored = () =>
  Promise.all([showdowns, polls].map((table) => db.select().from(table).orderBy(table.id)));

/** The real command, run from the folder that holds the file. */
async function operator(name, text) {
  if (text) await writeFile(path.join(folder, name), text);
  const { DATABASE_URL, TMDB_TOKEN, TMDB_BASE_URL } = stack.environment;
  return promisify(execFile)('npm', ['--prefix', process.cwd(), 'run', '-s', 'operator', '--', name], {
    cwd: folder,
    env: { ...process.env, DATABASE_URL, TMDB_TOKEN, TMDB_BASE_URL },
  });
}

test('the command applies the example file, and a second run changes nothing', async () => {
  const example = (await readFile('docs/seed.example.yaml', 'utf8')).replace('2027-W10', '2999-W10');
  const { stdout } = await operator('seed.yaml', example);
  expect(stdout).toContain('added. It opens on 2999-03-04 at 00:00 UTC.\n   1  The Matrix (1999)');
  expect(stdout).toContain('Debate Alien (1979) against Aliens (1986): open.');

  const before = await stored();
  expect(before.map((rows) => rows.length)).toEqual([1, 2]);
  const fromWindows = `\ufeff${example.replaceAll('\n', '\r\n')}`;
  expect((await operator('seed.yaml', fromWindows)).stdout).toContain('unchanged');
  expect(await stored()).toEqual(before);
});

test('the command fails with the reason, and no stack', async () => {
  await expect(operator('missing.yaml')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Cannot read the seed file missing.yaml: .*\n$/),
  });
  await expect(operator('broken.json', '{\n "showdowns": [}')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Nothing was changed.*\n {2}line 2: /),
  });
});

test('names every fault with its place, and applies nothing', async () => {
  const before = await stored();
  const faulty = apply(`showdowns:
  - ${JSON.stringify(week('2027-W20'))}
  - ${JSON.stringify(week('2027-w20'))}
  - id: 2027-W53
    titleIds:
      - movie:603
      - movie:999999999
      - The Matrix
      - movie:603
  - soon
debates:
  - { leftId: movie:11, rightId: movie:78, open: maybe }
  - { leftId: movie:78, rightId: movie:11, qestion: Why }
  - { leftId: movie:11, rightId: movie:11 }
`);
  expect((await faulty.catch((error) => error.message)).split('\n  ').slice(1)).toEqual([
    'line 3: showdowns[1].id: 2027-W20 is here twice.',
    'line 4: showdowns[2].theme: This is missing.',
    'line 4: showdowns[2].id: That year has no such week.',
    'line 6: showdowns[2].titleIds: A Showdown takes 16 titles, not 4.',
    'line 7: showdowns[2].titleIds[1]: TMDB has no title movie:999999999.',
    'line 8: showdowns[2].titleIds[2]: A title id looks like movie:603 or tv:1399.',
    'line 9: showdowns[2].titleIds[3]: movie:603 is here twice.',
    'line 10: showdowns[3]: The fields here are id, theme, titleIds.',
    'line 12: debates[0].open: Use true or false.',
    'line 13: debates[1]: movie:11 against movie:78 is here twice.',
    'line 13: debates[1].qestion: Unknown field. The fields here are leftId, rightId, question, open.',
    'line 14: debates[2].rightId: movie:11 is here twice.',
  ]);
  await expect(apply('')).rejects.toThrow('line 1: The fields here are showdowns, debates.');
  expect(await stored()).toEqual(before);
});

test('reads a file as people type it', async () => {
  const [, , , ...rest] = titleIds;
  await apply(JSON.stringify({ showdowns: [week('2027-W05', { theme: '1999' })] }, null, '\t'));
  const typed = await apply(`
showdowns:
  -
  - id: " 2027-w5 "
    theme: 1999
    titleIds:
      - Movie: 15
      - " MOVIE / 289 "
      -
      - https://www.themoviedb.org/movie/996-double-indemnity?language=en
${rest.map((id) => `      - ${id}`).join('\n')}
debates:
  - { leftId: movie:15, rightId: movie:289, open: No, question: "" }
`);
  expect(typed).toMatch(/^Showdown 2027-W05 "1999": unchanged.\nDebate Citizen Kane .*: closed.$/);
});

test('replaces an open tournament only until its first vote, and skips a week that is over', async () => {
  const id = '2027-W02';
  const reversed = week(id, { titleIds: titleIds.toReversed() });
  expect(await apply({ showdowns: [week('2027-W01'), week(id)] })).toContain(
    'skipped, since its week is over',
  );
  expect((await stack.guest.call(calls.read, { id })).matches[0].a).toBe(titleIds[0]);
  expect(await apply({ showdowns: [reversed] })).toContain('replaced. It opens now, in round 1.');

  const member = await addMember(stack);
  const voted = await member.call(calls.vote, {
    id,
    round: 1,
    match: 0,
    side: 'left',
    titleId: titleIds[15],
  });
  await expect(apply({ showdowns: [week(id)] })).rejects.toThrow('line 2: showdowns[0]: 2027-W02 has votes');
  expect(await apply({ showdowns: [reversed] })).toContain('unchanged');
  expect(await member.call(calls.read, { id })).toEqual(voted);

  clock.set('2027-01-13T09:00Z');
  expect((await member.call(calls.read, { id })).round).toBe(2);
  await expect(apply({ showdowns: [week(id)] })).rejects.toThrow('has votes');
});

test('does not call a title unreal when TMDB gives no answer', async () => {
  stack.tmdb.behave('down');
  onTestFinished(() => stack.tmdb.behave('normal'));
  await expect(apply({ debates: [{ leftId: 'tv:1396', rightId: 'tv:1399' }] })).rejects.toThrow(
    'TMDB gave no answer for 2 titles',
  );
});
