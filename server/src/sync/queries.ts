import type { StatusEdit, TitleStatus, Vote } from '@reelbout/core';
import { and, eq, not, sql } from 'drizzle-orm';
import type { Database } from '../platform/database';
import { marks, syncCounters, votes } from './tables';

export type BareVote = Pick<Vote, 'leftId' | 'rightId' | 'result'>;

/** What a member has synced, for the other areas of the server. */
export interface SyncQueries {
  /** Rises with every write, so it can key a cache. Read it before the rows. */
  changeCounter(uid: string): Promise<number>;
  /** The votes that were not taken back, in the order they arrived. */
  standingVotes(uid: string): Promise<BareVote[]>;
  /** The summaries are the member's own word: to anyone else, show the catalog's where it has one. */
  marksWithStatus(uid: string, status: TitleStatus): Promise<StatusEdit[]>;
}

export const statusEditColumns = { title: marks.title, status: marks.status, updatedAt: marks.updatedAt };

export function createSyncQueries(db: Database): SyncQueries {
  const member = sql.placeholder('uid');
  const counter = db
    .select({ lastChange: syncCounters.lastChange })
    .from(syncCounters)
    .where(eq(syncCounters.uid, member))
    .prepare('read_change_counter');
  const standing = db
    .select({ leftId: votes.leftId, rightId: votes.rightId, result: votes.result })
    .from(votes)
    .where(and(eq(votes.uid, member), not(votes.retracted)))
    .orderBy(votes.change)
    .prepare('read_standing_votes');
  const withStatus = db
    .select(statusEditColumns)
    .from(marks)
    .where(and(eq(marks.uid, member), eq(marks.status, sql.placeholder('status'))))
    .prepare('read_marks_with_status');

  return {
    changeCounter: async (uid) => (await counter.execute({ uid }))[0]?.lastChange ?? 0,
    standingVotes: (uid) => standing.execute({ uid }),
    marksWithStatus: (uid, status) => withStatus.execute({ uid, status }),
  };
}
