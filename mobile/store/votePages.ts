import type { Vote } from '@reelbout/core';
import { unsentIn } from './unsent';

const VOTES_PER_PAGE = 200;

export interface SavedVote extends Vote {
  /** A vote that was taken back stays, so that other devices learn of it. */
  retracted: boolean;
  /** Whether the server has acknowledged the vote as it now stands. */
  synced: boolean;
}

/** Votes in the order that they reached this device. A change copies and saves only the pages it touches. */
export type VotePages = SavedVote[][];

export function plainVote({ id, leftId, rightId, result, context, createdAt }: Vote): Vote {
  return { id, leftId, rightId, result, context, createdAt };
}

/** A vote only moves forward: cast, acknowledged, taken back, and that acknowledged. */
const progressOf = (vote: SavedVote): number => Number(vote.retracted) * 2 + Number(vote.synced);

export function appendVotes(pages: VotePages, votes: SavedVote[]): VotePages {
  if (votes.length === 0) return pages;
  const last = pages.at(-1);
  const hasRoom = last !== undefined && last.length < VOTES_PER_PAGE;
  const result = pages.slice(0, hasRoom ? -1 : undefined);
  const rest = hasRoom ? last.concat(votes) : votes;
  for (let at = 0; at < rest.length; at += VOTES_PER_PAGE) result.push(rest.slice(at, at + VOTES_PER_PAGE));
  return result;
}

/** The same page, unless `others` holds a later form of one of its votes. */
function advancePage(page: SavedVote[], others: Map<string, SavedVote>): SavedVote[] {
  const latest = (vote: SavedVote): SavedVote => {
    const other = others.get(vote.id);
    return other && progressOf(other) > progressOf(vote) ? other : vote;
  };
  return page.some((vote) => latest(vote) !== vote) ? page.map(latest) : page;
}

const votesById = (votes: SavedVote[]): Map<string, SavedVote> =>
  new Map(votes.map((vote) => [vote.id, vote]));

/** Takes the votes as they were sent, so one that was taken back meanwhile stays unsent. */
export function acknowledgeVotes(pages: VotePages, sent: SavedVote[]): VotePages {
  const acknowledged = votesById(sent.map((vote) => ({ ...vote, synced: true })));
  return pages.map((page) => {
    if (acknowledged.size === 0 || unsentIn(page).length === 0) return page;
    const next = advancePage(page, acknowledged);
    for (const vote of unsentIn(page)) acknowledged.delete(vote.id);
    return next;
  });
}

/** Joins votes by id. `recount` says whether the votes that count have changed. */
export function mergeVotes(pages: VotePages, votes: SavedVote[]): { pages: VotePages; recount: boolean } {
  const unknown = votesById(votes);
  let recount = false;
  const advanced = pages.map((page) => {
    const known = page.filter((vote) => unknown.has(vote.id));
    if (known.length === 0) return page;
    recount ||= known.some((vote) => !vote.retracted && unknown.get(vote.id)?.retracted);
    const next = advancePage(page, unknown);
    for (const vote of known) unknown.delete(vote.id);
    return next;
  });
  return { pages: appendVotes(advanced, [...unknown.values()]), recount: recount || unknown.size > 0 };
}

/** A page that could not be read for a time can come back with votes that were fetched again meanwhile. */
export function withoutRepeats(pages: VotePages): VotePages {
  const latest = new Map<string, SavedVote>();
  let repeated = false;
  for (const page of pages) {
    for (const vote of page) {
      const other = latest.get(vote.id);
      if (other) repeated = true;
      if (!other || progressOf(vote) > progressOf(other)) latest.set(vote.id, vote);
    }
  }
  return repeated ? pages.map((page) => page.filter((vote) => latest.get(vote.id) === vote)) : pages;
}
