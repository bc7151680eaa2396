import { summaryOf, type Title } from '@reelbout/core';
import { notFound } from '../platform/errors';
import type { TitleCatalog } from './catalog';
import { ANY_COUNTRY } from './detailsCache';
import { TitlesUnavailable } from './errors';

/** Asks TMDB only about the titles that the catalog lacks. It is not `complete` if TMDB failed to answer for one. */
export async function findSummaries(
  catalog: TitleCatalog,
  ids: string[],
  budgetMs?: number,
): Promise<{ found: Map<string, Title>; complete: boolean }> {
  const found = new Map((await catalog.summaries(ids)).map((title) => [title.id, title]));
  const lacking = ids.filter((id) => !found.has(id));
  const { titles, missing } = await catalog.lookup(lacking, ANY_COUNTRY, { budgetMs });
  for (const title of titles) found.set(title.id, summaryOf(title));
  return { found, complete: missing.length === 0 };
}

/** Each title once, in the order asked for, or else a refusal. */
export async function requireSummaries(catalog: TitleCatalog, titleIds: string[]): Promise<Title[]> {
  const ids = [...new Set(titleIds)];
  const { found, complete } = await findSummaries(catalog, ids);
  if (!complete) throw new TitlesUnavailable();
  if (found.size < ids.length) throw notFound('The film database has no such title.');
  return ids.map((id) => found.get(id)!);
}
