import * as z from 'zod';
import { defineChannel, defineEndpoint, instantSchema, noFields } from '../api';
import { titleIdSchema } from '../titles';
import { roundCountsSchema } from './bracket';
import { showdownPickSchema, showdownSchema } from './showdown';
import { weekIdSchema } from './weeks';

export const ALREADY_VOTED_IN_MATCH = "You've already voted in this match.";

export const showdownEndpoints = {
  current: defineEndpoint({
    method: 'GET',
    path: '/showdown',
    summary: "This week's Showdown, or else the last one",
    access: 'anyone',
    input: noFields,
    answer: z.object({ showdown: showdownSchema.nullable(), serverTime: instantSchema }),
  }),
  read: defineEndpoint({
    method: 'GET',
    path: '/showdown/:id',
    summary: "A week's Showdown, once it has opened",
    access: 'anyone',
    input: z.object({ id: weekIdSchema }),
    answer: showdownSchema,
  }),
  vote: defineEndpoint({
    method: 'POST',
    path: '/showdown/:id/vote',
    summary: 'Votes once in a match of the open round',
    access: 'member',
    input: showdownPickSchema.extend({
      id: weekIdSchema,
      /** With it, the vote is refused if the operator has since put another title on that side. */
      titleId: titleIdSchema.optional(),
    }),
    answer: showdownSchema,
  }),
};

/** The counts of every round so far. */
export const showdownChannel = defineChannel({
  name: 'showdown',
  key: weekIdSchema,
  message: z.object({ counts: z.array(roundCountsSchema) }),
});
