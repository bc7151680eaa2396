import { EVERY_INBOX, inboxChannel } from '@reelbout/core';
import { and, gt, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../platform/context';
import type { Job } from '../platform/jobs';
import type { Pusher } from './pusher';
import { BEFORE_EVERY_UID, queuedJob, queueJob } from './queue';
import { notifications } from './tables';
import { wants } from './toggles';

const BATCH_SIZE = 500;

/** Tells one batch of members, then queues the next. Only rows that it made are pushed, so a rerun doubles nothing. */
export function tellEveryoneJob({ db, live, now }: Context, pusher: Pusher): Job {
  return queuedJob('tell_everyone', async ({ notice, afterUid = BEFORE_EVERY_UID }) => {
    const batch = await db
      .select({ uid: users.uid })
      .from(users)
      .where(and(gt(users.uid, afterUid), wants(notice.kind)))
      .orderBy(users.uid)
      .limit(BATCH_SIZE);
    const uids = batch.map(({ uid }) => uid);
    // The lock leaves out a member who is being deleted, whose row would fail the whole batch.
    const { rows } = await db.execute<{ id: string }>(sql`
      insert into ${notifications} (uid, kind, dedupe_key, subject, created_at)
      select uid, ${notice.kind}, ${notice.showdownId}, ${notice.theme}, ${now()}
      from ${users} where uid = any(${sql.param(uids)}) for key share
      on conflict do nothing returning id`);
    // Waiting holds the batches to the sender's pace, and so bounds memory.
    await pusher.push(rows.map(({ id }) => Number(id)));
    if (uids.length === BATCH_SIZE) await queueJob(db, 'tell_everyone', { notice, afterUid: uids.at(-1) });
    else live.publish(inboxChannel, EVERY_INBOX, {});
  });
}
