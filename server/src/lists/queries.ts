import {
  inviteCodeSchema,
  type Invite,
  type ListSummary,
  type ListVote,
  type SharedList,
  type Title,
} from '@reelbout/core';
import { and, desc, eq, isNull, not, or, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { isShownTo, personFor } from '../people/visibility';
import type { Database } from '../platform/database';
import { listGone, notAMember } from './refusals';
import { opinionOf, readVotes } from './scores';
import { listMembers, listRemovals, lists, listTitles } from './tables';

const COVER_COUNT = 3;

const summaryColumns = {
  id: lists.id,
  name: lists.name,
  kind: lists.kind,
  memberCount: sql<number>`(select count(*)::int from ${listMembers} m where m.list_id = ${lists.id})`,
  titleCount: sql<number>`(select count(*)::int from ${listTitles} t where t.list_id = ${lists.id})`,
  covers: sql<Title[]>`to_jsonb(array(
    select t.title from ${listTitles} t where t.list_id = ${lists.id} order by t.position limit ${COVER_COUNT}))`,
};

const isAmong = (table: typeof listMembers | typeof listRemovals, uid: string | null): SQL<boolean> =>
  sql`exists (select from ${table} x where x.list_id = ${lists.id} and x.uid = ${uid})`;

export function readIndex(db: Database, uid: string): Promise<ListSummary[]> {
  return db
    .select(summaryColumns)
    .from(listMembers)
    .innerJoin(lists, eq(lists.id, listMembers.listId))
    .where(eq(listMembers.uid, uid))
    .orderBy(desc(listMembers.position));
}

/**
 * What any text leads to as an invite code, for a member or (with null) a guest. An invite is dead to
 * whoever was removed under it, where the owner and the viewer have a block, and if the owner is suspended.
 */
export async function findInvite(
  db: Database,
  code: string,
  viewerUid: string | null,
): Promise<Invite | undefined> {
  const joined = isAmong(listMembers, viewerUid);
  const ownerWelcomes = or(isShownTo(viewerUid), and(isNull(users.handle), isNull(users.suspendedAt)));
  const [invite] = await db
    .select({
      ...summaryColumns,
      ownerName: sql<string | null>`case when ${isShownTo(viewerUid)} then ${users.displayName} end`,
      joined,
    })
    .from(lists)
    .innerJoin(users, eq(users.uid, lists.ownerUid))
    .where(
      and(
        eq(lists.inviteCode, inviteCodeSchema.catch('').parse(code)),
        or(joined, and(ownerWelcomes, not(isAmong(listRemovals, viewerUid)))),
      ),
    );
  return invite;
}

/** The list that meets the condition, if the viewer is in it. */
export async function requireMembership(
  db: Database,
  condition: SQL,
  uid: string | null,
): Promise<typeof lists.$inferSelect> {
  const [found] = await db
    .select({ list: lists, joined: isAmong(listMembers, uid) })
    .from(lists)
    .where(condition);
  if (!found?.joined) throw found ? notAMember() : listGone();
  return found.list;
}

async function assembleList(tx: Database, id: string, viewerUid: string): Promise<SharedList> {
  const { inviteCode, ...list } = await requireMembership(tx, eq(lists.id, id), viewerUid);
  const listed = await tx
    .select({ title: listTitles.title, addedBy: listTitles.addedBy })
    .from(listTitles)
    .where(eq(listTitles.listId, id))
    .orderBy(listTitles.position);
  const members = await tx
    .select({ stored: listMembers, person: personFor(viewerUid), shown: isShownTo(viewerUid) })
    .from(listMembers)
    .innerJoin(users, eq(users.uid, listMembers.uid))
    .where(eq(listMembers.listId, id))
    .orderBy(listMembers.position);
  const titles = listed.map(({ title }) => title);
  const titleIds = titles.map((title) => title.id);
  return {
    ...list,
    inviteCode: list.ownerUid === viewerUid ? inviteCode : undefined,
    memberUids: Object.fromEntries(members.map(({ stored }) => [stored.uid, true])),
    titleIds,
    titles,
    ownTitleIds: listed.filter(({ addedBy }) => addedBy === viewerUid).map(({ title }) => title.id),
    members: members.map(({ stored, person, shown }) => ({
      ...opinionOf(stored, titleIds),
      person: shown ? person : null,
    })),
  };
}

/** Read from one snapshot, so that the version is that of the titles and scores. */
export function readList(db: Database, id: string, viewerUid: string): Promise<SharedList> {
  return db.transaction((tx) => assembleList(tx, id, viewerUid), { isolationLevel: 'repeatable read' });
}

export async function readMyVotes(db: Database, id: string, uid: string): Promise<ListVote[]> {
  await requireMembership(db, eq(lists.id, id), uid);
  const votes = await readVotes(db, id, uid);
  return votes.flatMap(({ id: voteId, retracted, ...vote }) => (retracted ? [] : { voteId, ...vote }));
}
