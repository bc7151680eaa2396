import * as z from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { noFields, textLine } from '../api/fields';
import { countrySchema, titleCardSchema, titleDetailsSchema, titleIdSchema } from './title';

export const MAX_SEARCH_LENGTH = 100;

/** True when TMDB failed and the answer comes from an expired copy. */
const stale = z.boolean();

export const titleListSchema = z.object({ titles: z.array(titleCardSchema), stale });
export type TitleList = z.infer<typeof titleListSchema>;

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
    summary: 'This week’s trending films and shows',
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
    summary: 'A title with its trailers and one country’s offers',
    access: 'anyone',
    input: z.object({ id: titleIdSchema, country: countrySchema.default('US') }),
    answer: titleDetailsSchema.extend({ stale }),
  }),
};

export const IMAGE_SIZES = ['w92', 'w154', 'w185', 'w342', 'w500', 'w780', 'w1280'] as const;
export type ImageSize = (typeof IMAGE_SIZES)[number];

/** Images come through our server, so TMDB never learns a user's address or titles. */
export function imageUrl(serverUrl: string, size: ImageSize, path: string): string {
  return `${serverUrl}/api/images/${size}${path}`;
}
