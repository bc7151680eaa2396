import { discoverEndpoints, requestFor, type AnswerOf, type InputOf } from '@reelbout/core';
import { api } from './api';

const { page } = discoverEndpoints;

export const discoverApi = api.injectEndpoints({
  endpoints: (build) => ({
    discoverPage: build.query<AnswerOf<typeof page>, InputOf<typeof page>>({
      query: (input) => requestFor(page, input),
    }),
  }),
});
