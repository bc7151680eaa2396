import Papa from 'papaparse';
import type { TitleType } from '../titles/title';
import { HistoryError } from './limits';
import { entryOf, statusInFileName, type Entry } from './rows';

/** A list's description or a spreadsheet's title rows can stand above the header. */
const MAX_CHARACTERS_ABOVE_HEADER = 50_000;

/** Each column's headings, as `squash` leaves them. */
const HEADINGS = {
  name: ['name', 'title', 'originaltitle'],
  year: ['year'],
  kind: ['titletype', 'type'],
  imdbId: ['const', 'imdbid'],
  tmdbId: ['tmdbid'],
  titleId: ['titleid'],
  link: ['letterboxduri', 'url'],
  position: ['position'],
  rating: ['yourrating', 'yourated', 'rating', 'rating10'],
  watchedDate: ['watcheddate'],
};
type Column = keyof typeof HEADINGS;
/** Each column's index, or -1. */
type Columns = Record<Column, number>;

const KINDS: [RegExp, TitleType | 'episode' | 'notTitle'][] = [
  [/game|podcast/, 'notTitle'],
  [/episode/, 'episode'],
  [/series|^tv$|show/, 'tv'],
  [/movie|film|short|video/, 'film'],
];

const squash = (text: string): string => text.toLowerCase().replace(/[^a-z0-9]/g, '');

function columnsOf(cells: string[]): Columns | null {
  const headings = cells.map(squash);
  const indexOf = (names: string[]): number =>
    names.map((name) => headings.indexOf(name)).find((index) => index >= 0) ?? -1;
  const columns = Object.fromEntries(
    Object.entries(HEADINGS).map(([column, names]) => [column, indexOf(names)]),
  ) as Columns;
  const { name, year, imdbId, tmdbId } = columns;
  return (name >= 0 && year >= 0) || imdbId >= 0 || tmdbId >= 0 ? columns : null;
}

function findHeader(text: string): { columns: Columns; delimiter: string; start: number } | null {
  for (const line of text.slice(0, MAX_CHARACTERS_ABOVE_HEADER).matchAll(/.+/g)) {
    const { data, meta } = Papa.parse<string[]>(line[0]);
    const columns = columnsOf(data[0] ?? []);
    if (columns) return { columns, delimiter: meta.delimiter, start: line.index };
  }
  return null;
}

/** Reads Letterboxd's, IMDb's and our own CSV files. Null if the text has no header of theirs. */
export function readCsv(path: string, savedText: string): Entry[] | null {
  // Papa Parse expects one kind of line end, and an edited file can mix them.
  const text = savedText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  if (!header) return null;
  const { columns, delimiter, start } = header;
  const { data, errors } = Papa.parse<string[]>(text.slice(start), { delimiter, skipEmptyLines: 'greedy' });
  // An unclosed quote would swallow the rows after it.
  if (errors.length > 0) {
    const line = text.slice(0, start + (errors[0].index ?? 0)).split('\n').length;
    throw new HistoryError(
      `Line ${line} of ${path} has a stray quotation mark. Remove it, or export the file again.`,
    );
  }

  const has = (column: Column): boolean => columns[column] >= 0;
  const isLog = !has('position') && (has('rating') || has('watchedDate') || has('titleId'));
  const isLetterboxdList = has('position') && !has('imdbId');
  const fileStatus = isLetterboxdList ? null : (statusInFileName(path) ?? (isLog ? 'seen' : null));

  return data.slice(1).map((cells): Entry => {
    const cell = (column: Column): string => cells[columns[column]]?.trim() ?? '';
    const kindText = squash(cell('kind'));
    const type = KINDS.find(([pattern]) => pattern.test(kindText))?.[1];
    if (type === 'episode' || type === 'notTitle') return type;
    if (cell('imdbId').startsWith('nm')) return 'notTitle';
    const titleId =
      cell('titleId') || (cell('tmdbId') && `${type === 'tv' ? 'tv' : 'movie'}:${cell('tmdbId')}`);
    return entryOf(
      { name: cell('name'), year: cell('year'), imdbId: cell('imdbId'), type, titleId },
      /[1-9]/.test(cell('rating') + cell('watchedDate')) ? 'seen' : fileStatus,
      // In a diary the link names the entry, not the film.
      has('watchedDate') ? undefined : cell('link'),
    );
  });
}
