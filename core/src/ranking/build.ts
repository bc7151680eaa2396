import type { Title } from '../titles/title';
import type { Canon, CanonEntry } from './canon';
import { fitStrengths } from './fit';
import { bestFirst, numberEntries } from './order';
import { confidenceOf, displayScores } from './scores';
import { runToEnd, type Steps } from './steps';
import { tallyVotes, type CountedVote } from './tally';

/**
 * Ranks the seen titles by the votes among them: the personal ones, or those of the list `listId`.
 * The order of the titles and of the votes makes no difference.
 */
export function buildCanon(
  seenTitles: readonly Title[],
  votes: Iterable<CountedVote>,
  listId: string | null = null,
): Canon {
  return runToEnd(buildCanonInSteps(seenTitles, votes, listId));
}

/** `buildCanon` in steps of a few milliseconds, for `runInSlices`. */
export function* buildCanonInSteps(
  seenTitles: readonly Title[],
  votes: Iterable<CountedVote>,
  listId: string | null = null,
): Steps<Canon> {
  const titles = new Map(seenTitles.map((title) => [title.id, title]));
  yield;
  const ids = [...titles.keys()].sort();
  const slots = new Map(ids.map((id, slot) => [id, slot]));
  yield;
  const tally = yield* tallyVotes(slots, votes, listId);
  const { strengths, information, dispersion } = yield* fitStrengths(tally);
  const scores = displayScores(strengths);
  yield;
  const entries = ids.map((titleId, slot): CanonEntry => ({
    titleId,
    title: titles.get(titleId)!,
    rank: 0,
    displayScore: scores[slot],
    votes: tally.votes[slot],
    wins: tally.wins[slot],
    draws: tally.draws[slot],
    confidence: confidenceOf(tally.votes[slot], tally.opponents[slot]),
    tier: null,
    opponents: tally.opponents[slot],
    information: information[slot],
    slot,
  }));
  yield;
  entries.sort(bestFirst);
  yield;
  const { low, lowHalves, ...fitted } = tally.pairs;
  return { ...numberEntries(entries, ids.length), slots, meetings: { fitted, since: new Map() }, dispersion };
}
