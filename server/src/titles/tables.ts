import type { TitleCard } from '@reelbout/core';
import { boolean, index, json, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../platform/columns';
import type { TitleFacts } from './tmdb/details';
import type { WorldOffers } from './tmdb/providers';

/** Every title that TMDB has told us of. The columns from `checkedAt` on are set by a details call. */
export const titles = pgTable('titles', {
  id: text().primaryKey(),
  /** Null for an id that TMDB has only ever refused. */
  card: json().$type<TitleCard>(),
  savedAt: instant().notNull(),
  checkedAt: instant(),
  gone: boolean().notNull().default(false),
  facts: json().$type<TitleFacts>(),
  providers: jsonb().$type<WorldOffers['providers']>(),
  offers: jsonb().$type<WorldOffers['offers']>(),
  recommendedIds: text().array(),
});

/** TMDB's other answers (lists, searches, services), in our own shapes. */
export const tmdbAnswers = pgTable(
  'tmdb_answers',
  {
    /** A hash of the request, so that no search is stored as text. */
    key: text().primaryKey(),
    value: json().notNull(),
    freshUntil: instant().notNull(),
    keepUntil: instant().notNull(),
  },
  (table) => [index().on(table.keepUntil)],
);
