import type { Title } from '../titles/title';
import { findEntry, type Canon, type CanonEntry } from './canon';
import { timesMet, withMeeting } from './meetings';
import { bestFirst, numberEntries, unvotedEntry } from './order';
import { confidenceOf, winChance } from './scores';
import { leftPoints } from './tally';
import type { Vote } from './vote';

const ELO_K = 32;

/** Shows a vote at once, until the refit replaces it. A vote on a title outside the canon changes nothing. */
export function applyEloStep(canon: Canon, vote: Pick<Vote, 'leftId' | 'rightId' | 'result'>): Canon {
  const left = findEntry(canon, vote.leftId);
  const right = findEntry(canon, vote.rightId);
  if (!left || !right || left === right) return canon;

  const firstMeeting = timesMet(canon.meetings, left.slot, right.slot) === 0;
  const points = leftPoints(vote.result);
  const sorted = canon.entries.slice();
  sorted.splice(Math.max(left.rank, right.rank) - 1, 1);
  sorted.splice(Math.min(left.rank, right.rank) - 1, 1);
  insertInOrder(sorted, afterVote(left, right, points, firstMeeting));
  insertInOrder(sorted, afterVote(right, left, 1 - points, firstMeeting));
  return {
    ...canon,
    ...numberEntries(sorted, canon.positions.length),
    meetings: withMeeting(canon.meetings, left.slot, right.slot),
  };
}

/** Adds (at 1500), drops and refreshes titles at once. The others' scores and counts wait for the refit. */
export function withSeenTitles(canon: Canon, seenTitles: readonly Title[]): Canon {
  const slots = new Map<string, number>();
  const kept = new Array<CanonEntry | undefined>(canon.entries.length);
  const added: CanonEntry[] = [];
  let slotCount = canon.positions.length;
  for (const title of seenTitles) {
    if (slots.has(title.id)) continue;
    const entry = findEntry(canon, title.id);
    slots.set(title.id, entry?.slot ?? slotCount);
    if (entry) kept[entry.rank - 1] = entry.title === title ? entry : { ...entry, title };
    else added.push(unvotedEntry(title, slotCount++));
  }
  const sorted = kept.filter((entry) => entry !== undefined);
  for (const entry of added.sort(bestFirst)) insertInOrder(sorted, entry);
  return { ...canon, ...numberEntries(sorted, slotCount), slots };
}

function afterVote(
  entry: CanonEntry,
  opponent: CanonEntry,
  points: number,
  firstMeeting: boolean,
): CanonEntry {
  const expected = winChance(entry.displayScore, opponent.displayScore);
  const votes = entry.votes + 1;
  const opponents = entry.opponents + Number(firstMeeting);
  return {
    ...entry,
    displayScore: entry.displayScore + ELO_K * (points - expected),
    votes,
    wins: entry.wins + Number(points === 1),
    draws: entry.draws + Number(points === 0.5),
    confidence: confidenceOf(votes, opponents),
    opponents,
    information: entry.information + expected * (1 - expected),
  };
}

function insertInOrder(sorted: CanonEntry[], entry: CanonEntry): void {
  let from = 0;
  let to = sorted.length;
  while (from < to) {
    const middle = (from + to) >> 1;
    if (bestFirst(sorted[middle], entry) < 0) from = middle + 1;
    else to = middle;
  }
  sorted.splice(from, 0, entry);
}
