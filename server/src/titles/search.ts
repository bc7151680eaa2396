import { foldName, type TitleCard, type TitleList, type TitleType } from '@reelbout/core';
import type { AnswerCache, Cached } from './answerCache';
import { distinct } from './distinct';
import { nullIfUnavailable } from './errors';
import { LIFETIMES } from './lifetimes';
import type { Lane } from './tmdb/backlog';
import { imdbMatchRequest, searchAllRequest, searchTypeRequest } from './tmdb/requests';
import { MAX_WAIT_MS, within } from './waiting';

/** With fewer titles than this among the people on TMDB's first page, its second is read too. */
const ENOUGH_RESULTS = 10;
const IMDB_ID = /^tt\d{7,10}$/;
const IMDB_ID_OR_LINK = /(?:^|\/title\/)(tt\d{7,10})\b/;
const NAME_AND_YEAR = /^(.+?)[ ,([-]+((?:18|19|20)\d\d)[)\]]?$/;

/** `titles` has films first, as one id can be on both a film and a show. An episode or a season has none. */
export type ImdbMatch = Cached<{ titles: TitleCard[]; isEpisode: boolean }>;

export interface TitleSearch {
  /** For what a person types: a name, a name and a year, or an IMDb link. */
  search(text: string): Promise<TitleList>;
  /** For bulk matching, so it waits behind people's calls. The year must be exact. Costs a call for each type. */
  searchByName(name: string, options?: { type?: TitleType; year?: number }): Promise<TitleList>;
  /** For bulk matching too. */
  findByImdbId(imdbId: string): Promise<ImdbMatch>;
}

// TMDB ignores case and spacing, so their variants share one cached answer.
const tidyQuery = (text: string): string => text.normalize().toLowerCase().replace(/\s+/g, ' ').trim();

function merge(lists: TitleList[]): TitleList {
  return { titles: distinct(lists.flatMap((list) => list.titles)), stale: lists.some((list) => list.stale) };
}

export function createTitleSearch(cache: AnswerCache): TitleSearch {
  async function byImdbId(imdbId: string, lane: Lane): Promise<ImdbMatch> {
    if (!IMDB_ID.test(imdbId)) return { titles: [], isEpisode: false, stale: false };
    return cache.readTitles(imdbMatchRequest(imdbId), LIFETIMES.imdbMatch, lane);
  }

  async function byName(
    name: string,
    { type, year }: { type?: TitleType; year?: number },
    lane: Lane,
  ): Promise<TitleList> {
    const types: TitleType[] = type ? [type] : ['film', 'tv'];
    return merge(
      await Promise.all(
        types.map((each) => cache.readTitles(searchTypeRequest(name, each, year), LIFETIMES.search, lane)),
      ),
    );
  }

  async function asTyped(query: string): Promise<TitleList> {
    const first = await cache.readTitles(searchAllRequest(query, 1), LIFETIMES.search);
    if (!first.more || first.titles.length >= ENOUGH_RESULTS) return merge([first]);
    const second = await cache
      .readTitles(searchAllRequest(query, 2), LIFETIMES.search)
      .catch(nullIfUnavailable);
    return merge(second ? [first, second] : [first]);
  }

  async function search(query: string): Promise<TitleList> {
    const imdbId = IMDB_ID_OR_LINK.exec(query)?.[1];
    if (imdbId) return merge([await byImdbId(imdbId, 'urgent')]);
    const [, name, year] = NAME_AND_YEAR.exec(query) ?? [];
    if (!year) return asTyped(query);

    // The number is a year in "matrix 1999", but part of the name in "wonder woman 1984".
    const [literal, ofYear] = await Promise.all([
      asTyped(query),
      byName(name, { year: Number(year) }, 'urgent'),
    ]);
    const named = literal.titles.filter((title) => foldName(title.name).includes(foldName(query)));
    const bestKnown = ofYear.titles.toSorted((a, b) => (b.crowdVotes ?? 0) - (a.crowdVotes ?? 0));
    const found = merge([{ ...ofYear, titles: [...named, ...bestKnown] }, literal]);
    // People misremember years.
    return found.titles.length > 0 ? found : asTyped(name);
  }

  return {
    search: (text) => within(MAX_WAIT_MS, search(tidyQuery(text))),
    searchByName: (name, options = {}) => byName(tidyQuery(name), options, 'bulk'),
    findByImdbId: (imdbId) => byImdbId(imdbId, 'bulk'),
  };
}
