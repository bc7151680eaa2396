import type { StatusEdit, TitleStatus, Vote } from '@reelbout/core';
import { and, eq, gt, not, sql } from 'drizzle-orm';
import type { Database } from '../platform/database';
import { marks, syncCounters, votes } from './tables';

const ROWS_PER_READ = 2_000;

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

/** Turning a long history into objects all at once would hold up every other request. */
async function readInPages<Row>(readAfter: (last: Row | undefined) => Promise<Row[]>): Promise<Row[]> {
  const rows: Row[] = [];
  for (;;) {
    const page = await readAfter(rows.at(-1));
    rows.push(...page);
    if (page.length < ROWS_PER_READ) return rows;
  }
}

export function createSyncQueries(db: Database): SyncQueries {
  const member = sql.placeholder('uid');
  const after = sql.placeholder('after');
  const counter = db
    .select({ lastChange: syncCounters.lastChange })
    .from(syncCounters)
    .where(eq(syncCounters.uid, member))
    .prepare('read_change_counter');
  const standing = db
    .select({ leftId: votes.leftId, rightId: votes.rightId, result: votes.result, change: votes.change })
    .from(votes)
    .where(and(eq(votes.uid, member), gt(votes.change, after), not(votes.retracted)))
    .orderBy(votes.change)
    .limit(ROWS_PER_READ)
    .prepare('read_standing_votes');
  const withStatus = db
    .select(statusEditColumns)
    .from(marks)
    .where(and(eq(marks.uid, member), eq(marks.status, sql.placeholder('status')), gt(marks.titleId, after)))
    .orderBy(marks.titleId)
    .limit(ROWS_PER_READ)
    .prepare('read_marks_with_status');

  return {
    changeCounter: async (uid) => (await counter.execute({ uid }))[0]?.lastChange ?? 0,
    standingVotes: (uid) =>
      readInPages<BareVote & { change: number }>((last) =>
        standing.execute({ uid, after: last?.change ?? 0 }),
      ),
    marksWithStatus: (uid, status) =>
      readInPages<StatusEdit>((last) => withStatus.execute({ uid, status, after: last?.title.id ?? '' })),
  };
}
