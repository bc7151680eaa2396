import {
  historyEndpoints,
  requestFor,
  titleCluesSchema,
  type AnswerOf,
  type RowMatch,
  type TitleClues,
} from '@reelbout/core';
import { api } from './api';

const { match } = historyEndpoints;

export const historyApi = api.injectEndpoints({
  endpoints: (build) => ({
    matchRow: build.query<RowMatch, TitleClues>({
      query: (row) => requestFor(match, { rows: [titleCluesSchema.parse(row)] }),
      transformResponse: ({ matches }: AnswerOf<typeof match>) => matches[0],
    }),
  }),
});
