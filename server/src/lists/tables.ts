import type { ListKind, Title, VoteResult } from '@reelbout/core';
import {
  bigint,
  boolean,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';

const cascade = { onDelete: 'cascade' } as const;

/** Every change to a list is made under the lock on its row. */
export const lists = pgTable('lists', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  kind: text().$type<ListKind>().notNull(),
  /** Always a member. It has no cascade, because the list outlives its owner. */
  ownerUid: uuid().notNull(),
  inviteCode: text().notNull().unique(),
  feedKey: uuid().notNull().unique().defaultRandom(),
  version: integer().notNull().default(0),
});

const memberOfList = {
  listId: uuid()
    .notNull()
    .references(() => lists.id, cascade),
  uid: uuid()
    .notNull()
    .references(() => users.uid, cascade),
};

export const listMembers = pgTable(
  'list_members',
  {
    ...memberOfList,
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    /** By title id. Fitted to their votes in the transaction that changes those. */
    scores: jsonb().$type<Record<string, number>>().notNull().default({}),
    unseenIds: text().array().notNull().default([]),
  },
  (table) => [primaryKey({ columns: [table.listId, table.uid] }), index().on(table.uid)],
);

/** Those whom the owner has removed since the invite was last replaced. */
export const listRemovals = pgTable('list_removals', memberOfList, (table) => [
  primaryKey({ columns: [table.listId, table.uid] }),
  index().on(table.uid),
]);

export const listTitles = pgTable(
  'list_titles',
  {
    listId: memberOfList.listId,
    titleId: text().notNull(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    /** From the catalog, which may forget it. */
    title: jsonb().$type<Title>().notNull(),
    /** Null once they have left the list. */
    addedBy: uuid(),
  },
  (table) => [primaryKey({ columns: [table.listId, table.titleId] })],
);

export const listVotes = pgTable(
  'list_votes',
  {
    listId: uuid().notNull(),
    uid: uuid().notNull(),
    id: uuid().notNull(),
    /** The list's version when the vote came, which orders the votes. */
    version: integer().notNull(),
    leftId: text().notNull(),
    rightId: text().notNull(),
    result: text().$type<VoteResult>().notNull(),
    /** The row stays, so that a late copy of the vote cannot bring it back. */
    retracted: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.listId, table.uid, table.id] }),
    foreignKey({
      columns: [table.listId, table.uid],
      foreignColumns: [listMembers.listId, listMembers.uid],
    }).onDelete('cascade'),
  ],
);
