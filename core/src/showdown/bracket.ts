import * as z from 'zod';
import { titleIdSchema, type Title } from '../titles';

/** Neighbours meet, so the top two seeds can meet only in the final. */
const SEEDING = [1, 16, 8, 9, 5, 12, 4, 13, 6, 11, 3, 14, 7, 10, 2, 15];

export const SHOWDOWN_SIZE = SEEDING.length;

export const matchesInRound = (round: number): number => SHOWDOWN_SIZE / 2 ** round;

/** `a` is the left side. `winner` is a title's id, once the round has closed. */
export const showdownMatchSchema = z.object({
  a: titleIdSchema,
  b: titleIdSchema,
  votesA: z.int(),
  votesB: z.int(),
  winner: titleIdSchema.optional(),
});

/** The left and right counts of each match in a round. */
export const roundCountsSchema = z.array(z.tuple([z.int(), z.int()]));

export type ShowdownMatch = z.infer<typeof showdownMatchSchema>;
export type RoundCounts = z.infer<typeof roundCountsSchema>;

export const countsOfRounds = (rounds: readonly ShowdownMatch[][]): RoundCounts[] =>
  rounds.map((matches) => matches.map(({ votesA, votesB }) => [votesA, votesB]));

/**
 * The matches of each round that has counts. `titles` is in the order of seeding. A tie goes to the
 * more popular title, and then to the better seed.
 */
export function playBracket(
  titles: readonly Pick<Title, 'id' | 'popularity'>[],
  counts: readonly RoundCounts[],
  closedRounds: number,
): ShowdownMatch[][] {
  let seeds = SEEDING;
  return counts.map((round, index) => {
    const entrants = seeds;
    seeds = [];
    return round.map(([votesA, votesB], match) => {
      const [seedA, seedB] = entrants.slice(2 * match);
      const [a, b] = [titles[seedA - 1], titles[seedB - 1]];
      if (index >= closedRounds) return { a: a.id, b: b.id, votesA, votesB };
      const aWins = (votesA - votesB || a.popularity - b.popularity || seedB - seedA) > 0;
      seeds.push(aWins ? seedA : seedB);
      return { a: a.id, b: b.id, votesA, votesB, winner: aWins ? a.id : b.id };
    });
  });
}
