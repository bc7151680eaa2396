import type { PollSide, Title } from '@reelbout/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant } from '../platform/columns';

/** Members' polls, and the operator's debates, which have no owner. */
export const polls = pgTable(
  'polls',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerUid: uuid().references(() => users.uid, { onDelete: 'cascade' }),
    /** Left, then right. */
    titles: json().$type<[Title, Title]>().notNull(),
    createdAt: instant().notNull(),
    /** A debate's two title ids in sorted order, by which a later seed file finds it. */
    pair: text().unique(),
    question: text(),
    open: boolean().notNull().default(true),
  },
  (table) => [index().on(table.ownerUid, table.createdAt)],
);

export const pollVotes = pgTable(
  'poll_votes',
  {
    pollId: uuid()
      .notNull()
      .references(() => polls.id, { onDelete: 'cascade' }),
    uid: uuid().references(() => users.uid, { onDelete: 'cascade' }),
    deviceId: uuid(),
    side: text().$type<PollSide>().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.pollId, table.deviceId),
    uniqueIndex()
      .on(table.uid, table.pollId)
      .where(sql`uid is not null`),
  ],
);

/** A poll's counts are spread over a few rows, so that ballots do not queue for one row's lock. */
export const pollCounts = pgTable(
  'poll_counts',
  {
    pollId: uuid()
      .notNull()
      .references(() => polls.id, { onDelete: 'cascade' }),
    slot: smallint().notNull(),
    votesLeft: integer().notNull(),
    votesRight: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.pollId, table.slot] })],
);
