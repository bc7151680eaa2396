import * as z from 'zod';
import { serviceIdsSchema } from '../accounts/user';
import { defineEndpoint } from '../api/endpoint';
import { countrySchema, titleCardSchema, titleIdSchema } from '../titles/title';

export const MAX_SEEDS = 12;
export const MAX_ASKED_GENRES = 3;
export const MAX_CANDIDATE_PAGE = 500;

const candidateSchema = titleCardSchema.extend({
  /** The seeds for which TMDB recommends it. */
  similarTo: z.array(titleIdSchema),
  /** True when it is known to stream on one of the services. False may also mean unknown. */
  onServices: z.boolean(),
});
export type Candidate = z.infer<typeof candidateSchema>;

const candidatePageSchema = z.object({
  candidates: z.array(candidateSchema),
  more: z.boolean(),
  /** True when TMDB failed, so that the page is old or incomplete. */
  stale: z.boolean(),
});
export type CandidatePage = z.infer<typeof candidatePageSchema>;

const candidateQuerySchema = z.object({
  seeds: z.array(titleIdSchema).max(MAX_SEEDS).default([]),
  genres: z.array(z.int32()).max(MAX_ASKED_GENRES).default([]),
  country: countrySchema.default('US'),
  services: serviceIdsSchema.default([]),
  page: z.int().min(1).max(MAX_CANDIDATE_PAGE).default(1),
});
export type CandidateQuery = z.infer<typeof candidateQuerySchema>;

export const watchEndpoints = {
  // A POST, so that seeds stay out of the addresses that proxies log.
  candidates: defineEndpoint({
    method: 'POST',
    path: '/watch/candidates',
    summary: 'A page of titles for the device to choose recommendations from',
    access: 'anyone',
    input: candidateQuerySchema,
    answer: candidatePageSchema,
  }),
};
