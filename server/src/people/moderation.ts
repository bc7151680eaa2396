import type { ReportForm, ReportReason } from '@reelbout/core';
import { eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { sessions, users } from '../accounts/tables';
import type { Context } from '../platform/context';
import type { Database } from '../platform/database';
import type { Job } from '../platform/jobs';
import { followsInvolving, shiftCounts } from './counts';
import { noSuchMember, notYourself } from './errors';
import { reports } from './tables';

const CLOSE_SOCKETS = 'close_member_sockets';

export interface OpenReport {
  id: number;
  createdAt: Date;
  reason: ReportReason;
  note: string | null;
  handle: string | null;
  displayName: string;
  reporterHandle: string | null;
}

export async function fileReport(
  { db, now }: Context,
  reporterUid: string,
  { uid: reportedUid, reason, note }: ReportForm & { uid: string },
): Promise<void> {
  if (reporterUid === reportedUid) throw notYourself();
  if (!(await db.$count(users, eq(users.uid, reportedUid)))) throw noSuchMember();
  const content = { reason, note: note || null, createdAt: now() };
  await db
    .insert(reports)
    .values({ reporterUid, reportedUid, ...content })
    .onConflictDoUpdate({ target: [reports.reportedUid, reports.reporterUid], set: content });
}

export function openReports(db: Database): Promise<OpenReport[]> {
  const reporter = alias(users, 'reporter');
  const { id, createdAt, reason, note } = reports;
  const { handle, displayName } = users;
  return db
    .select({ id, createdAt, reason, note, handle, displayName, reporterHandle: reporter.handle })
    .from(reports)
    .innerJoin(users, eq(users.uid, reports.reportedUid))
    .innerJoin(reporter, eq(reporter.uid, reports.reporterUid))
    .orderBy(id);
}

/** False if there is no such report. */
export async function closeReport(db: Database, id: number): Promise<boolean> {
  return (await db.delete(reports).where(eq(reports.id, id))).rowCount === 1;
}

/** A date suspends the account, and null restores it with its follows. False if there is no such member. */
export function setSuspension(db: Database, handle: string, suspendedAt: Date | null): Promise<boolean> {
  return db.transaction(async (tx) => {
    const [member] = await tx.select().from(users).where(eq(users.handle, handle)).for('no key update');
    if (!member) return false;
    const { uid } = member;
    if (suspendedAt) {
      await shiftCounts(tx, followsInvolving(uid), 'removed');
      await tx.delete(sessions).where(eq(sessions.uid, uid));
      await tx.execute(
        sql`select graphile_worker.add_job(${CLOSE_SOCKETS}, ${JSON.stringify({ uid })}::json)`,
      );
    }
    await tx.update(users).set({ suspendedAt }).where(eq(users.uid, uid));
    if (!suspendedAt && member.suspendedAt) await shiftCounts(tx, followsInvolving(uid), 'added');
    return true;
  });
}

/** The operator's process holds no sockets, so it leaves closing them to a server. */
export function closeSocketsJob({ live }: Context): Job {
  return { name: CLOSE_SOCKETS, run: (payload) => live.closeMember((payload as { uid: string }).uid) };
}
