import type { Title, TitleStatus, VoteResult } from '@reelbout/core';
import { bigint, boolean, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant } from '../platform/columns';

/** A write takes its change numbers under this row's lock, so they become visible in order. */
export const syncCounters = pgTable('sync_counters', {
  uid: uuid()
    .primaryKey()
    .references(() => users.uid, { onDelete: 'cascade' }),
  lastChange: bigint({ mode: 'number' }).notNull(),
});

const syncedRow = {
  uid: uuid()
    .notNull()
    .references(() => users.uid, { onDelete: 'cascade' }),
  /** The member's counter when this row was last written. */
  change: bigint({ mode: 'number' }).notNull(),
};

export const votes = pgTable(
  'votes',
  {
    ...syncedRow,
    id: uuid().notNull(),
    createdAt: instant().notNull(),
    leftId: text().notNull(),
    rightId: text().notNull(),
    result: text().$type<VoteResult>().notNull(),
    context: text().notNull(),
    /** The row stays, so that a late copy of the vote cannot bring it back. */
    retracted: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.uid, table.id] }), index().on(table.uid, table.change)],
);

export const marks = pgTable(
  'marks',
  {
    ...syncedRow,
    /** The device's stamp in milliseconds, never rewritten. */
    updatedAt: bigint({ mode: 'number' }).notNull(),
    titleId: text().notNull(),
    status: text().$type<TitleStatus>().notNull(),
    /** As the member's device sent it, so it never enters the shared title cache. */
    title: jsonb().$type<Title>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.uid, table.titleId] }), index().on(table.uid, table.change)],
);
