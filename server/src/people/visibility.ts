import type { FollowState, Person } from '@reelbout/core';
import { and, eq, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Database } from '../platform/database';
import { blocks, follows } from './tables';

/** How much of a profile someone may see. */
export type Access = 'nothing' | 'name' | 'everything';

/** A member's uid, or a placeholder or column that holds one. Null is a guest. */
export type ViewerUid = string | SQLWrapper | null;

export function followStateOf(follower: ViewerUid, followee: ViewerUid): SQL<FollowState | null> {
  return sql`(select f.state from ${follows} f where f.follower_uid = ${follower} and f.followee_uid = ${followee})`;
}

/** The one rule for who may see a profile: the viewer's access to the query's row of `users`. */
export function accessFor(viewer: ViewerUid): SQL<Access> {
  const blockBy = (blocker: ViewerUid, blocked: ViewerUid): SQL =>
    sql`(select true from ${blocks} b where b.blocker_uid = ${blocker} and b.blocked_uid = ${blocked})`;
  return sql`(case
    when ${users.handle} is null or ${users.suspendedAt} is not null then 'nothing'
    when ${blockBy(viewer, users.uid)} or ${blockBy(users.uid, viewer)} then 'nothing'
    when not ${users.private} or ${users.uid} = ${viewer} then 'everything'
    when ${followStateOf(viewer, users.uid)} = 'active' then 'everything'
    else 'name' end)`;
}

/** Holds for the rows of `users` that the viewer may know of. */
export function isShownTo(viewer: ViewerUid): SQL {
  return ne(accessFor(viewer), 'nothing');
}

/** Selects the row of `users` as the viewer may see it. Filter the rows with `isShownTo`. */
export function personFor(viewer: ViewerUid): SQL<Person> {
  return sql`json_build_object(
    'uid', ${users.uid}, 'handle', ${users.handle}, 'displayName', ${users.displayName}, 'private', ${users.private},
    'avatarId', case when ${users.avatarId} is not null and ${accessFor(viewer)} = 'everything' then ${users.avatarId} end)`;
}

export interface Sighting {
  person: Person;
  access: Access;
}

/** Undefined where there is no such member, or the viewer may not know of them. */
export async function findPerson(
  db: Database,
  handle: string,
  viewerUid: string | null,
): Promise<Sighting | undefined> {
  const [sighting] = await db
    .select({ person: personFor(viewerUid), access: accessFor(viewerUid) })
    .from(users)
    .where(and(eq(users.handle, handle), isShownTo(viewerUid)));
  return sighting;
}
