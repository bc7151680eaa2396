import { peopleEndpoints, requestFor, type AnswerOf, type InputOf, type PeoplePage } from '@reelbout/core';
import { api } from './api';

const { search, profile, canon, order } = peopleEndpoints;

/** On every read that a follow or a block can change. */
export const PEOPLE_TAG = 'People';

export type PeopleSource =
  { list: 'followers' | 'following'; handle: string } | { list: 'requests' | 'blocked' };

export const peopleApi = api.enhanceEndpoints({ addTagTypes: [PEOPLE_TAG] }).injectEndpoints({
  endpoints: (build) => ({
    searchPeople: build.query<AnswerOf<typeof search>, InputOf<typeof search>>({
      query: (input) => requestFor(search, input),
      providesTags: [PEOPLE_TAG],
    }),
    profile: build.query<AnswerOf<typeof profile>, InputOf<typeof profile>>({
      query: (input) => requestFor(profile, input),
      providesTags: [PEOPLE_TAG],
    }),
    memberCanon: build.query<AnswerOf<typeof canon>, InputOf<typeof canon>>({
      query: (input) => requestFor(canon, input),
    }),
    memberOrder: build.query<AnswerOf<typeof order>, InputOf<typeof order>>({
      query: (input) => requestFor(order, input),
    }),
    peoplePages: build.infiniteQuery<PeoplePage, PeopleSource, { cursor?: number }>({
      infiniteQueryOptions: {
        initialPageParam: {},
        getNextPageParam: ({ cursor }) => (cursor === null ? null : { cursor }),
      },
      query: ({ queryArg: { list, ...owner }, pageParam }) =>
        requestFor(peopleEndpoints[list], { ...owner, ...pageParam }),
      providesTags: [PEOPLE_TAG],
    }),
  }),
});
