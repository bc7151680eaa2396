import Papa from 'papaparse';
import type { CanonEntry } from '../ranking/canon';

const LETTERBOXD_MAX_BYTES = 1_000_000;
const LINE_END = '\r\n';
/** Without it, Excel misreads accents. */
const BYTE_ORDER_MARK = '\ufeff';

const toCsv = (rows: unknown[][]): string =>
  Papa.unparse(rows, { escapeFormulae: true, newline: LINE_END }) + LINE_END;

export function writeCanonCsv(entries: CanonEntry[]): string {
  const header = ['Rank', 'Name', 'Year', 'Type', 'Tier', 'Score', 'Wins', 'Draws', 'Losses', 'Title ID'];
  const rows = entries.map(({ rank, title, tier, displayScore, votes, wins, draws }) => [
    rank,
    title.name,
    title.year,
    title.type === 'tv' ? 'TV' : 'Film',
    tier,
    Math.round(displayScore),
    wins,
    draws,
    votes - wins - draws,
    title.id,
  ]);
  return BYTE_ORDER_MARK + toCsv([header, ...rows]);
}

/** The films, best first, in as many files as Letterboxd's size limit calls for. It would read a show's id as a film's. */
export function writeLetterboxdCsvs(entries: CanonEntry[]): string[] {
  const header = toCsv([['tmdbID', 'Title', 'Year']]);
  const encoder = new TextEncoder();
  const files: string[] = [];
  let room = 0;
  for (const { title } of entries) {
    if (title.type !== 'film') continue;
    // Letterboxd escapes quotes with backslashes and spreadsheets do not. The id decides the match, so both can go.
    const line = toCsv([[title.id.split(':')[1], title.name.replace(/["\\]/g, ''), title.year]]);
    const size = encoder.encode(line).length;
    if (size > room) {
      files.push(header);
      room = LETTERBOXD_MAX_BYTES - header.length;
    }
    files[files.length - 1] += line;
    room -= size;
  }
  return files;
}
