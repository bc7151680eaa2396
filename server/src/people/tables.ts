import type { FollowState, ReportReason } from '@reelbout/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { bytes, instant } from '../platform/columns';

const cascade = { onDelete: 'cascade' } as const;

export const follows = pgTable(
  'follows',
  {
    followerUid: uuid()
      .notNull()
      .references(() => users.uid, cascade),
    followeeUid: uuid()
      .notNull()
      .references(() => users.uid, cascade),
    state: text().$type<FollowState>().notNull(),
    /** Orders and pages the lists. */
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.followerUid, table.followeeUid] }),
    index().on(table.followeeUid, table.state, table.position),
    index().on(table.followerUid, table.state, table.position),
    check('follows_another', sql`${table.followerUid} <> ${table.followeeUid}`),
  ],
);

/** Kept in step with `follows`, so that viewing a profile counts no rows. */
export const followCounts = pgTable('follow_counts', {
  uid: uuid()
    .primaryKey()
    .references(() => users.uid, cascade),
  followers: integer().notNull(),
  following: integer().notNull(),
  requests: integer().notNull(),
});

export const blocks = pgTable(
  'blocks',
  {
    blockerUid: uuid()
      .notNull()
      .references(() => users.uid, cascade),
    blockedUid: uuid()
      .notNull()
      .references(() => users.uid, cascade),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
  },
  (table) => [
    primaryKey({ columns: [table.blockedUid, table.blockerUid] }),
    index().on(table.blockerUid, table.position),
  ],
);

export const reports = pgTable(
  'reports',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    reporterUid: uuid()
      .notNull()
      .references(() => users.uid, cascade),
    reportedUid: uuid()
      .notNull()
      .references(() => users.uid, cascade),
    reason: text().$type<ReportReason>().notNull(),
    note: text(),
    createdAt: instant().notNull(),
  },
  (table) => [uniqueIndex().on(table.reportedUid, table.reporterUid), index().on(table.reporterUid)],
);

/** A member's folded handle and name, from each word on. As bytes, a prefix is a range under any collation. */
export const searchTerms = pgTable(
  'search_terms',
  {
    term: bytes().notNull(),
    uid: uuid()
      .notNull()
      .references(() => users.uid, cascade),
  },
  (table) => [primaryKey({ columns: [table.term, table.uid] }), index().on(table.uid)],
);
