import { summaryOf, type CanonEntry, type ShownEntry, type Title } from '@reelbout/core';
import type { TitleCatalog } from '../titles/catalog';

const LOOKUP_BUDGET_MS = 2_000;
/** Only the summaries are used, which are the same everywhere. */
const ANY_COUNTRY = 'US';

/** Dated so that any real summary is newer. */
function unknownTitle({ id, type }: Title): Title {
  return { id, type, name: 'Unknown title', genres: [], popularity: 0, cachedAt: new Date(0).toISOString() };
}

/** Names and posters come from the catalog, so a member cannot put words of their own before others. */
export async function showEntries(catalog: TitleCatalog, entries: CanonEntry[]): Promise<ShownEntry[]> {
  const ids = entries.map(({ titleId }) => titleId);
  const known = new Map((await catalog.summaries(ids)).map((title) => [title.id, title]));
  const missing = ids.filter((id) => !known.has(id));
  const { titles } = await catalog.lookup(missing, ANY_COUNTRY, { budgetMs: LOOKUP_BUDGET_MS });
  for (const title of titles) known.set(title.id, summaryOf(title));

  return entries.map(({ titleId, title, rank, displayScore, votes, wins, draws, confidence, tier }) => ({
    titleId,
    title: known.get(titleId) ?? unknownTitle(title),
    rank,
    displayScore,
    votes,
    wins,
    draws,
    confidence,
    tier,
  }));
}
