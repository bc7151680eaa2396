import { readFileSync } from 'node:fs';
import { typeOfTitleId, type Title } from '@reelbout/core';
import { chanceOf } from './chance';
import { inventOffers, type OffersByCountry } from './providers';

export interface CatalogueTitle {
  /** Reelbout's id, such as movie:603. */
  id: string;
  name: string;
  year: number | null;
  genres: number[];
  overview: string;
  language: string;
  popularity: number;
  voteCount: number;
  voteAverage: number;
  /** Minutes: the film's, or one episode's. */
  runtime: number;
  seasons: number | null;
  imdbId: string | null;
  posterPath: string | null;
  backdropPath: string | null;
  offers: OffersByCountry;
  /** What its poster shows. Without it, the art is chosen from the id. */
  look?: { scene: string; palette: string; emblem?: string };
}

export type MediaType = 'movie' | 'tv';

export const mediaTypeOf = ({ id }: CatalogueTitle): MediaType => (id.startsWith('tv:') ? 'tv' : 'movie');
export const tmdbIdOf = ({ id }: CatalogueTitle): number => Number(id.split(':')[1]);

/** A title for a catalogue of your own: give the facts that matter, and the rest are filled in. */
export function catalogueTitle(
  facts: Pick<CatalogueTitle, 'id' | 'name'> & Partial<CatalogueTitle>,
): CatalogueTitle {
  const fileName = facts.id.replace(':', '-');
  return {
    year: 2000,
    genres: [18],
    overview: `The story of ${facts.name}.`,
    language: 'en',
    popularity: 20,
    voteCount: 5000,
    voteAverage: 7.5,
    runtime: 100,
    seasons: typeOfTitleId(facts.id) === 'tv' ? 1 : null,
    imdbId: null,
    posterPath: `/poster-${fileName}.jpg`,
    backdropPath: `/backdrop-${fileName}.jpg`,
    offers: inventOffers(facts.id),
    ...facts,
  };
}

/** The summary that the server makes of this title. */
export function toTitle(title: CatalogueTitle, cachedAt = new Date()): Title {
  const { id, name, year, posterPath, genres, popularity } = title;
  const crowd = { crowdAverage: title.voteAverage, crowdVotes: title.voteCount };
  return {
    id,
    type: typeOfTitleId(id),
    name,
    year,
    posterPath,
    genres,
    popularity,
    cachedAt: cachedAt.toISOString(),
    ...crowd,
  };
}

function readLine(line: string): CatalogueTitle {
  const [id, name, year, genres, runtime, seasons, language, votes, average, imdbId, look, overview] =
    line.split('\t');
  const [scene, palette, emblem] = look.split(' ');
  return catalogueTitle({
    id,
    name,
    overview,
    language,
    year: Number(year),
    genres: genres.split(',').map(Number),
    runtime: Number(runtime),
    seasons: Number(seasons) || null,
    voteCount: Number(votes),
    voteAverage: Number(average),
    popularity: Math.round(Math.sqrt(Number(votes)) * (30 + 30 * chanceOf(`popularity ${id}`))) / 100,
    imdbId: imdbId || null,
    look: { scene, palette, emblem },
  });
}

export const DEMO_TITLES = readFileSync(new URL('titles.tsv', import.meta.url), 'utf8')
  .trim()
  .split(/\r?\n/)
  .slice(1)
  .map(readLine);
