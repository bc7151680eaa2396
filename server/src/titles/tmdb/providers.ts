import { countrySchema, serviceOfTmdbProvider, type OfferCountry, type Provider } from '@reelbout/core';
import * as z from 'zod';
import { distinct } from '../distinct';
import { imagePathOrNull, tidyText, tmdbId, usableRows } from './fields';

const MAX_NAME_LENGTH = 100;
const LAST_PLACE = 9_999;

/** Providers that only rent or sell. TMDB's lists do not tell them from services. */
const SHOP_IDS = new Set([
  2, 3, 7, 10, 20, 35, 40, 58, 60, 61, 68, 71, 124, 130, 133, 140, 189, 192, 324, 349, 423, 426, 451, 697,
  1993, 2102, 2207, 2209, 2286, 2307, 2601, 2671,
]);

const providerRow = z
  .object({
    provider_id: tmdbId,
    provider_name: tidyText(MAX_NAME_LENGTH).refine(Boolean),
    logo_path: imagePathOrNull,
    display_priority: z.number().catch(LAST_PLACE),
    display_priorities: z.record(z.string(), z.number()).optional().catch(undefined),
  })
  .transform((row) => ({ ...row, service: serviceOfTmdbProvider(row.provider_id, row.provider_name) }));
type ProviderRow = z.infer<typeof providerRow>;

/** One provider for each service, in the order of `rows`, with its own logo before a reseller's. */
function groupProviders(rows: ProviderRow[]): Provider[] {
  const remoteness = (row: ProviderRow): number => row.service.tmdbIds.indexOf(row.provider_id);
  const logos = new Map(
    rows
      .filter((row) => row.logo_path)
      .sort((a, b) => remoteness(b) - remoteness(a))
      .map((row) => [row.service.id, row.logo_path]),
  );
  return distinct(rows.map((row) => row.service)).map(({ id, name }) => ({
    id,
    name,
    logoPath: logos.get(id) ?? null,
  }));
}

export type OfferIds = Record<'stream' | 'rent' | 'buy', string[]>;

/** A title's offers in every country, with each provider written out once. */
export interface WorldOffers {
  /** TMDB's watch page, without the country. */
  watchPage: string | null;
  providers: Provider[];
  offers: Record<string, OfferIds>;
}

const offerRows = usableRows(providerRow).default([]).catch([]);
const countryOffers = z.object({
  link: z
    .url({ protocol: /^https?$/, normalize: true })
    .nullable()
    .catch(null),
  flatrate: offerRows,
  free: offerRows,
  ads: offerRows,
  rent: offerRows,
  buy: offerRows,
});

const serviceIds = (rows: ProviderRow[]): string[] => [...new Set(rows.map((row) => row.service.id))];

export const worldOffersAnswer: z.ZodType<WorldOffers> = z
  .object({ results: z.record(z.string(), countryOffers.nullable().catch(null)) })
  .transform(({ results }) => {
    const offers: WorldOffers['offers'] = {};
    const rows: ProviderRow[] = [];
    let watchPage: string | null = null;
    for (const [country, offered] of Object.entries(results)) {
      if (!offered || !countrySchema.safeParse(country).success) continue;
      const { link, flatrate, free, ads, rent, buy } = offered;
      const stream = [...flatrate, ...free, ...ads];
      offers[country] = { stream: serviceIds(stream), rent: serviceIds(rent), buy: serviceIds(buy) };
      rows.push(...stream, ...rent, ...buy);
      watchPage ??= link?.split('?')[0] ?? null;
    }
    return { watchPage, providers: groupProviders(rows), offers };
  });

/** A service with its place in a country's list: lower is more popular. */
export interface PlacedService extends Provider {
  place: number;
}

const providerList = z.object({ results: usableRows(providerRow) });

export function servicesAnswer(country: string): z.ZodType<{ services: PlacedService[] }> {
  const placeOf = (row: ProviderRow): number => row.display_priorities?.[country] ?? row.display_priority;
  return providerList.transform(({ results }) => {
    const rows = results
      .filter((row) => !SHOP_IDS.has(row.provider_id))
      .filter((row) => !row.display_priorities || country in row.display_priorities)
      .sort((a, b) => placeOf(a) - placeOf(b));
    const places = new Map(rows.toReversed().map((row) => [row.service.id, placeOf(row)]));
    return {
      services: groupProviders(rows).map((service) => ({
        ...service,
        place: places.get(service.id) ?? LAST_PLACE,
      })),
    };
  });
}

// Some of TMDB's own names are misspelt or long out of date.
const countryNames = new Intl.DisplayNames('en', { type: 'region' });
const countryRow = z
  .object({ iso_3166_1: countrySchema })
  .transform(({ iso_3166_1: code }) => ({ code, name: countryNames.of(code) ?? code }));

export const countriesAnswer: z.ZodType<{ countries: OfferCountry[] }> = z
  .object({ results: usableRows(countryRow) })
  .transform(({ results }) => ({ countries: results.sort((a, b) => a.name.localeCompare(b.name, 'en')) }));
