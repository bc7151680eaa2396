import { sql } from 'drizzle-orm';
import type { Database } from '../platform/database';
import type { Job } from '../platform/jobs';

/** Where a walk through the members in the order of their uids starts. */
export const BEFORE_EVERY_UID = '00000000-0000-0000-0000-000000000000';

export interface ShowdownNotice {
  kind: 'showdown';
  showdownId: string;
  theme: string;
}

export interface Payloads {
  /** `freshId` is the item to push, if the change made one. */
  announce_inbox: { uid: string; freshId?: number };
  tell_everyone: { notice: ShowdownNotice; afterUid?: string };
  tell_tonight: { timeZone: string };
}

/** The lowest goes first, so that one member's news does not wait behind everyone's. */
const PRIORITIES: Record<keyof Payloads, number> = { announce_inbox: -1, tell_everyone: 1, tell_tonight: 1 };

/** Inside a transaction, the job starts only after the commit, and never after a rollback. */
export async function queueJob<Name extends keyof Payloads>(
  db: Database,
  name: Name,
  payload: Payloads[Name],
): Promise<void> {
  await db.execute(
    sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json, priority => ${PRIORITIES[name]})`,
  );
}

export function queuedJob<Name extends keyof Payloads>(
  name: Name,
  run: (payload: Payloads[Name]) => Promise<void>,
): Job {
  return { name, run: (payload) => run(payload as Payloads[Name]) };
}
