import type { TitleCard } from '@reelbout/core';
import type { TitlePage } from './answerCache';
import { distinct } from './distinct';
import type { DiscoverOptions } from './tmdb/requests';

const PAGE_SIZE = 24;
const TMDB_PAGE_SIZE = 20;
const MAX_ROUNDS = 15;

/** By votes alone, nearly every title would be a film of the 2010s. */
const SHELVES: DiscoverOptions[] = [
  { type: 'film', fromYear: 2010, toYear: 2019 },
  { type: 'film', fromYear: 1990, toYear: 1999 },
  { type: 'tv', toYear: 2014 },
  { type: 'film', fromYear: 2000, toYear: 2009 },
  { type: 'film', toYear: 1989 },
  { type: 'film', fromYear: 2020 },
  { type: 'tv', fromYear: 2015 },
];
const ROUND_SIZE = SHELVES.length * TMDB_PAGE_SIZE;

function interleave(shelves: TitlePage[]): TitleCard[] {
  return shelves
    .flatMap((shelf) => shelf.titles.map((title, place) => ({ title, place })))
    .sort((a, b) => a.place - b.place)
    .map(({ title }) => title);
}

/**
 * A page of one long run without repeats. The run is made of rounds, and round n deals
 * from page n of each shelf in turn.
 */
export async function wellKnownPage(
  page: number,
  discover: (options: DiscoverOptions) => Promise<TitlePage>,
): Promise<TitlePage> {
  const start = (page - 1) * PAGE_SIZE;
  const end = start + PAGE_SIZE;
  if (start >= MAX_ROUNDS * ROUND_SIZE) return { titles: [], more: false, stale: false };

  let run: TitleCard[] = [];
  let shelves = SHELVES;
  let stale = false;
  for (let dealt = 0; run.length <= end && shelves.length > 0 && dealt < MAX_ROUNDS;) {
    // The rounds that are sure to be needed are fetched together.
    const count = Math.min(Math.ceil((end + 1 - run.length) / ROUND_SIZE), MAX_ROUNDS - dealt);
    const rounds = await Promise.all(
      Array.from({ length: count }, (_, index) =>
        Promise.all(shelves.map((shelf) => discover({ ...shelf, sort: 'votes', page: dealt + index + 1 }))),
      ),
    );
    run = distinct([...run, ...rounds.flatMap(interleave)]);
    stale ||= rounds.flat().some((shelf) => shelf.stale);
    shelves = shelves.filter((_, index) => rounds[count - 1][index].more);
    dealt += count;
  }
  return { titles: run.slice(start, end), more: run.length > end, stale };
}
