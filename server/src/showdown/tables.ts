import type { RoundCounts, ShowdownPick, Title } from '@reelbout/core';
import { boolean, integer, json, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';

export const showdowns = pgTable('showdowns', {
  /** The ISO week. */
  id: text().primaryKey(),
  theme: text().notNull(),
  /** In the order of seeding. Opening renews them for the last time, which freezes their popularity. */
  titles: json().$type<Title[]>().notNull(),
  opened: boolean().notNull().default(false),
  /** The counts of the rounds that have closed. */
  results: json().$type<RoundCounts[]>().notNull().default([]),
});

/**
 * The open round's counts. A match has several boxes, so that ballots do not queue for one row.
 * Closing the round deletes them, so a ballot is either in the result or finds no box.
 */
export const ballotBoxes = pgTable(
  'showdown_boxes',
  {
    showdownId: text()
      .notNull()
      .references(() => showdowns.id),
    round: smallint().notNull(),
    match: smallint().notNull(),
    slot: smallint().notNull(),
    leftId: text().notNull(),
    rightId: text().notNull(),
    votesLeft: integer().notNull().default(0),
    votesRight: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.showdownId, table.round, table.match, table.slot] })],
);

export const ballots = pgTable(
  'showdown_ballots',
  {
    uid: uuid()
      .notNull()
      .references(() => users.uid, { onDelete: 'cascade' }),
    /** Copied from a box. A foreign key would have every ballot lock the Showdown's one row. */
    showdownId: text().notNull(),
    round: smallint().notNull(),
    match: smallint().notNull(),
    side: text().$type<ShowdownPick['side']>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.uid, table.showdownId, table.round, table.match] })],
);
