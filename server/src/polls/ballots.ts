import type { Poll, PollSide } from '@reelbout/core';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../platform/database';
import { ApiError, notSignedIn } from '../platform/errors';
import { noSuchPoll, pollColumns, toPoll, type Voter } from './queries';
import { pollCounts, polls, pollVotes } from './tables';

const COUNT_SLOTS = 16;

const addToSlot = {
  target: [pollCounts.pollId, pollCounts.slot],
  set: {
    votesLeft: sql`${pollCounts.votesLeft} + excluded.votes_left`,
    votesRight: sql`${pollCounts.votesRight} + excluded.votes_right`,
  },
};

type CastBallot = (ballot: Voter & { id: string; side: PollSide }) => Promise<Poll>;

/** One statement stores the vote, counts it and reads the poll. The unique indexes turn a second vote away. */
export function createBallotBox(db: Database): CastBallot {
  const [id, uid, deviceId] = ['id', 'uid', 'deviceId'].map((name) => sql`${sql.placeholder(name)}::uuid`);
  // Members who share a phone each get a vote: only the first claims the device, and none in a debate.
  const claimedDevice = sql`case when pair is null and not exists (
    select from ${pollVotes} where poll_id = ${id} and device_id = ${deviceId} and uid <> ${uid}
  ) then ${deviceId} end`;
  const stored = db.$with('stored').as(
    db
      .insert(pollVotes)
      .select(
        sql`select id, ${uid}, ${claimedDevice}, ${sql.placeholder('side')} from ${polls}
          where id = ${id} and open and (pair is null or ${uid} is not null)`,
      )
      .onConflictDoNothing()
      .returning(),
  );
  const counted = db.$with('counted').as(
    db
      .insert(pollCounts)
      .select(
        sql`select poll_id, floor(random() * ${COUNT_SLOTS}), (side = 'left')::int, (side = 'right')::int from stored`,
      )
      .onConflictDoUpdate(addToSlot),
  );
  const statement = db
    .with(stored, counted)
    .select({ ...pollColumns, accepted: sql<boolean>`exists (select from stored)` })
    .from(polls)
    .where(eq(polls.id, id))
    .prepare('cast_poll_ballot');

  return async (ballot) => {
    const [found] = await statement.execute({ uid: null, deviceId: null, ...ballot });
    if (!found) throw noSuchPoll();
    const { accepted, ...row } = found;
    if (!row.open) throw new ApiError(409, 'debate_closed', 'This debate has closed.');
    if (row.debate && !ballot.uid) throw notSignedIn();
    if (!accepted) throw new ApiError(409, 'already_voted', "You've already voted on this one.");
    // A statement does not see its own writes.
    row.counts[ballot.side] += 1;
    return toPoll({ ...row, myVote: ballot.side });
  };
}

/** A deleted account's votes go with it, so that signing up again is no way to vote twice. */
export async function uncountPollVotes(tx: Database, uid: string): Promise<void> {
  await tx
    .insert(pollCounts)
    .select(
      sql`select poll_id, 0, -(side = 'left')::int, -(side = 'right')::int from ${pollVotes}
        where uid = ${uid} order by poll_id`,
    )
    .onConflictDoUpdate(addToSlot);
}
