import { checkTitleCount } from './limits';
import { nameKey } from './match';
import { SKIP_REASONS, type Entry, type History, type TitleClues, type TitleEntry } from './rows';

const STRENGTHS = [null, 'want', 'seen'];

const keyOf = ({ titleId, imdbId, name, year, type }: TitleClues): string =>
  titleId ?? imdbId ?? `${nameKey(name)}/${year}/${type}`;

/** Joins the files' entries into one row for each title, where seen beats want. */
export function gatherHistory(files: Entry[][]): History {
  const skipped = Object.fromEntries(SKIP_REASONS.map((reason) => [reason, 0])) as History['skipped'];
  // Under one key: the titles that share a name and year, but have different links within one file.
  const titles = new Map<string, TitleEntry[]>();
  let count = 0;

  for (const entries of files) {
    const linksByKey = new Map<string, Map<string, number>>();
    const placeOf = (key: string, link: string): number => {
      const links = linksByKey.get(key) ?? new Map<string, number>();
      if (!links.has(link)) linksByKey.set(key, links.set(link, links.size));
      return links.get(link)!;
    };
    for (const entry of entries) {
      if (typeof entry === 'string') {
        skipped[entry] += 1;
        continue;
      }
      const { clues, link, status } = entry;
      const key = keyOf(clues);
      const place = link && !clues.imdbId && !clues.titleId ? placeOf(key, link) : 0;
      const namesakes = titles.get(key) ?? [];
      const earlier = namesakes[place];
      if (earlier) skipped.repeat += 1;
      else checkTitleCount((count += 1));
      if (!earlier || STRENGTHS.indexOf(status) > STRENGTHS.indexOf(earlier.status)) namesakes[place] = entry;
      titles.set(key, namesakes);
    }
  }

  const rows = [...titles.values()].flatMap((namesakes) =>
    namesakes.map(({ clues, status }) => ({
      status: status ?? 'want',
      ...clues,
      ...(!status && { unsure: true }),
      ...(namesakes.length > 1 && { hasNamesake: true }),
    })),
  );
  return { rows, skipped };
}
