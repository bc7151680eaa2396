import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { bytes } from '../platform/columns';

/** Avatars, one a member. Each upload gets a new id, so its address can be cached for good. */
export const media = pgTable('media', {
  id: uuid().primaryKey(),
  uid: uuid()
    .notNull()
    .unique()
    .references(() => users.uid, { onDelete: 'cascade' }),
  image: bytes().notNull(),
});
