import { roundClosesAt, SHOWDOWN_SIZE, weekStart, type Showdown } from '@reelbout/core';
import { saveShowdown, type ShowdownSeed } from '@reelbout/server/showdown/save';
import { createTournaments, type Tournaments } from '@reelbout/server/showdown/tournaments';
import type { Stack } from './stack';
import { toTitle } from './tmdb';

/** Schedules a Showdown as the operator would. Without titles, it takes the catalogue's first. */
export async function addShowdown(
  stack: Stack,
  id: string,
  { theme = 'The classics', titles }: Partial<ShowdownSeed> = {},
): Promise<void> {
  const seed = {
    id,
    theme,
    titles: titles ?? stack.tmdb.titles.slice(0, SHOWDOWN_SIZE).map((title) => toTitle(title)),
  };
  await stack.server.context.db.transaction((tx) => saveShowdown(tx, seed, new Date(weekStart(id))));
}

/** Moves a Showdown on to a round, whatever the server's clock says, and tells nobody. Gives a way to vote in it. */
export async function openRound(
  stack: Stack,
  id: string,
  round: number,
): Promise<{ showdown: Showdown; vote: Tournaments['vote'] }> {
  const { read, vote } = createTournaments({
    db: stack.server.context.db,
    now: () => new Date(round === 1 ? weekStart(id) : roundClosesAt(id, round - 1)),
    catalog: { details: async () => null },
    notifier: { tellEveryone: async () => {} },
  });
  return { showdown: await read(id, null), vote };
}
