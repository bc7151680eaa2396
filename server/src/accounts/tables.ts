import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/columns';

export const users = pgTable(
  'users',
  {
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
  },
  (table) => [index().on(table.timeZone, table.uid)],
);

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

/**
 * The token hash of each session that deleted its account, so that a client that missed the response
 * can confirm the deletion later. A row references no user, so it holds no personal data.
 */
export const accountDeletions = pgTable('account_deletions', {
  tokenHash: text().primaryKey(),
});

/** Kept for an hour past their use, since the hourly limits on an address are counted from them. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: uuid().primaryKey(),
    email: text().notNull(),
    codeHmac: text().notNull(),
    used: boolean().notNull().default(false),
    wrongGuesses: integer().notNull().default(0),
    lastWrongAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.email)],
);
