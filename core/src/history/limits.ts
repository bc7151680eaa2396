import { countOf } from '../wording';

const MAX_HISTORY_MEGABYTES = 20;
export const MAX_HISTORY_BYTES = MAX_HISTORY_MEGABYTES * 1024 * 1024;
const MAX_HISTORY_TITLES = 20_000;

/** A file that cannot be read or written. The message is fit to show. */
export class HistoryError extends Error {}

export function checkHistorySize(bytes: number, state: 'packed' | 'unpacked' = 'packed'): void {
  if (bytes <= MAX_HISTORY_BYTES) return;
  throw new HistoryError(
    state === 'packed'
      ? `That file is too large: the limit is ${MAX_HISTORY_MEGABYTES} MB.`
      : `That zip is too large: it unpacks to over ${MAX_HISTORY_MEGABYTES} MB. Unzip it, and import its files one at a time.`,
  );
}

export function checkTitleCount(count: number): void {
  if (count <= MAX_HISTORY_TITLES) return;
  throw new HistoryError(
    `That file has too many titles: the limit is ${countOf(MAX_HISTORY_TITLES, 'title')}. Split it, and import each part.`,
  );
}
