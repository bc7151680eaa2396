import { digestOf } from './chance';

export const COUNTRIES = ['US', 'GB', 'CA', 'AU', 'DE', 'FR', 'ES', 'IT', 'BR', 'MX', 'IN', 'JP'];
export const OFFER_KINDS = ['flatrate', 'free', 'ads', 'rent', 'buy'] as const;

/** One country's offers, as TMDB provider ids. */
export type CountryOffers = Partial<Record<(typeof OFFER_KINDS)[number], number[]>>;
export type OffersByCountry = Partial<Record<string, CountryOffers>>;

export interface CatalogueProvider {
  id: number;
  name: string;
  kind: 'flatrate' | 'free' | 'ads' | 'shop';
  countries: string[];
  /** The provider whose titles this plan also carries. */
  planOf?: number;
}

const PRIME_COUNTRIES = ['US', 'GB', 'DE', 'JP'];
const outside = (countries: string[]): string[] => COUNTRIES.filter((code) => !countries.includes(code));

/** In order of display priority. */
export const PROVIDERS: CatalogueProvider[] = [
  { id: 8, name: 'Netflix', kind: 'flatrate', countries: COUNTRIES },
  { id: 9, name: 'Amazon Prime Video', kind: 'flatrate', countries: PRIME_COUNTRIES },
  { id: 119, name: 'Amazon Prime Video', kind: 'flatrate', countries: outside(PRIME_COUNTRIES) },
  { id: 337, name: 'Disney Plus', kind: 'flatrate', countries: outside(['IN']) },
  { id: 1899, name: 'HBO Max', kind: 'flatrate', countries: outside(['CA', 'IN', 'JP']) },
  { id: 350, name: 'Apple TV', kind: 'flatrate', countries: COUNTRIES },
  { id: 15, name: 'Hulu', kind: 'flatrate', countries: ['US'] },
  { id: 531, name: 'Paramount Plus', kind: 'flatrate', countries: outside(['US', 'IN', 'JP']) },
  { id: 2303, name: 'Paramount Plus Premium', kind: 'flatrate', countries: ['US'] },
  { id: 386, name: 'Peacock Premium', kind: 'flatrate', countries: ['US'] },
  { id: 38, name: 'BBC iPlayer', kind: 'free', countries: ['GB'] },
  { id: 230, name: 'Crave', kind: 'flatrate', countries: ['CA'] },
  { id: 21, name: 'Stan', kind: 'flatrate', countries: ['AU'] },
  { id: 2336, name: 'JioHotstar', kind: 'flatrate', countries: ['IN'] },
  { id: 11, name: 'MUBI', kind: 'flatrate', countries: COUNTRIES },
  { id: 73, name: 'Tubi TV', kind: 'ads', countries: ['US', 'CA', 'AU', 'MX'] },
  { id: 1796, name: 'Netflix Standard with Ads', kind: 'flatrate', countries: outside(['IN']), planOf: 8 },
  { id: 2100, name: 'Amazon Prime Video with Ads', kind: 'flatrate', countries: PRIME_COUNTRIES, planOf: 9 },
  { id: 2616, name: 'Paramount Plus Essential', kind: 'flatrate', countries: ['US'], planOf: 2303 },
  { id: 2, name: 'Apple TV Store', kind: 'shop', countries: COUNTRIES },
  { id: 10, name: 'Amazon Video', kind: 'shop', countries: COUNTRIES },
  { id: 3, name: 'Google Play Movies', kind: 'shop', countries: COUNTRIES },
];

export const logoPathOf = ({ id }: CatalogueProvider): string => `/logo-${id}.jpg`;

const SHOPS = PROVIDERS.filter(({ kind }) => kind === 'shop').map(({ id }) => id);

function streamingOffersIn(country: string): CountryOffers[] {
  const local = PROVIDERS.filter(({ kind, countries }) => kind !== 'shop' && countries.includes(country));
  return local
    .filter(({ planOf }) => !planOf)
    .map(({ id, kind }) => ({
      [kind]: local.filter((plan) => (plan.planOf ?? plan.id) === id).map((plan) => plan.id),
    }));
}

const STREAMING_OFFERS = COUNTRIES.map(streamingOffersIn);
const SHARE_WITHOUT_OFFERS = 0.08;
const SHARE_NOT_STREAMING = 0.22;

/** Made-up offers, the same on every run. A country with none is absent, as on TMDB. */
export function inventOffers(titleId: string): OffersByCountry {
  const dice = digestOf(`watch ${titleId}`);
  const offers: OffersByCountry = {};
  COUNTRIES.forEach((country, index) => {
    const roll = dice[index] / 256;
    if (roll < SHARE_WITHOUT_OFFERS) return;
    const services = STREAMING_OFFERS[index];
    const place = (roll - SHARE_NOT_STREAMING) / (1 - SHARE_NOT_STREAMING);
    // Squaring gives the big services the most titles.
    const streaming = place < 0 ? {} : services[Math.floor(place ** 2 * services.length)];
    offers[country] = { ...streaming, rent: SHOPS, buy: SHOPS };
  });
  return offers;
}
