import { NOTIFICATION_KINDS, type NotificationKind, type NotificationToggles } from '@reelbout/core';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Database } from '../platform/database';
import { notificationMutes as mutes } from './tables';

const muteOf = (uid: string | SQLWrapper, kind: NotificationKind): SQL | undefined =>
  and(eq(mutes.uid, uid), eq(mutes.kind, kind));

/** Holds for the rows of `users` that are to get this kind. */
export function wants(kind: NotificationKind): SQL {
  return sql`${users.handle} is not null and ${users.suspendedAt} is null
    and not exists (select from ${mutes} where ${muteOf(users.uid, kind)})`;
}

export async function readToggles(db: Database, uid: string): Promise<NotificationToggles> {
  const muted = await db.select().from(mutes).where(eq(mutes.uid, uid));
  const toggles = NOTIFICATION_KINDS.map((kind) => [kind, muted.every((mute) => mute.kind !== kind)]);
  return Object.fromEntries(toggles);
}

export async function setToggle(
  db: Database,
  uid: string,
  kind: NotificationKind,
  enabled: boolean,
): Promise<void> {
  if (enabled) await db.delete(mutes).where(muteOf(uid, kind));
  else await db.insert(mutes).values({ uid, kind }).onConflictDoNothing();
}
