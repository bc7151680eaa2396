import * as z from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { countrySchema, titleCardSchema, titleIdSchema, trailerSchema } from '../titles/title';

const trailerCardSchema = titleCardSchema.extend({ trailers: z.array(trailerSchema) });
export type TrailerCard = z.infer<typeof trailerCardSchema>;

/** Ids of the answer's `titles`, or null when the section could not be loaded. */
const section = z.array(titleIdSchema).nullable();
const sectionsSchema = z.object({ trending: section, theaters: section, trailers: section });
export type DiscoverSection = keyof z.infer<typeof sectionsSchema>;

const discoverPageSchema = z.object({
  titles: z.array(trailerCardSchema),
  sections: sectionsSchema,
  /** True when TMDB failed and a section comes from an expired copy. */
  stale: z.boolean(),
});
export type DiscoverPage = z.infer<typeof discoverPageSchema>;

export const discoverEndpoints = {
  page: defineEndpoint({
    method: 'GET',
    path: '/discover',
    summary: "Today's trending titles, one country's films in theaters, and their newest trailers",
    access: 'anyone',
    input: z.object({ country: countrySchema.default('US') }),
    answer: discoverPageSchema,
  }),
};
