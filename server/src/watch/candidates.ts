import {
  MAX_CANDIDATE_PAGE,
  type Candidate,
  type CandidatePage,
  type CandidateQuery,
  type TitleList,
} from '@reelbout/core';
import type { TitleCatalog } from '../titles/catalog';
import { nullIfUnavailable, TitlesUnavailable } from '../titles/errors';

/** Keeps out daily soaps and titles that are popular only for being announced. */
const MIN_VOTES = 100;

export type CandidateLists = Pick<TitleCatalog, 'discover' | 'recommendations'>;

interface Source {
  list: Promise<TitleList & { more?: boolean }>;
  seed?: string;
  onServices?: boolean;
}

function sourcesOf(
  catalog: CandidateLists,
  { seeds, genres, country, services, page }: CandidateQuery,
): Source[] {
  const sources: Source[] = [...new Set(seeds)].map((seed) => ({
    list: catalog.recommendations(seed),
    seed,
  }));
  for (const type of ['film', 'tv'] as const) {
    sources.push(
      { list: catalog.discover({ type, page, sort: 'votes' }) },
      { list: catalog.discover({ type, page, minVotes: MIN_VOTES }) },
      // A list for each genre is shared by far more users than one for each mix of genres.
      ...genres.map((genre) => ({ list: catalog.discover({ type, page, genres: [genre], sort: 'votes' }) })),
    );
    if (services.length > 0) {
      const list = catalog.discover({ type, page, streaming: { services, country }, sort: 'votes' });
      sources.push({ list, onServices: true });
    }
  }
  return sources;
}

/** Merges whichever of TMDB's lists arrive. It fails only when TMDB's failure leaves nothing. */
export async function findCandidates(catalog: CandidateLists, query: CandidateQuery): Promise<CandidatePage> {
  const sources = sourcesOf(catalog, query);
  const lists = await Promise.all(sources.map(({ list }) => list.catch(nullIfUnavailable)));
  const candidates = new Map<string, Candidate>();
  sources.forEach(({ seed, onServices = false }, index) => {
    for (const title of lists[index]?.titles ?? []) {
      const candidate = candidates.get(title.id) ?? { ...title, similarTo: [], onServices };
      if (seed) candidate.similarTo.push(seed);
      candidate.onServices ||= onServices;
      candidates.set(title.id, candidate);
    }
  });
  if (candidates.size === 0 && lists.includes(null)) throw new TitlesUnavailable();
  return {
    candidates: [...candidates.values()],
    more: query.page < MAX_CANDIDATE_PAGE && lists.some((list) => !list || list.more),
    stale: lists.some((list) => !list || list.stale),
  };
}
