import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Database } from '../platform/database';
import { followCounts, follows } from './tables';

/** What one follow adds to the counts of active and of pending follows. */
const SHIFTS = {
  added: sql`(state = 'active')::int as active, (state = 'pending')::int as pending`,
  removed: sql`-(state = 'active')::int as active, -(state = 'pending')::int as pending`,
  approved: sql`1 as active, -1 as pending`,
};

export const followOf = (followerUid: string, followeeUid: string): SQL =>
  and(eq(follows.followerUid, followerUid), eq(follows.followeeUid, followeeUid))!;

export const followsInvolving = (uid: string): SQL =>
  or(eq(follows.followerUid, uid), eq(follows.followeeUid, uid))!;

/**
 * Moves both sides' counts for the follows that were just added, or are about to be approved or
 * removed. A suspended member's follows are not counted, as they are not listed.
 */
export async function shiftCounts(tx: Database, which: SQL, shift: keyof typeof SHIFTS): Promise<void> {
  // Locked in a statement of their own, so that the next one sees what any rival has committed.
  await tx.execute(sql`select count(*) from (
    select from ${follows} where ${which} order by follower_uid, followee_uid for update) locked`);
  await tx.execute(sql`
    insert into ${followCounts} as counts (uid, followers, following, requests)
    select uid, sum(followers), sum(following), sum(requests)
    from (
      select follower_uid, followee_uid, ${SHIFTS[shift]}
      from ${follows}
      join ${users} follower on follower.uid = follower_uid and follower.suspended_at is null
      join ${users} followee on followee.uid = followee_uid and followee.suspended_at is null
      where ${which}
    ) changed,
    lateral (values (followee_uid, active, 0, pending), (follower_uid, 0, active, 0))
      as side (uid, followers, following, requests)
    group by uid
    order by uid
    on conflict (uid) do update set
      followers = counts.followers + excluded.followers,
      following = counts.following + excluded.following,
      requests = counts.requests + excluded.requests`);
}
