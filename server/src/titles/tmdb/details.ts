import type { TitleDetails, TitleType, Trailer } from '@reelbout/core';
import * as z from 'zod';
import { distinct } from '../distinct';
import { cardOf, nameOf, pageAnswers, titleRow, type FetchedCard } from './cards';
import { countOrNull, tidyText, usableRows } from './fields';
import { worldOffersAnswer, type WorldOffers } from './providers';

const MAX_TRAILERS = 5;

export type TitleFacts = Pick<TitleDetails, 'runtime' | 'seasons' | 'trailers'> &
  Pick<WorldOffers, 'watchPage'>;

export interface FetchedDetails {
  card: FetchedCard;
  facts: TitleFacts;
  /** Null when TMDB left the offers out. */
  world: WorldOffers | null;
  recommended: FetchedCard[];
}

const videoRow = z.object({
  site: z.literal('YouTube'),
  type: z.enum(['Trailer', 'Teaser']),
  // The app puts the key into an address and a page.
  key: z.string().regex(/^[\w-]{11}$/),
  name: tidyText(200),
  official: z.boolean().catch(false),
  published_at: z.string().pipe(z.coerce.date()).nullable().catch(null),
});
type Video = z.infer<typeof videoRow>;

/** Trailers before teasers, official ones before others, then the newest. */
function bestTrailers(videos: Video[]): Trailer[] {
  const merit = (video: Video): number => (video.type === 'Trailer' ? 2 : 0) + Number(video.official);
  const best = videos
    .map((video) => ({ ...video, id: video.key }))
    .sort((a, b) => merit(b) - merit(a) || Number(b.published_at) - Number(a.published_at));
  return distinct(best)
    .slice(0, MAX_TRAILERS)
    .map((video) => ({
      youtubeKey: video.key,
      name: video.name || video.type,
      publishedAt: video.published_at?.toISOString() ?? null,
    }));
}

/** Gives null for a title that the app never shows. */
function detailsOf(type: TitleType): z.ZodType<FetchedDetails | null> {
  return titleRow
    .extend({
      runtime: countOrNull,
      episode_run_time: usableRows(countOrNull).catch([]),
      last_episode_to_air: z.object({ runtime: countOrNull }).catch({ runtime: null }),
      number_of_seasons: countOrNull,
      videos: z.object({ results: usableRows(videoRow) }).catch({ results: [] }),
      'watch/providers': worldOffersAnswer.nullable().catch(null),
      recommendations: pageAnswers[type].catch({ titles: [], more: false }),
    })
    .refine(nameOf, 'The title has no name')
    .transform((row) => {
      const card = cardOf(row, type);
      if (!card) return null;
      const world = row['watch/providers'];
      const facts = {
        runtime: row.runtime ?? row.episode_run_time.at(0) ?? row.last_episode_to_air.runtime,
        seasons: row.number_of_seasons,
        trailers: bestTrailers(row.videos.results),
        watchPage: world?.watchPage ?? null,
      };
      return { card, facts, world, recommended: row.recommendations.titles };
    });
}

export const detailsAnswers = { film: detailsOf('film'), tv: detailsOf('tv') };
