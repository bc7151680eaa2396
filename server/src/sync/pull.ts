import type { AnswerOf, StatusEdit, syncEndpoints, Vote } from '@reelbout/core';
import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../platform/database';
import type { TitleCatalog } from '../titles/catalog';
import { createSyncQueries, statusEditColumns } from './queries';
import { marks, votes } from './tables';

// About 100 KB compressed, which a slow connection still brings within the app's timeout.
const VOTES_PER_PAGE = 2_000;
const STATUSES_PER_PAGE = 500;

type Changes = Omit<AnswerOf<typeof syncEndpoints.pull>, 'serverTime'>;

const inRange = (table: typeof votes | typeof marks): SQL | undefined =>
  and(
    eq(table.uid, sql.placeholder('uid')),
    gt(table.change, sql.placeholder('after')),
    lte(table.change, sql.placeholder('upTo')),
  );

export function createChangeReader(
  db: Database,
  catalog: TitleCatalog,
): (uid: string, after: number) => Promise<Changes> {
  const { changeCounter } = createSyncQueries(db);
  const { change, retracted, id, leftId, rightId, result, context, createdAt } = votes;
  const changedVotes = db
    .select({ change, retracted, id, leftId, rightId, result, context, createdAt })
    .from(votes)
    .where(inRange(votes))
    .orderBy(change)
    .limit(VOTES_PER_PAGE)
    .prepare('read_changed_votes');
  const changedMarks = db
    .select({ change: marks.change, ...statusEditColumns })
    .from(marks)
    .where(inRange(marks))
    .orderBy(marks.change)
    .limit(STATUSES_PER_PAGE)
    .prepare('read_changed_marks');

  async function withFresherTitles(edits: StatusEdit[]): Promise<StatusEdit[]> {
    if (edits.length === 0) return [];
    const summaries = await catalog.summaries(edits.map(({ title }) => title.id));
    const cached = new Map(summaries.map((title) => [title.id, title]));
    return edits.map(({ title, status, updatedAt }) => {
      const other = cached.get(title.id) ?? title;
      return {
        title: Date.parse(other.cachedAt) > Date.parse(title.cachedAt) ? other : title,
        status,
        updatedAt,
      };
    });
  }

  return async (uid, after) => {
    // Read first: every change up to it is committed, and a row that changes again moves past it.
    const latest = await changeCounter(uid);
    if (latest <= after) return { votes: [], retractions: [], statuses: [], cursor: latest, more: false };

    const markRows = await changedMarks.execute({ uid, after, upTo: latest });
    const upTo = markRows.at(STATUSES_PER_PAGE - 1)?.change ?? latest;
    const voteRows = await changedVotes.execute({ uid, after, upTo });
    const cursor = voteRows.at(VOTES_PER_PAGE - 1)?.change ?? upTo;

    const votesWhere = (isRetracted: boolean): Vote[] =>
      voteRows
        .filter((row) => row.retracted === isRetracted)
        .map(({ change, retracted, ...vote }) => ({ ...vote, createdAt: vote.createdAt.toISOString() }));
    return {
      votes: votesWhere(false),
      retractions: votesWhere(true),
      statuses: await withFresherTitles(markRows.filter((row) => row.change <= cursor)),
      cursor,
      more: cursor < latest,
    };
  };
}
