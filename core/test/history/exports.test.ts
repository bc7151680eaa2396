import { strFromU8, strToU8 } from 'fflate';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import {
  buildCanon,
  readHistory,
  readHistoryOrBackup,
  writeBackup,
  writeCanonCsv,
  writeLetterboxdCsvs,
} from '../../src';
import { title } from './support';

const { entries } = buildCanon(
  [title('movie:1', '=SUM(1,"2")'), title('movie:2', '+1'), title('tv:1', '@midnight')],
  [],
);
const rowsOf = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;

function backupOf(titleCount, voteCount) {
  const marks = Array.from({ length: titleCount }, (_, index) => ({
    status: 'seen',
    title: title(`movie:${100_000 + index}`, `A Title of Ordinary Length ${index}`),
  }));
  const votes = Array.from({ length: voteCount }, (_, index) => ({
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    leftId: marks[index % titleCount].title.id,
    rightId: marks[(index + 1) % titleCount].title.id,
    result: ['left', 'right', 'draw'][index % 3],
    context: `A reason that no other vote was given, number ${index}`,
    createdAt: new Date(index * 1000).toISOString(),
  }));
  return { marks, votes, preferences: { country: 'GB', services: ['netflix'] } };
}

it('keeps names that look like formulas as text, in a file that imports again', () => {
  const csv = writeCanonCsv(entries);
  expect(rowsOf(csv).map((row) => row.Name)).toEqual([`'=SUM(1,"2")`, "'+1", "'@midnight"]);
  expect(readHistory('canon.csv', strToU8(csv)).rows).toMatchObject(
    entries.map(({ titleId }) => ({ titleId, status: 'seen' })),
  );
});

it('gives Letterboxd only films, in files of at most 1 MB', () => {
  expect(
    writeLetterboxdCsvs(entries)
      .flatMap(rowsOf)
      .map((row) => row.Title),
  ).toEqual(["'=SUM(1,2)", "'+1"]);
  const many = Array.from({ length: 4000 }, (_, index) => ({
    title: title(`movie:${index + 1}`, '千'.repeat(100)),
  }));
  const files = writeLetterboxdCsvs(many);
  expect(files.map((file) => strToU8(file).length <= 1_000_000)).toEqual([true, true]);
  expect(files.flatMap(rowsOf)).toHaveLength(4000);
});

it('reads back a backup of 3,000 titles and 100,000 votes', () => {
  const backup = backupOf(3000, 100_000);
  const restored = readHistoryOrBackup('backup.json', writeBackup(backup));
  expect({ ...restored, votes: [] }).toEqual({ ...backup, votes: [] });
  expect(JSON.stringify(restored.votes) === JSON.stringify(backup.votes)).toBe(true);
});

it('refuses a damaged backup, and one from a newer version', () => {
  const file = JSON.parse(strFromU8(writeBackup(backupOf(2, 1))));
  const restore = (change) => () =>
    readHistoryOrBackup('backup.json', strToU8(JSON.stringify({ ...file, ...change })));
  expect(restore({ texts: [] })).toThrow(/damaged/);
  expect(restore({ version: 2 })).toThrow(/Update the app/);
});
