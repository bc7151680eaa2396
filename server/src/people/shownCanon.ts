import type { CanonEntry, ShownEntry, Title } from '@reelbout/core';
import type { TitleCatalog } from '../titles/catalog';
import { findSummaries } from '../titles/summaries';

const LOOKUP_BUDGET_MS = 2_000;

/** Dated so that any real summary is newer. */
function unknownTitle({ id, type }: Title): Title {
  return { id, type, name: 'Unknown title', genres: [], popularity: 0, cachedAt: new Date(0).toISOString() };
}

/** Names and posters come from the catalog, so a member cannot put words of their own before others. */
export async function showEntries(catalog: TitleCatalog, entries: CanonEntry[]): Promise<ShownEntry[]> {
  const ids = entries.map(({ titleId }) => titleId);
  const { found } = await findSummaries(catalog, ids, LOOKUP_BUDGET_MS);
  return entries.map(({ titleId, title, rank, displayScore, votes, wins, draws, confidence, tier }) => ({
    titleId,
    title: found.get(titleId) ?? unknownTitle(title),
    rank,
    displayScore,
    votes,
    wins,
    draws,
    confidence,
    tier,
  }));
}
