import type { Offers, Provider, TitleCard, TitleDetails } from '@reelbout/core';
import { subMilliseconds } from 'date-fns';
import { and, eq, isNull, lt, or, sql } from 'drizzle-orm';
import type { CatalogContext } from './context';
import { DETAILS_FRESH_MS, MAX_KEEP_MS } from './lifetimes';
import { titles } from './tables';
import type { FetchedCard } from './tmdb/cards';
import type { FetchedDetails, TitleFacts } from './tmdb/details';
import type { OfferIds } from './tmdb/providers';

/** What PostgreSQL holds about a title, for one country. */
export interface StoredTitle {
  id: string;
  /** Null for an id that TMDB has only ever refused. */
  details: TitleDetails | null;
  /** When TMDB last answered a details call. Null for a title known from lists alone. */
  checkedAt: Date | null;
  gone: boolean;
}

export interface TitleStore {
  /** The known ones, in the order asked for. */
  readCards(ids: string[]): Promise<TitleCard[]>;
  readDetails(ids: string[], country: string): Promise<StoredTitle[]>;
  readRecommended(id: string): Promise<TitleCard[]>;
  saveCards(cards: FetchedCard[]): Promise<TitleCard[]>;
  saveDetails(id: string, details: FetchedDetails): Promise<void>;
  markGone(id: string): Promise<void>;
  purge(): Promise<void>;
}

const NO_FACTS: TitleFacts = { runtime: null, seasons: null, trailers: [], watchPage: null };
const NO_DETAILS = { facts: null, providers: null, offers: null, recommendedIds: null };

function offersOf(ids: OfferIds | null, providers: Provider[], link: string | null): Offers {
  const named = (kind: keyof OfferIds): Provider[] =>
    ids?.[kind].flatMap((id) => providers.find((provider) => provider.id === id) ?? []) ?? [];
  return { link: ids && link, stream: named('stream'), rent: named('rent'), buy: named('buy') };
}

export function createTitleStore({ db, now }: CatalogContext): TitleStore {
  const hasAnyId = sql`${titles.id} = any(${sql.placeholder('ids')})`;
  const selectCards = db
    .select({ id: titles.id, card: titles.card })
    .from(titles)
    .where(hasAnyId)
    .prepare('title_cards');

  // Only one country's offers, and the providers that they name, leave the database.
  const offerIds = sql<OfferIds | null>`${titles.offers} -> ${sql.placeholder('country')}::text`;
  const namedProviders = sql<Provider[] | null>`jsonb_path_query_array(
    ${titles.providers}, '$[*] ? (@.id == $ids.*[*])', jsonb_build_object('ids', ${offerIds}))`;
  const selectDetails = db
    .select({
      id: titles.id,
      card: titles.card,
      checkedAt: titles.checkedAt,
      gone: titles.gone,
      facts: titles.facts,
      offerIds,
      providers: namedProviders,
    })
    .from(titles)
    .where(hasAnyId)
    .prepare('title_details');

  async function readCards(ids: string[]): Promise<TitleCard[]> {
    const cards = new Map((await selectCards.execute({ ids })).map((row) => [row.id, row.card]));
    return ids.flatMap((id) => cards.get(id) ?? []);
  }

  async function saveCards(fetched: FetchedCard[]): Promise<TitleCard[]> {
    if (fetched.length === 0) return [];
    const savedAt = now();
    const cards = fetched.map((card) => ({ ...card, cachedAt: savedAt.toISOString() }));
    // Rows are locked in one order, so that pages with titles in common cannot deadlock.
    const rows = cards.map((card) => ({ id: card.id, card, savedAt })).sort((a, b) => (a.id < b.id ? -1 : 1));
    await db
      .insert(titles)
      .values(rows)
      .onConflictDoUpdate({ target: titles.id, set: { card: sql`excluded.card`, savedAt } });
    return cards;
  }

  return {
    readCards,
    saveCards,

    async readDetails(ids, country) {
      const rows = await selectDetails.execute({ ids, country });
      return rows.map(({ id, card, checkedAt, gone, ...row }) => {
        const { watchPage, ...facts } = row.facts ?? NO_FACTS;
        const offers =
          row.providers &&
          offersOf(row.offerIds, row.providers, watchPage && `${watchPage}?locale=${country}`);
        return { id, checkedAt, gone, details: card && { ...card, ...facts, offers } };
      });
    },

    async readRecommended(id) {
      const [row] = await db.select({ ids: titles.recommendedIds }).from(titles).where(eq(titles.id, id));
      return readCards(row?.ids ?? []);
    },

    async saveDetails(id, { card, facts, world, recommended }) {
      const others = recommended.filter((other) => other.id !== id);
      await saveCards([{ ...card, id }, ...others]);
      await db
        .update(titles)
        .set({
          checkedAt: now(),
          gone: false,
          facts,
          providers: world?.providers ?? null,
          offers: world?.offers ?? null,
          recommendedIds: others.map((other) => other.id),
        })
        .where(eq(titles.id, id));
    },

    async markGone(id) {
      const gone = { ...NO_DETAILS, providers: [], gone: true, checkedAt: now() };
      await db
        .insert(titles)
        .values({ id, savedAt: now(), ...gone })
        .onConflictDoUpdate({ target: titles.id, set: gone });
    },

    async purge() {
      const oldest = subMilliseconds(now(), MAX_KEEP_MS);
      const isOldRefusal = and(
        isNull(titles.card),
        lt(titles.checkedAt, subMilliseconds(now(), DETAILS_FRESH_MS)),
      );
      await db.delete(titles).where(or(lt(titles.savedAt, oldest), isOldRefusal));
      // Lists renew a title's card but not its details.
      await db
        .update(titles)
        .set({ ...NO_DETAILS, gone: false, checkedAt: null })
        .where(lt(titles.checkedAt, oldest));
    },
  };
}
