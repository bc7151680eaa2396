import { historyRowSchema, type HistoryRow } from '@reelbout/core';
import * as z from 'zod';
import { FATES, NO_IMPORT, type ImportReport } from '../slices/importJob';
import type { Shelf } from './shelf';

type Part = ImportReport | HistoryRow[] | null;
type Parts = Record<string, Part>;

const partSchema = z.union([
  z.array(historyRowSchema),
  z.object({
    fileName: z.string(),
    titleCount: z.int(),
    counts: z.partialRecord(z.enum(FATES), z.int()),
    paused: z.boolean(),
  }),
  z.null(),
]);

const partsOf = (name: string, pages: HistoryRow[][]): Parts =>
  Object.fromEntries(pages.map((page, index) => [`${name}-${index}`, page]));

function pagesIn(parts: Parts, name: string): HistoryRow[][] {
  const pages: HistoryRow[][] = [];
  for (const [key, part] of Object.entries(parts)) {
    if (key.startsWith(name) && Array.isArray(part)) pages[Number(key.split('-')[1])] = part;
  }
  return Array.from(pages, (page) => page ?? []);
}

export const importShelf: Shelf<'importJob', Part> = {
  name: 'importJob',
  split: ({ report, waiting, doubts }) => ({
    report,
    ...partsOf('waiting', waiting),
    ...partsOf('doubts', doubts),
  }),
  join: ({ report, ...pages }) =>
    report && !Array.isArray(report)
      ? { report, waiting: pagesIn(pages, 'waiting'), doubts: pagesIn(pages, 'doubts') }
      : NO_IMPORT,
  decode: (saved) => partSchema.parse(saved),
  adopt: (own, guest) => (own && !guest.report ? own : guest),
};
