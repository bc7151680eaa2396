import type { Poll, PollSide } from '@reelbout/core';
import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../platform/database';
import { notFound, type ApiError } from '../platform/errors';
import { pollCounts, polls, pollVotes } from './tables';

const MAX_DEBATES_LISTED = 50;

export interface Voter {
  uid?: string;
  deviceId?: string;
}

export const noSuchPoll = (): ApiError => notFound('This poll was deleted, or its link is incomplete.');

export const pollColumns = {
  id: polls.id,
  titles: polls.titles,
  createdAt: polls.createdAt,
  open: polls.open,
  question: polls.question,
  debate: sql<boolean>`polls.pair is not null`,
  counts: sql<Record<PollSide, number>>`(
    select json_build_object('left', coalesce(sum(votes_left), 0), 'right', coalesce(sum(votes_right), 0))
    from ${pollCounts} where poll_id = polls.id)`,
};

interface PollRow extends Pick<Poll, 'id' | 'titles' | 'open' | 'question' | 'debate' | 'myVote'> {
  createdAt: Date;
  counts: Record<PollSide, number>;
}

/** The one place where counts are given out or withheld. */
export function toPoll({ counts, createdAt, ...poll }: PollRow): Poll {
  const [left, right] = poll.titles;
  return {
    ...poll,
    leftId: left.id,
    rightId: right.id,
    createdAt: createdAt.toISOString(),
    ...((poll.myVote || !poll.open) && { votesLeft: counts.left, votesRight: counts.right }),
  };
}

/** A device's vote is the viewer's, unless it was cast by one member and the viewer is another. */
function voteOf({ uid, deviceId }: Voter): SQL<PollSide | null> {
  const sideWhere = (condition: SQL): SQL =>
    sql`(select side from ${pollVotes} where poll_id = polls.id and ${condition})`;
  return sql`coalesce(
    ${sideWhere(sql`uid = ${uid ?? null}`)},
    ${sideWhere(sql`device_id = ${deviceId ?? null} and (uid is null or ${!uid})`)})`;
}

async function readPolls(db: Database, voter: Voter, condition?: SQL, limit?: number): Promise<Poll[]> {
  const query = db
    .select({ ...pollColumns, myVote: voteOf(voter) })
    .from(polls)
    .where(condition)
    .orderBy(desc(polls.createdAt));
  return (await (limit ? query.limit(limit) : query)).map(toPoll);
}

export async function findPoll(db: Database, id: string, voter: Voter = {}): Promise<Poll | undefined> {
  return (await readPolls(db, voter, eq(polls.id, id)))[0];
}

export function readOwnPolls(db: Database, uid: string): Promise<Poll[]> {
  return readPolls(db, { uid }, eq(polls.ownerUid, uid));
}

export function readOpenDebates(db: Database, uid?: string): Promise<Poll[]> {
  return readPolls(db, { uid }, and(isNull(polls.ownerUid), eq(polls.open, true)), MAX_DEBATES_LISTED);
}
