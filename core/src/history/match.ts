import * as z from 'zod';
import { foldName, summaryOf, titleSchema, type Title } from '../titles/title';
import type { TitleClues } from './rows';

const MAX_CANDIDATES = 5;
/** Well-known films often share their name and year with a short that almost nobody has seen. */
const FAR_BETTER_KNOWN = 200;

export const rowMatchSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('matched'), title: titleSchema }),
  z.object({ outcome: z.literal('doubtful'), candidates: z.array(titleSchema) }),
  /** `retry` means that the film database did not answer in time. */
  z.object({ outcome: z.enum(['notFound', 'episode', 'retry']) }),
]);
export type RowMatch = z.infer<typeof rowMatchSchema>;

/** Equal for spellings of one name. A name that is all punctuation stands as it is. */
export const nameKey = (name: string): string => foldName(name.replace(/×/g, 'x')).replace(/ /g, '') || name;

const matched = (title: Title): RowMatch => ({ outcome: 'matched', title: summaryOf(title) });
const fameOf = (title: Title): number => title.crowdVotes ?? 0;
const outshines = (title: Title, other: Title): boolean =>
  fameOf(title) >= FAR_BETTER_KNOWN * (fameOf(other) + 1);
const hasName = (clues: TitleClues, title: Title): boolean => nameKey(title.name) === nameKey(clues.name);
const hasType = (clues: TitleClues, title: Title): boolean => !clues.type || title.type === clues.type;
const yearsApart = (clues: TitleClues, title: Title): number =>
  Math.abs((clues.year ?? 0) - (title.year ?? 0));

function doubt(clues: TitleClues, titles: Title[]): RowMatch {
  if (titles.length === 0) return { outcome: 'notFound' };
  const likeness = (title: Title): number =>
    2 * Number(hasName(clues, title)) + Number(yearsApart(clues, title) <= 1);
  const likeliest = [...titles].sort((a, b) => likeness(b) - likeness(a) || fameOf(b) - fameOf(a));
  return { outcome: 'doubtful', candidates: likeliest.slice(0, MAX_CANDIDATES).map(summaryOf) };
}

/** Judges the titles that carry a row's id. Names may be translated, so the id stands unless the year is off too. */
export function matchById(clues: TitleClues, titles: Title[]): RowMatch {
  const ofType = titles.length > 1 ? titles.filter((title) => hasType(clues, title)) : titles;
  const [title] = ofType;
  const agrees =
    ofType.length === 1 &&
    (!clues.year || !title.year || yearsApart(clues, title) <= 1 || hasName(clues, title));
  return agrees ? matched(title) : doubt(clues, titles);
}

/** Judges search results. Services differ by a year over festival premieres, so the next year will do if the year itself has none. */
export function matchByName(clues: TitleClues, found: Title[]): RowMatch {
  const titles = [...new Map(found.map((title) => [title.id, title])).values()];
  const named = titles.filter((title) => hasName(clues, title) && hasType(clues, title));
  if (clues.hasNamesake) return doubt(clues, titles);
  // A row without a year is usually an announced film, not the older one of the same name.
  if (!clues.year) return named.length === 1 && !named[0].year ? matched(named[0]) : doubt(clues, titles);

  const near = named.filter((title) => yearsApart(clues, title) <= 1).sort((a, b) => fameOf(b) - fameOf(a));
  const [best, rival] = near.filter((title) => title.year === clues.year);
  if (!best) {
    const isOnlyOne = near.length === 1 && near[0].type === (clues.type ?? 'film');
    return isOnlyOne ? matched(near[0]) : doubt(clues, titles);
  }
  const standsOut = (!rival || outshines(best, rival)) && !outshines(near[0], best);
  return standsOut ? matched(best) : doubt(clues, titles);
}

/** Whether a match is known well enough to save the searches of other years and types. */
export function isBeyondDoubt(match: RowMatch): boolean {
  return match.outcome === 'matched' && fameOf(match.title) >= FAR_BETTER_KNOWN;
}
