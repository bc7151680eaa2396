import { requestFor, titleEndpoints, type AnswerOf, type InputOf } from '@reelbout/core';
import { api } from './api';

const { search, trending, wellKnown, details } = titleEndpoints;

export const titlesApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchTitles: build.query<AnswerOf<typeof search>, InputOf<typeof search>>({
      query: (input) => requestFor(search, input),
    }),
    trendingTitles: build.query<AnswerOf<typeof trending>, void>({
      query: () => requestFor(trending, {}),
    }),
    wellKnownTitles: build.query<AnswerOf<typeof wellKnown>, InputOf<typeof wellKnown>>({
      query: (input) => requestFor(wellKnown, input),
    }),
    titleDetails: build.query<AnswerOf<typeof details>, InputOf<typeof details>>({
      query: (input) => requestFor(details, input),
    }),
  }),
});
