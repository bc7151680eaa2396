import { MAX_TITLE_NAME_LENGTH, type TitleCard, type TitleType } from '@reelbout/core';
import * as z from 'zod';
import { distinct } from '../distinct';
import { imagePathOrNull, tidyText, tmdbId, usableRows } from './fields';

/** TMDB refuses later pages, whatever its `total_pages` says. */
const LAST_PAGE = 500;
const MAX_OVERVIEW_LENGTH = 2_000;
const MAX_GENRES = 30;

export const MEDIA_TYPES = { film: 'movie', tv: 'tv' } as const;

/** A card as TMDB gives it, before the cache stamps it. */
export type FetchedCard = Omit<TitleCard, 'cachedAt'>;

export interface FetchedPage {
  titles: FetchedCard[];
  more: boolean;
}

const dateOrNull = z.iso.date().nullable().catch(null);

/** The fields that list rows and details have in common, for films and shows. */
export const titleRow = z.object({
  id: tmdbId,
  media_type: z.enum(['movie', 'tv']).nullish(),
  adult: z.boolean().catch(false),
  softcore: z.boolean().catch(false),
  title: tidyText(MAX_TITLE_NAME_LENGTH),
  original_title: tidyText(MAX_TITLE_NAME_LENGTH),
  name: tidyText(MAX_TITLE_NAME_LENGTH),
  original_name: tidyText(MAX_TITLE_NAME_LENGTH),
  release_date: dateOrNull,
  first_air_date: dateOrNull,
  overview: tidyText(MAX_OVERVIEW_LENGTH),
  poster_path: imagePathOrNull,
  backdrop_path: imagePathOrNull,
  genre_ids: usableRows(tmdbId).catch([]),
  genres: usableRows(z.object({ id: tmdbId }).transform((genre) => genre.id)).catch([]),
  popularity: z.number().catch(0),
  vote_average: z.number().min(0).max(10).catch(0),
  vote_count: z.int32().min(0).catch(0),
});

type TitleRow = z.infer<typeof titleRow>;

export const nameOf = (row: TitleRow): string =>
  row.title || row.name || row.original_title || row.original_name;

/** Null for a row that the app never shows. `listType` serves rows that do not state their own. */
export function cardOf(row: TitleRow, listType?: TitleType): FetchedCard | null {
  const mediaType = row.media_type ?? (listType && MEDIA_TYPES[listType]);
  const name = nameOf(row);
  if (!mediaType || !name || row.adult || row.softcore) return null;
  const releaseDate = row.release_date ?? row.first_air_date;
  return {
    id: `${mediaType}:${row.id}`,
    type: mediaType === 'tv' ? 'tv' : 'film',
    name,
    year: releaseDate ? Number(releaseDate.slice(0, 4)) : null,
    posterPath: row.poster_path,
    genres: [...new Set([...row.genre_ids, ...row.genres])].slice(0, MAX_GENRES),
    popularity: row.popularity,
    crowdAverage: row.vote_average,
    crowdVotes: row.vote_count,
    overview: row.overview,
    backdropPath: row.backdrop_path,
    releaseDate,
  };
}

function cardRows(listType?: TitleType): z.ZodType<FetchedCard[]> {
  return usableRows(titleRow.transform((row) => cardOf(row, listType))).transform(distinct);
}

function pageOf(listType?: TitleType): z.ZodType<FetchedPage> {
  return z
    .object({ results: cardRows(listType), page: z.int().catch(1), total_pages: z.int().catch(1) })
    .transform(({ results, page, total_pages }) => ({
      titles: results,
      more: page < Math.min(total_pages, LAST_PAGE),
    }));
}

export const pageAnswers = { film: pageOf('film'), tv: pageOf('tv'), all: pageOf() };

export interface FetchedImdbMatch {
  /** Films first. One IMDb id can be on both a film and a show. */
  titles: FetchedCard[];
  /** True when the id is that of an episode or a season, and of no film or show. */
  isEpisode: boolean;
}

export const imdbMatchAnswer: z.ZodType<FetchedImdbMatch> = z
  .object({
    movie_results: cardRows('film'),
    tv_results: cardRows('tv'),
    tv_episode_results: z.array(z.unknown()).catch([]),
    tv_season_results: z.array(z.unknown()).catch([]),
  })
  .transform((found) => {
    const titles = [...found.movie_results, ...found.tv_results];
    const parts = found.tv_episode_results.length + found.tv_season_results.length;
    return { titles, isEpisode: titles.length === 0 && parts > 0 };
  });
