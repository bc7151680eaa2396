import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/columns';

export const users = pgTable('users', {
  uid: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  /** Null until the member has set up a profile; nobody can see them before that. */
  handle: text().unique(),
  displayName: text().notNull().default(''),
  private: boolean().notNull().default(false),
  avatarId: uuid(),
  services: text().array().notNull().default([]),
  country: text(),
  timeZone: text(),
  suspendedAt: instant(),
  createdAt: instant().notNull().defaultNow(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique(),
    uid: uuid()
      .notNull()
      .references(() => users.uid, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.uid)],
);
