import type { NotificationKind, PushAddress } from '@reelbout/core';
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
    subject: text(),
    titleId: text(),
    posterPath: text(),
    service: text(),
    read: boolean().notNull().default(false),
    /** Hidden but kept, so that the same news is not pushed again. */
    withdrawn: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('notifications_once').on(table.uid, table.kind, table.dedupeKey),
    index().on(table.uid, table.id),
    index('notifications_unread')
      .on(table.uid, table.id)
      .where(sql`not ${table.read}`),
    index()
      .on(table.actorUid)
      .where(sql`${table.actorUid} is not null`),
    index().on(table.kind, table.createdAt),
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
  platform: text().$type<PushAddress['platform']>().notNull(),
});

/** One walk through the members of a time zone, to give each their nightly pick. */
export const nightlyRounds = pgTable('nightly_rounds', {
  timeZone: text().primaryKey(),
  /** The local date and hour of the zone's latest round, such as 2027-01-07T19. */
  hour: text().notNull(),
  /** The last member that it has dealt with, or null once it has ended. */
  afterUid: uuid(),
});
