import { nextWeekStart, roundAt, SHOWDOWN_SIZE, weekIdAt, type Showdown, type Title } from '@reelbout/core';
import { ballotBoxes } from '@reelbout/server/showdown/tables';
import { and, eq } from 'drizzle-orm';
import type { Member } from '../members';
import { addShowdown, openRound } from '../showdown';
import type { Stack } from '../stack';
import { DEMO_TITLES, toTitle, type CatalogueTitle } from '../tmdb';
import { chanceOf } from '../tmdb/chance';

const THEMES: [string, (title: CatalogueTitle) => boolean][] = [
  ['The perfect crime', ({ genres }) => genres.includes(80)],
  ['Science fiction before 2000', ({ genres, year }) => genres.includes(878) && year! < 2000],
  ['Drawn to perfection', ({ genres }) => genres.includes(16)],
];

function lineUpOf(weekId: string): { theme: string; titles: Title[] } {
  const [theme, fits] = THEMES[Number(weekId.slice(-2)) % THEMES.length];
  const bestKnown = DEMO_TITLES.filter(fits).sort((a, b) => b.voteCount - a.voteCount);
  return { theme, titles: bestKnown.slice(0, SHOWDOWN_SIZE).map((title) => toTitle(title)) };
}

/** Counts with no members behind them, so that the bracket looks like a busy week's. */
async function addCrowd(stack: Stack, { id, round, matches, titles }: Showdown): Promise<void> {
  const votesFor = (titleId: string): number => {
    const { crowdAverage = 7 } = titles.find((title) => title.id === titleId)!;
    return Math.round(12 * (crowdAverage - 4) ** 2 + 260 * chanceOf(`${titleId} in round ${round}`));
  };
  for (const [match, { a, b }] of matches.entries())
    await stack.server.context.db
      .update(ballotBoxes)
      .set({ votesLeft: votesFor(a), votesRight: votesFor(b) })
      .where(and(eq(ballotBoxes.showdownId, id), eq(ballotBoxes.match, match), eq(ballotBoxes.slot, 0)));
}

/** This week's Showdown and the next. The members have voted in the closed rounds, and not in the open one. */
export async function seedShowdown(stack: Stack, members: Member[]): Promise<void> {
  const time = stack.server.context.now().getTime();
  const id = weekIdAt(time);
  for (const weekId of [id, weekIdAt(nextWeekStart(time))])
    await addShowdown(stack, weekId, lineUpOf(weekId));

  const currentRound = roundAt(id, time);
  for (let round = 1; round <= currentRound; round++) {
    const { showdown, vote } = await openRound(stack, id, round);
    if (showdown.round > round || showdown.matches.some(({ votesA, votesB }) => votesA + votesB > 0))
      continue;
    await addCrowd(stack, showdown);
    for (const { uid, handle } of round < currentRound ? members : [])
      for (const [match, { a }] of showdown.matches.entries())
        await vote(
          { id, round, match, side: chanceOf(`${handle} picks ${a}`) < 0.5 ? 'left' : 'right' },
          uid,
        );
  }
}
