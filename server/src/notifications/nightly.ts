import { inboxChannel } from '@reelbout/core';
import { and, eq, gt, gte, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { sessions, users } from '../accounts/tables';
import type { Context } from '../platform/context';
import type { Job } from '../platform/jobs';
import { marks } from '../sync/tables';
import { eveningIn, type Evening } from './evening';
import type { Pusher } from './pusher';
import { BEFORE_EVERY_UID, queuedJob, queueJob } from './queue';
import { nightlyRounds as rounds, notifications } from './tables';
import { wants } from './toggles';
import type { PickTonight, Watcher } from './tonightPick';

/** Worked on at the same time, so a batch takes as long as its slowest member. */
const BATCH_SIZE = 16;

/** Hops through the index from one zone to the next, where `distinct` would read every member. */
const ZONES_IN_USE = sql`
  with recursive zones(name) as (
    select min(time_zone) from ${users}
    union all
    select (select min(time_zone) from ${users} where time_zone > name) from zones where name is not null
  ) select name from zones where name is not null`;

const isPickFor = (uid: string | SQLWrapper): SQL | undefined =>
  and(eq(notifications.uid, uid), eq(notifications.kind, 'tonight'));

// Written as `exists`, these let the planner hash a whole table for each batch.
const awaitsPick = (date: string, now: Date): SQL => sql`
  (select true from ${notifications} where ${isPickFor(users.uid)} and ${gte(notifications.dedupeKey, date)} limit 1) is null
  and (select true from ${sessions} where ${eq(sessions.uid, users.uid)} and ${gt(sessions.expiresAt, now)} limit 1)
  and (select true from ${marks} where ${eq(marks.uid, users.uid)} and ${eq(marks.status, 'want')} limit 1)`;

/**
 * Each hour of a zone's evening has one round through those of its members who still await their
 * pick. So later rounds make up for downtime, a failure, or a move into the zone.
 */
export function nightlyJobs(
  { db, live, logger, now }: Context,
  pickTonight: PickTonight,
  pusher: Pusher,
): Job[] {
  async function sweep(): Promise<void> {
    for (const { name: timeZone } of (await db.execute<{ name: string }>(ZONES_IN_USE)).rows) {
      const hour = eveningIn(timeZone, now())?.hour;
      if (!hour) continue;
      const afterUid = sql`case when ${rounds.hour} = ${hour} then ${rounds.afterUid} else excluded.after_uid end`;
      const [round] = await db
        .insert(rounds)
        .values({ timeZone, hour, afterUid: BEFORE_EVERY_UID })
        .onConflictDoUpdate({ target: rounds.timeZone, set: { hour, afterUid } })
        .returning();
      // Also for a round under way, since the server that had its job may have died.
      if (round.afterUid) await queueJob(db, 'tell_tonight', { timeZone });
    }
  }

  /** Gives the id of the new item, if it made one. The item takes the place of earlier evenings'. */
  async function tell(member: Watcher, evening: Evening): Promise<number[]> {
    const pick = await pickTonight(member, evening);
    if (!pick) return [];
    const [{ uid }, { date }] = [member, evening];
    const { id: titleId, name: subject, posterPath } = pick.title;
    const earlier = db.delete(notifications).where(and(isPickFor(uid), lt(notifications.dedupeKey, date)));
    const made = await db
      .with(db.$with('earlier').as(earlier))
      .insert(notifications)
      .values({
        uid,
        kind: 'tonight',
        dedupeKey: date,
        subject,
        titleId,
        posterPath,
        service: pick.providers[0]?.name,
        createdAt: now(),
      })
      .onConflictDoNothing()
      .returning({ id: notifications.id });
    if (made.length > 0) live.publish(inboxChannel, uid, {});
    return made.map(({ id }) => id);
  }

  function noteFailure(err: unknown): number[] {
    logger.warn({ err }, 'nightly pick failed');
    return [];
  }

  async function tellNextBatch({ timeZone }: { timeZone: string }): Promise<void> {
    const evening = eveningIn(timeZone, now());
    const isRound = eq(rounds.timeZone, timeZone);
    const [{ afterUid }] = await db.select().from(rounds).where(isRound);
    if (!evening || !afterUid) return;

    const batch = await db
      .select({ uid: users.uid, services: users.services, country: users.country })
      .from(users)
      .where(
        and(
          eq(users.timeZone, timeZone),
          gt(users.uid, afterUid),
          wants('tonight'),
          awaitsPick(evening.date, now()),
        ),
      )
      .orderBy(users.uid)
      .limit(BATCH_SIZE);
    const made = await Promise.all(batch.map((member) => tell(member, evening).catch(noteFailure)));
    void pusher.push(made.flat());

    // Of two jobs on the same batch, only the one that moves the round on carries it further.
    const [moved] = await db
      .update(rounds)
      .set({ afterUid: batch.at(BATCH_SIZE - 1)?.uid ?? null })
      .where(and(isRound, eq(rounds.afterUid, afterUid)))
      .returning();
    if (moved?.afterUid) await queueJob(db, 'tell_tonight', { timeZone });
  }

  return [
    { name: 'sweep_evenings', schedule: '*/5 * * * *', run: sweep },
    queuedJob('tell_tonight', tellNextBatch),
  ];
}
