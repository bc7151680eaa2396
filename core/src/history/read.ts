import { isBackup, readBackup, type Backup } from './backup';
import { readCsv } from './csv';
import { gatherHistory } from './gather';
import { checkHistorySize, HistoryError } from './limits';
import type { Entry, History } from './rows';
import { readTrakt } from './trakt';
import { isZip, readZip } from './zip';

/** Where Letterboxd puts the entries that the user deleted, and those whose film it removed. */
const DISCARDED = /(^|\/)(deleted|orphaned)\//i;

/** Undefined for text that is not meant as JSON. */
function jsonIn(path: string, text: string): unknown {
  if (!/^\s*(\{\s*["}]|\[\s*[{\]])/.test(text)) return undefined;
  try {
    return JSON.parse(text);
  } catch {
    throw new HistoryError(`${path} isn't valid JSON. It may have been cut short, so export it again.`);
  }
}

function readEntries(path: string, text: string, json = jsonIn(path, text)): Entry[] | null {
  return json === undefined ? readCsv(path, text) : readTrakt(path, json);
}

function readArchive(bytes: Uint8Array): History {
  const files = readZip(bytes).flatMap(({ path, text }) => {
    const entries = readEntries(path, text);
    return entries ? [DISCARDED.test(path) ? entries.map((): Entry => 'deleted') : entries] : [];
  });
  if (files.length === 0) throw new HistoryError('That zip holds no export from Letterboxd, IMDb or Trakt.');
  // A whole export says what was seen and what is wanted, and its lists and likes are neither.
  const isWhole = files.some((entries) => entries.some((entry) => typeof entry !== 'string' && entry.status));
  const unlessListed = (entry: Entry): Entry =>
    typeof entry === 'string' || entry.status ? entry : 'listed';
  return gatherHistory(isWhole ? files.map((entries) => entries.map(unlessListed)) : files);
}

/** Reads whatever the user picked. Throws a HistoryError that names the cause. */
export function readHistoryOrBackup(fileName: string, bytes: Uint8Array): History | Backup {
  checkHistorySize(bytes.length);
  if (isZip(bytes)) return readArchive(bytes);
  const text = new TextDecoder().decode(bytes);
  if (!text.trim()) throw new HistoryError('That file is empty.');
  const json = jsonIn(fileName, text);
  if (isBackup(json)) return readBackup(json);
  const entries = readEntries(fileName, text, json);
  if (entries) return gatherHistory([entries]);
  throw new HistoryError(
    json === undefined
      ? "That isn't an export from Letterboxd, IMDb or Trakt. A CSV file needs Name and Year columns, and to be saved as UTF-8."
      : "That JSON file holds no films or shows from Trakt, and isn't a Reelbout backup.",
  );
}

/** Reads an export from Letterboxd, IMDb or Trakt. Throws a HistoryError that names the cause. */
export function readHistory(fileName: string, bytes: Uint8Array): History {
  const content = readHistoryOrBackup(fileName, bytes);
  if ('rows' in content) return content;
  throw new HistoryError("That's a Reelbout backup, not another service's export.");
}
