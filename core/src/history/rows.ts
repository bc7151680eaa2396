import * as z from 'zod';
import { textLine } from '../api/fields';
import {
  MAX_TITLE_NAME_LENGTH,
  titleIdSchema,
  titleTypeSchema,
  typeOfTitleId,
  type TitleType,
} from '../titles/title';

const IMDB_ID = /^tt\d{7,10}$/;

/** What a file says of a title, by which it is looked up. */
export const titleCluesSchema = z.object({
  name: textLine(MAX_TITLE_NAME_LENGTH),
  year: z.int().min(1).max(9999).nullable(),
  type: titleTypeSchema.optional(),
  imdbId: z.string().regex(IMDB_ID).optional(),
  titleId: titleIdSchema.optional(),
  /** The file holds another title of this name and year, so only the user can tell which is which. */
  hasNamesake: z.boolean().optional(),
});

export const historyRowSchema = titleCluesSchema.extend({
  status: z.enum(['seen', 'want']),
  /** The file does not say whether it was seen: ask the user before trusting `status`. */
  unsure: z.boolean().optional(),
});

export type TitleClues = z.infer<typeof titleCluesSchema>;
export type HistoryRow = z.infer<typeof historyRowSchema>;
export type HistoryStatus = HistoryRow['status'];

/** `listed` is a row of a zip's lists, likes or collection. `notTitle` is a game, podcast or person. */
export const SKIP_REASONS = ['episode', 'repeat', 'listed', 'deleted', 'notTitle', 'nameless'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export interface History {
  /** One for each title to import. */
  rows: HistoryRow[];
  /** With `rows`, these add up to the rows of the file. */
  skipped: Record<SkipReason, number>;
}

export interface TitleEntry {
  clues: TitleClues;
  /** Null when the file does not say. */
  status: HistoryStatus | null;
  /** Letterboxd's link to the film, which tells namesakes apart. */
  link?: string;
}

/** One row of one file. */
export type Entry = TitleEntry | SkipReason;

interface RawClues {
  name: string;
  year: string;
  type?: TitleType;
  imdbId: string;
  titleId: string;
}

/** Drops ids and years that make no sense. A row with an id but no name goes by its id. */
export function entryOf(raw: RawClues, status: HistoryStatus | null, link?: string): Entry {
  const imdbId = IMDB_ID.exec(raw.imdbId.toLowerCase())?.[0];
  const titleId = raw.titleId && titleIdSchema.safeParse(raw.titleId).data;
  const type = titleId ? typeOfTitleId(titleId) : raw.type;
  const name =
    raw.name
      .slice(0, MAX_TITLE_NAME_LENGTH)
      .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
      .trim() ||
    imdbId ||
    titleId;
  if (!name) return 'nameless';
  // A spreadsheet may have saved 1999 as 1,999 or 1999.00.
  const [, thousands, rest] = /^\(?([12])[,.'\s]?(\d{3})(?!\d)/.exec(raw.year) ?? [];
  const year = rest ? Number(thousands + rest) : null;
  return {
    clues: { name, year, ...(type && { type }), ...(imdbId && { imdbId }), ...(titleId && { titleId }) },
    status,
    link,
  };
}

/** Watched films and a watchlist can have the same columns, and then only the file's name tells them apart. */
export function statusInFileName(path: string): HistoryStatus | null {
  const name = path.split(/[/\\]/).at(-1)!;
  const seen = /(^|[^a-z])(watched|diary|ratings|reviews)/i.test(name);
  const want = /watch.?list/i.test(name);
  if (seen === want) return null;
  return seen ? 'seen' : 'want';
}
