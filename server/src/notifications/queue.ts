import { sql } from 'drizzle-orm';
import type { Database } from '../platform/database';

export interface ShowdownNotice {
  kind: 'showdown';
  showdownId: string;
  theme: string;
}

export interface Payloads {
  /** `freshId` is the item to push, if the change made one. */
  announce_inbox: { uid: string; freshId?: number };
  tell_everyone: { notice: ShowdownNotice; afterUid?: string };
}

/** Inside a transaction, the job starts only after the commit, and never after a rollback. */
export async function queueJob<Name extends keyof Payloads>(
  db: Database,
  name: Name,
  payload: Payloads[Name],
): Promise<void> {
  await db.execute(sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json)`);
}
