import * as z from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { rowMatchSchema } from './match';
import { titleCluesSchema } from './rows';

export const MAX_MATCH_ROWS = 100;

export const historyEndpoints = {
  match: defineEndpoint({
    method: 'POST',
    path: '/history/match',
    summary: 'Find the titles that the rows of an imported file mean',
    access: 'anyone',
    input: z.object({
      rows: z
        .array(titleCluesSchema)
        .min(1)
        .max(MAX_MATCH_ROWS, `Send at most ${MAX_MATCH_ROWS} rows at a time.`),
    }),
    /** One for each row, in order. */
    answer: z.object({ matches: z.array(rowMatchSchema) }),
  }),
};
