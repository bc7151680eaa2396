import type { NotificationKind } from '@reelbout/core';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { sessions, users } from '../accounts/tables';
import { instant } from '../platform/columns';

export const notifications = pgTable(
  'notifications',
  {
    /** Also the inbox's order: an item that is told again takes a new id. */
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    uid: uuid()
      .notNull()
      .references(() => users.uid, { onDelete: 'cascade' }),
    kind: text().$type<NotificationKind>().notNull(),
    /** The person, week or local date that the item is about. */
    dedupeKey: text().notNull(),
    actorUid: uuid().references(() => users.uid, { onDelete: 'cascade' }),
    /** The tournament's theme, or the name of the pick. */
    subject: text(),
    posterPath: text(),
    /** The member's service that streams the pick. */
    service: text(),
    read: boolean().notNull().default(false),
    /** Hidden but kept, so that the same news is not pushed again. */
    withdrawn: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('notifications_once').on(table.uid, table.kind, table.dedupeKey),
    index().on(table.uid, table.id),
    index()
      .on(table.actorUid)
      .where(sql`${table.actorUid} is not null`),
    index().on(table.createdAt),
  ],
);

/** The kinds that a member has turned off. */
export const notificationMutes = pgTable(
  'notification_mutes',
  {
    uid: uuid()
      .notNull()
      .references(() => users.uid, { onDelete: 'cascade' }),
    kind: text().$type<NotificationKind>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.uid, table.kind] })],
);

/** A token belongs to one session and ends with it. */
export const pushTokens = pgTable('push_tokens', {
  token: text().primaryKey(),
  sessionId: uuid()
    .notNull()
    .unique()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  platform: text().notNull(),
});
