import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { readHistory } from '../../src';

const read = (name, text) => readHistory(name, strToU8(text));
const zipOf = (files) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([path, text]) => [path, strToU8(text)])));
const letterboxd = (...rows) =>
  ['Date,Name,Year,Letterboxd URI', ...rows.map((row) => `2024-01-01,${row}`)].join('\n');
const WATCHED = letterboxd('Amélie,2001,https://boxd.it/a', '"I, Robot",2004,https://boxd.it/b');
const WATCHED_ROWS = [
  { status: 'seen', name: 'Amélie', year: 2001 },
  { status: 'seen', name: 'I, Robot', year: 2004 },
];

describe('Letterboxd', () => {
  it.each([
    ['as downloaded', WATCHED],
    ['with a byte-order mark and CRLF', `\ufeff${WATCHED.replace(/\n/g, '\r\n')}`],
    ['with mixed line ends', WATCHED.replace('\n', '\r\n')],
    ['with a title row and blank rows', `My films,,,\n\n${WATCHED.replace(/\n/g, '\n,,,\n')}`],
    ['with semicolons and capitals', 'Films, 2024\nNAME;YEAR\nAmélie;2.001\nI, Robot;2004,00'],
  ])('reads a file %s', (_form, text) => {
    expect(read('watched.csv', text).rows).toEqual(WATCHED_ROWS);
  });

  it('takes the status from the name, and is unsure of a renamed file or a list', () => {
    expect(read('Watchlist (1).csv', WATCHED).rows[0]).toEqual({ ...WATCHED_ROWS[0], status: 'want' });
    for (const name of ['films.csv', 'unwatched.csv']) expect(read(name, WATCHED).rows[0].unsure).toBe(true);
    const list =
      'Letterboxd list export v7\nDate,Name,Tags,URL,Description\n2024-01-01,Best,,,"Two\nlines"\n\nPosition,Name,Year,URL,Description\n1,Heat,,x,';
    expect(read('best-i-watched.csv', list).rows).toEqual([
      { status: 'want', unsure: true, name: 'Heat', year: null },
    ]);
  });

  it('keeps two films that share a name and a year', () => {
    const { rows } = read(
      'watched.csv',
      letterboxd('Swan Song,2021,a', 'Swan Song,2021,b', 'Swan Song,2021,a'),
    );
    expect(rows.map((row) => row.hasNamesake)).toEqual([true, true]);
  });

  it('accounts for every row of a zip, where seen beats want', () => {
    const { rows, skipped } = readHistory(
      'export.zip',
      zipOf({
        'profile.csv': 'Username,Email Address\nsam,sam@example.com',
        'watchlist.csv': letterboxd('Amélie,2001,https://boxd.it/a', 'Heat,1995,c'),
        'watched.csv': WATCHED,
        'diary.csv':
          'Name,Year,Letterboxd URI,Watched Date\nAmélie,2001,e1,2020-01-01\nAmélie,2001,e2,2021-01-01',
        'deleted/diary.csv': letterboxd('Cats,2019,d'),
        'lists/someday.csv': 'Position,Name,Year,URL\n1,Alien,1979,e',
      }),
    );
    expect(rows.map((row) => `${row.status} ${row.name}`)).toEqual([
      'seen Amélie',
      'want Heat',
      'seen I, Robot',
    ]);
    expect(skipped).toMatchObject({ repeat: 3, deleted: 1, listed: 1 });
  });
});

it("reads an IMDb watchlist's rated rows as seen, whatever its encoding", () => {
  const text = `Position,Const,Title,Title Type,IMDb Rating,Year,Your Rating
1,tt0211915,Amélie,Movie,8.3,2001,9
2,tt7366338,Chernobyl,tvMiniSeries,9.3,2019,
3,tt2301451,Ozymandias,TV Episode,10,2013,10
4,tt2140553,The Last of Us,Video Game,9.7,2013,`;
  const { rows, skipped } = readHistory('WATCHLIST.csv', Buffer.from(text, 'latin1'));
  expect(rows).toMatchObject([
    { status: 'seen', imdbId: 'tt0211915', type: 'film' },
    { status: 'want', imdbId: 'tt7366338', type: 'tv' },
  ]);
  expect(skipped).toMatchObject({ episode: 1, notTitle: 1 });
});

it("reads Trakt's ids with their type, and skips episodes", () => {
  const show = { title: 'Breaking Bad', year: 2008, ids: { tmdb: 1396, imdb: null } };
  const { rows, skipped } = read(
    'lists-watchlist.json',
    JSON.stringify([
      { show },
      { show, episode: { number: 1 } },
      { plays: 2, movie: { title: 'Mirror', year: null, ids: { tmdb: 1396 } } },
      null,
    ]),
  );
  expect(rows).toEqual([
    { status: 'want', name: 'Breaking Bad', year: 2008, type: 'tv', titleId: 'tv:1396' },
    { status: 'seen', name: 'Mirror', year: null, type: 'film', titleId: 'movie:1396' },
  ]);
  expect(skipped).toMatchObject({ episode: 1, nameless: 1 });
});

describe('refusals', () => {
  it.each([
    ['', /empty/],
    ['a,b\n1,2', /Name and Year/],
    ['[{"movie": {"ti', /valid JSON/],
    ['{"a": 1}', /no films or shows/],
    [letterboxd('Heat,1995,a', '"Alien,1979,b', 'Jaws,1975,c'), /Line 3 .* quotation mark/],
    ['PK\u0003\u0004 and no more', /damaged/],
  ])('names the cause for %j', (text, cause) => {
    expect(() => read('watched.csv', text)).toThrow(cause);
  });

  it('takes 20,000 titles and no more', () => {
    const films = (count) =>
      letterboxd(...Array.from({ length: count }, (_, index) => `Film ${index},2000,`));
    expect(read('watched.csv', films(20_000)).rows).toHaveLength(20_000);
    expect(() => read('watched.csv', films(20_001))).toThrow(/20,000 titles/);
  });

  it('refuses over 20 MB, packed or unpacked, even when the headers understate', () => {
    const large = new Uint8Array(21 * 1024 * 1024).fill(10);
    expect(() => readHistory('watched.csv', large)).toThrow(/20 MB/);
    const zip = Buffer.from(zipSync({ 'watched.csv': large }, { level: 1 }));
    expect(() => readHistory('export.zip', zip)).toThrow(/20 MB/);
    zip.writeUInt32LE(100, 22);
    zip.writeUInt32LE(100, zip.lastIndexOf('PK\u0001\u0002') + 24);
    expect(() => readHistory('export.zip', zip)).toThrow(/20 MB/);
  });
});
