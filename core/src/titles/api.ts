import * as z from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { noFields, textLine } from '../api/fields';
import {
  countrySchema,
  imagePathSchema,
  providerSchema,
  titleCardSchema,
  titleDetailsSchema,
  titleIdSchema,
} from './title';

export const MAX_SEARCH_LENGTH = 100;
export const MAX_LOOKUP_TITLES = 300;

export const IMAGE_SIZES = ['w92', 'w154', 'w185', 'w342', 'w500', 'w780', 'w1280'] as const;
export type ImageSize = (typeof IMAGE_SIZES)[number];

/** True when TMDB failed and the answer comes from an expired copy. */
const stale = z.boolean();

export const titleListSchema = z.object({ titles: z.array(titleCardSchema), stale });
export type TitleList = z.infer<typeof titleListSchema>;

const titleLookupSchema = z.object({
  /** In the order asked for. Those whose details could not be loaded have null `offers`. */
  titles: z.array(titleDetailsSchema),
  /** Ids whose details could not be loaded in time. Asking again gets more of them. */
  missing: z.array(titleIdSchema),
  /** Ids that TMDB does not have. Those that it once had are in `titles` too, with no offers. */
  gone: z.array(titleIdSchema),
  stale,
});
export type TitleLookup = z.infer<typeof titleLookupSchema>;

const offerCountrySchema = z.object({ code: countrySchema, name: z.string() });
export type OfferCountry = z.infer<typeof offerCountrySchema>;

export const titleEndpoints = {
  search: defineEndpoint({
    method: 'GET',
    path: '/titles/search',
    summary: 'Search films and shows by name',
    access: 'anyone',
    input: z.object({ q: textLine(MAX_SEARCH_LENGTH) }),
    answer: titleListSchema,
  }),
  trending: defineEndpoint({
    method: 'GET',
    path: '/titles/trending',
    summary: "This week's trending films and shows",
    access: 'anyone',
    input: noFields,
    answer: titleListSchema,
  }),
  wellKnown: defineEndpoint({
    method: 'GET',
    path: '/titles/well-known',
    summary: 'A page of widely seen films and shows from several decades, for onboarding',
    access: 'anyone',
    input: z.object({ page: z.coerce.number<number>().int().min(1).max(500).default(1) }),
    answer: titleListSchema.extend({ more: z.boolean() }),
  }),
  details: defineEndpoint({
    method: 'GET',
    path: '/titles/:id',
    summary: "A title with its trailers and one country's offers",
    access: 'anyone',
    input: z.object({ id: titleIdSchema, country: countrySchema.default('US') }),
    answer: titleDetailsSchema.extend({ stale }),
  }),
  lookup: defineEndpoint({
    method: 'POST',
    path: '/titles/lookup',
    summary: "Many titles with their trailers and one country's offers",
    access: 'anyone',
    input: z.object({
      ids: z
        .array(titleIdSchema)
        .max(MAX_LOOKUP_TITLES, `Ask for at most ${MAX_LOOKUP_TITLES} titles at a time.`),
      country: countrySchema.default('US'),
    }),
    answer: titleLookupSchema,
  }),
  countries: defineEndpoint({
    method: 'GET',
    path: '/countries',
    summary: 'The countries that have streaming offers, by name',
    access: 'anyone',
    input: noFields,
    answer: z.object({ countries: z.array(offerCountrySchema), stale }),
  }),
  services: defineEndpoint({
    method: 'GET',
    path: '/services',
    summary: "A country's streaming services, most popular first",
    access: 'anyone',
    input: z.object({ country: countrySchema.default('US') }),
    answer: z.object({ services: z.array(providerSchema), stale }),
  }),
  image: defineEndpoint({
    method: 'GET',
    path: '/images/:size/:file',
    summary: 'A poster, backdrop or logo',
    access: 'anyone',
    input: z.object({
      size: z.enum(IMAGE_SIZES),
      file: z
        .string()
        .refine((file) => imagePathSchema.safeParse(`/${file}`).success, "That is not an image's name."),
    }),
    answer: z.unknown().describe("The image's bytes"),
  }),
};

/** Images come through our server, so TMDB never learns a user's address or titles. */
export function imageUrl(serverUrl: string, size: ImageSize, path: string): string {
  return `${serverUrl}/api/images/${size}${path}`;
}
