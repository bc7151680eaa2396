import type { FollowState, PeoplePage } from '@reelbout/core';
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import type { Database } from '../platform/database';
import { blocks, follows } from './tables';
import { followStateOf, isShownTo, personFor } from './visibility';

const PAGE_SIZE = 40;

export type ReadPage = (ownerUid: string, viewerUid: string | null, cursor?: number) => Promise<PeoplePage>;

const owner = sql.placeholder('owner');
const viewer = sql.placeholder('viewer');

const followsAt = (ownerSide: PgColumn, state: FollowState): SQL =>
  and(eq(ownerSide, owner), eq(follows.state, state), isShownTo(viewer))!;

export function createPeopleLists(
  db: Database,
): Record<'followers' | 'following' | 'requests' | 'blocked', ReadPage> {
  function pager(
    name: string,
    table: typeof follows | typeof blocks,
    listed: PgColumn,
    which: SQL,
  ): ReadPage {
    const query = db
      .select({
        person: personFor(viewer),
        follow: followStateOf(viewer, users.uid),
        position: table.position,
      })
      .from(table)
      .innerJoin(users, eq(users.uid, listed))
      .where(and(which, lt(table.position, sql.placeholder('cursor'))))
      .orderBy(desc(table.position))
      .limit(PAGE_SIZE + 1)
      .prepare(`page_of_${name}`);
    return async (owner, viewer, cursor = Number.MAX_SAFE_INTEGER) => {
      const rows = await query.execute({ owner, viewer, cursor });
      return {
        people: rows.slice(0, PAGE_SIZE).map(({ person, follow }) => ({ ...person, follow })),
        cursor: rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1].position : null,
      };
    };
  }

  const { followerUid, followeeUid } = follows;
  return {
    followers: pager('followers', follows, followerUid, followsAt(followeeUid, 'active')),
    following: pager('following', follows, followeeUid, followsAt(followerUid, 'active')),
    requests: pager('requests', follows, followerUid, followsAt(followeeUid, 'pending')),
    // The one list that a block does not hide them from: it names those whom a guest could find.
    blocked: pager('blocked', blocks, blocks.blockedUid, and(eq(blocks.blockerUid, owner), isShownTo(null))!),
  };
}
