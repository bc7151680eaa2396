import { readFile } from 'node:fs/promises';
import { strToU8, zipSync } from 'fflate';
import { DEMO_TITLES } from '../dev/tmdb';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { button, canonRows, cutServer, onboard, shownPair, text } from './support/steps';

const letterboxd = (rows) =>
  ['Date,Name,Year,Letterboxd URI', ...rows.map((row) => `2024-01-01,${row},`)].join('\n');
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

async function choose(page, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

async function download(page, label) {
  const started = page.waitForEvent('download');
  await button(page, label).click();
  return readFile(await (await started).path());
}

const expectTally = (page, lines) =>
  expect
    .poll(() => page.getByRole('listitem').evaluateAll((nodes) => nodes.map((node) => node.ariaLabel)))
    .toEqual(lines);

test('a Letterboxd zip is imported, reviewed and ranked, with every row accounted for', async ({ page }) => {
  await page.goto('/import');
  await button(page, /^Letterboxd/).click();
  await inspect(page, 'import-steps');
  await button(page, 'Close').click();
  await choose(
    page,
    'letterboxd-sam.zip',
    zipSync({
      'watched.csv': strToU8(
        letterboxd(['Heat,1995', 'Chernobyl,2019', 'Fargo,', 'Le Fabuleux Destin,2001', 'Our Wedding,2011']),
      ),
      'watchlist.csv': strToU8(letterboxd(['Heat,1995', 'Alien,1979'])),
      'deleted/diary.csv': strToU8(letterboxd(['Aliens,1986'])),
    }),
  );
  await expect(text(page, '8 rows in letterboxd-sam.zip')).toBeVisible();
  await inspect(page, 'import-summary');

  await button(page, 'Review 3 titles').click();
  await expect(button(page, /^Choose Fargo/)).toHaveCount(2);
  await inspect(page, 'import-review');
  await button(page, /^Choose Fargo, 1996/).click();
  await expect(heading(page, 'Not found')).toBeVisible();
  await expect(button(page, 'Skip this one')).toBeEnabled();
  await inspect(page, 'import-not-found');
  await page.getByRole('searchbox').fill('amelie');
  await button(page, /^Choose Amélie/).click();
  await button(page, 'Skip this one').click();
  await button(page, 'Done').click();
  await expectTally(page, [
    'Marked as seen: 4',
    'Added to your watchlist: 1',
    'Repeats and rewatches: 1',
    'Deleted entries, left out: 1',
    'Skipped by you: 1',
  ]);

  await button(page, 'Start ranking').click();
  await shownPair(page);
  await page.goto('/');
  await button(page, 'My Canon').click();
  expect(await canonRows(page)).toEqual(Array(4).fill(expect.stringContaining('0 votes')));
});

test('a wrong file is refused, a renamed one is asked about, and importing twice changes nothing', async ({
  page,
}) => {
  await page.goto('/import');
  await choose(page, 'budget.csv', 'Month,Rent\nMay,900');
  await expect(text(page, /needs Name and Year columns/)).toBeVisible();
  await inspect(page, 'import-refused');

  const films = letterboxd(['Heat,1995', 'Alien,1979']);
  await choose(page, 'films.csv', films);
  await expect(text(page, "films.csv lists 2 titles, and doesn't say.")).toBeVisible();
  await inspect(page, 'import-question');
  await button(page, "I've seen them").click();
  await expectTally(page, ['Marked as seen: 2']);
  await button(page, 'Import another file').click();
  await choose(page, 'watchlist.csv', films);
  await expectTally(page, ['Already marked: 2']);
});

test('an import that loses its connection carries on after a restart, and one can be cancelled', async ({
  page,
}) => {
  const films = letterboxd(DEMO_TITLES.slice(0, 12).map(({ name, year }) => `"${name}",${year}`));
  await page.goto('/import');
  const reconnect = await cutServer(page);
  await choose(page, 'watched.csv', films);
  await expect(heading(page, 'Import paused')).toBeVisible();
  await inspect(page, 'import-paused');
  await button(page, 'Cancel').click();
  await button(page, 'Cancel import').click();
  await expectTally(page, ['Left when you cancelled: 12']);

  await button(page, 'Import another file').click();
  await choose(page, 'watched.csv', films);
  await expect(button(page, 'Resume')).toBeVisible();
  await reconnect();
  await page.reload();
  await expectTally(page, ['Marked as seen: 12']);
});

test('the canon exports as CSV, and a backup restores it offline on a new install', async ({
  page,
  newDevice,
}) => {
  await onboard(page, 8);
  const [winner] = await shownPair(page);
  await button(page, `Pick ${winner}`).click();
  await page.goto('/canon');
  const canon = await canonRows(page);
  await page.goto('/export');
  expect(String(await download(page, /^Canon as a spreadsheet/)).split('\r\n')[1]).toContain(winner);
  expect(String(await download(page, /^Films for Letterboxd/))).toMatch(/^tmdbID,Title,Year\r\n\d+,/);
  const backup = await download(page, /^Full backup/);
  await inspect(page, 'export');

  const other = await newDevice();
  await cutServer(other);
  await other.goto('/import');
  await choose(other, 'backup.json', backup);
  await expect(text(other, 'Added 8 titles and 1 vote.')).toBeVisible();
  await inspect(other, 'import-restored');
  await button(other, 'Start ranking').click();
  await button(other, 'My Canon').click();
  expect(await canonRows(other)).toEqual(canon);
});

test('the top ten becomes a picture, also offline and with fewer than ten', async ({ page }) => {
  await onboard(page, 12);
  await page.goto('/export');
  await button(page, /^Top-ten picture/).click();
  await expect(heading(page, 'My top ten')).toBeVisible();
  await inspect(page, 'top-ten');
  const sizeOf = (png) => [png.toString('latin1', 1, 4), png.readUInt32BE(16)];
  expect(sizeOf(await download(page, 'Share picture'))).toEqual(['PNG', 1080]);

  await cutServer(page);
  await page.reload();
  await page.getByRole('radio', { name: 'TV' }).click();
  await expect(heading(page, /^My top \w+ shows$/)).toBeVisible();
  await inspect(page, 'top-ten-few');
  expect(sizeOf(await download(page, 'Share picture'))).toEqual(['PNG', 1080]);
});
