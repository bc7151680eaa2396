import { listEndpoints, requestFor, type AnswerOf, type InputOf } from '@reelbout/core';
import type { AppDispatch } from '../store/types';
import { sheetFor, withLookup, type FactSheet } from '../store/watch/factSheet';
import { api } from './api';
import { PEOPLE_TAG } from './peopleApi';
import { lookUpTitles } from './watchApi';

const { index, read, myVotes, invite } = listEndpoints;

export const listTags = {
  index: 'ListIndex',
  list: (id: string) => ({ type: 'List', id }) as const,
  votes: (id: string) => ({ type: 'ListVotes', id }) as const,
} as const;

export const listsApi = api
  .enhanceEndpoints({ addTagTypes: ['ListIndex', 'List', 'ListVotes', PEOPLE_TAG] })
  .injectEndpoints({
    endpoints: (build) => ({
      myLists: build.query<AnswerOf<typeof index>, void>({
        query: () => requestFor(index, {}),
        providesTags: [listTags.index],
      }),
      sharedList: build.query<AnswerOf<typeof read>, InputOf<typeof read>>({
        query: (input) => requestFor(read, input),
        providesTags: (_list, _failure, { id }) => [listTags.list(id), PEOPLE_TAG],
      }),
      myListVotes: build.query<AnswerOf<typeof myVotes>, InputOf<typeof myVotes>>({
        query: (input) => requestFor(myVotes, input),
        providesTags: (_votes, _failure, { id }) => [listTags.votes(id)],
      }),
      listInvite: build.query<AnswerOf<typeof invite>, InputOf<typeof invite>>({
        query: (input) => requestFor(invite, input),
      }),
      listOffers: build.query<{ sheet: FactSheet; stale: boolean }, { titleIds: string[]; country: string }>({
        // The server goes on fetching what it missed, so asking again helps while that makes headway.
        async queryFn({ titleIds, country }, { dispatch }) {
          let sheet = sheetFor(country, undefined);
          for (let ids = titleIds; ;) {
            const { data, error } = await (dispatch as AppDispatch)(lookUpTitles(ids, country));
            if (error) return { error };
            sheet = withLookup(sheet, data, 0);
            if (data.stale || [0, ids.length].includes(data.missing.length))
              return { data: { sheet, stale: data.missing.length > 0 } };
            ids = data.missing;
          }
        },
      }),
    }),
  });
