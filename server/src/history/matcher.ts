import {
  isBeyondDoubt,
  matchById,
  matchByName,
  type RowMatch,
  type Title,
  type TitleClues,
} from '@reelbout/core';
import type { TitleCatalog } from '../titles/catalog';
import { ANY_COUNTRY } from '../titles/detailsCache';
import { nullIfUnavailable, TitlesUnavailable } from '../titles/errors';
import { within } from '../titles/waiting';

/** Rows that take longer are asked for again. Their searches go on, and are cached by then. */
const BUDGET_MS = 5_000;

async function fetchTitle(catalog: TitleCatalog, titleId: string): Promise<Title[]> {
  const { titles, missing } = await catalog.lookup([titleId], ANY_COUNTRY, { budgetMs: BUDGET_MS });
  if (missing.length > 0) throw new TitlesUnavailable();
  return titles;
}

/** Tries the surest clue first, and stops as soon as it can: each step may cost a TMDB call. */
async function matchRow(
  catalog: TitleCatalog,
  clues: TitleClues,
  known: Map<string, Title>,
): Promise<RowMatch> {
  const { name, year, type, titleId, imdbId } = clues;
  const found: Title[] = [];
  if (titleId)
    found.push(...(known.has(titleId) ? [known.get(titleId)!] : await fetchTitle(catalog, titleId)));
  if (imdbId && found.length === 0) {
    const { titles, isEpisode } = await catalog.findByImdbId(imdbId);
    if (isEpisode) return { outcome: 'episode' };
    found.push(...titles);
  }
  const byId = matchById(clues, found);
  if (byId.outcome === 'matched') return byId;

  if (year) {
    found.push(...(await catalog.searchByName(name, { type: type ?? 'film', year })).titles);
    const byName = matchByName(clues, found);
    if (isBeyondDoubt(byName)) return byName;
  }
  found.push(...(await catalog.searchByName(name)).titles);
  return matchByName(clues, found);
}

export async function matchRows(catalog: TitleCatalog, rows: TitleClues[]): Promise<RowMatch[]> {
  const ids = rows.flatMap((row) => row.titleId ?? []);
  const known = new Map(
    (ids.length > 0 ? await catalog.summaries(ids) : []).map((title) => [title.id, title]),
  );
  return Promise.all(
    rows.map(
      async (row) =>
        (await within(BUDGET_MS, matchRow(catalog, row, known)).catch(nullIfUnavailable)) ?? {
          outcome: 'retry',
        },
    ),
  );
}
