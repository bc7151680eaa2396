import * as z from 'zod';
import { instantSchema } from '../api/fields';
import { titleIdSchema, titleSchema } from '../titles';
import { countsOfRounds, matchesInRound, showdownMatchSchema, type RoundCounts } from './bracket';
import { FINAL_ROUND } from './schedule';
import { weekIdSchema } from './weeks';

const roundSchema = z.int().min(1).max(FINAL_ROUND);

export const showdownPickSchema = z.object({
  round: roundSchema,
  /** From 0, within the round. */
  match: z.int().min(0).lt(matchesInRound(1)),
  side: z.enum(['left', 'right']),
});

export const showdownSchema = z.object({
  id: weekIdSchema,
  theme: z.string(),
  /** A scheduled Showdown is shown to nobody. */
  state: z.enum(['open', 'closed']),
  /** Both in the order of seeding. */
  titleIds: z.array(titleIdSchema),
  titles: z.array(titleSchema),
  /** The open round and its matches, or the final once it has closed. */
  round: roundSchema,
  matches: z.array(showdownMatchSchema),
  closesAt: instantSchema,
  /** Every round so far. */
  rounds: z.array(z.array(showdownMatchSchema)),
  /** The viewer's votes. */
  picks: z.array(showdownPickSchema),
});

export type ShowdownPick = z.infer<typeof showdownPickSchema>;
export type Showdown = z.infer<typeof showdownSchema>;

/** Counts only rise, so the higher one is the newer, in whatever order answers and messages came. */
export function newerCounts(held: readonly RoundCounts[], heard: readonly RoundCounts[]): RoundCounts[] {
  const [longer, other] = heard.length > held.length ? [heard, held] : [held, heard];
  return longer.map((matches, round) =>
    matches.map(([left, right], match) => {
      const [otherLeft, otherRight] = other[round]?.[match] ?? [0, 0];
      return [Math.max(left, otherLeft), Math.max(right, otherRight)];
    }),
  );
}

export function withLiveCounts(showdown: Showdown, heard: readonly RoundCounts[]): Showdown {
  const counts = newerCounts(countsOfRounds(showdown.rounds), heard);
  const rounds = showdown.rounds.map((matches, round) =>
    matches.map((match, index) => {
      const [votesA, votesB] = counts[round][index];
      return { ...match, votesA, votesB };
    }),
  );
  return { ...showdown, rounds, matches: rounds[showdown.round - 1] };
}
