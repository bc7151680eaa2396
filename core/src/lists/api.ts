import * as z from 'zod';
import { defineChannel } from '../api/channel';
import { defineEndpoint } from '../api/endpoint';
import { noFields, textLine, uuidSchema } from '../api/fields';
import { VOTE_RESULTS } from '../ranking/vote';
import { titleIdSchema } from '../titles/title';
import {
  inviteSchema,
  listKindSchema,
  listNameSchema,
  listSummarySchema,
  listUpdateSchema,
  MAX_LIST_TITLES,
  sharedListSchema,
} from './list';

/** Loose, so that a mangled link is reported as a dead one. */
export const inviteCodeSchema = textLine(100).toLowerCase();

const listVoteSchema = z.object({
  voteId: uuidSchema,
  leftId: titleIdSchema,
  rightId: titleIdSchema,
  result: z.enum(VOTE_RESULTS),
});
export type ListVote = z.infer<typeof listVoteSchema>;

const inList = z.object({ id: uuidSchema });

export const listEndpoints = {
  index: defineEndpoint({
    method: 'GET',
    path: '/lists',
    summary: "The member's shared lists, the one joined last first",
    access: 'member',
    input: noFields,
    answer: z.object({ lists: z.array(listSummarySchema) }),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/lists',
    summary: 'Makes a shared list. Sending it again changes nothing',
    access: 'member',
    input: inList.extend({ name: listNameSchema, kind: listKindSchema }),
    answer: sharedListSchema,
  }),
  read: defineEndpoint({
    method: 'GET',
    path: '/lists/:id',
    summary: "A list with its titles and every member's scores, to its members only",
    access: 'member',
    input: inList,
    answer: sharedListSchema,
  }),
  rename: defineEndpoint({
    method: 'PATCH',
    path: '/lists/:id',
    summary: 'Renames a list, for its owner',
    access: 'member',
    input: inList.extend({ name: listNameSchema }),
    answer: noFields,
  }),
  delete: defineEndpoint({
    method: 'DELETE',
    path: '/lists/:id',
    summary: 'Deletes a list with all its votes, for its owner',
    access: 'member',
    input: inList,
    answer: noFields,
  }),
  invite: defineEndpoint({
    method: 'GET',
    path: '/invites/:inviteCode',
    summary: 'The list that an invite leads to',
    access: 'anyone',
    input: z.object({ inviteCode: inviteCodeSchema }),
    answer: inviteSchema,
  }),
  renewInvite: defineEndpoint({
    method: 'POST',
    path: '/lists/:id/invite',
    summary: 'Replaces the invite code, for the owner',
    access: 'member',
    input: inList,
    answer: z.object({ inviteCode: z.string() }),
  }),
  join: defineEndpoint({
    method: 'POST',
    path: '/lists/:id/join',
    summary: 'Joins a list. Joining twice changes nothing',
    access: 'member',
    input: inList.extend({ inviteCode: inviteCodeSchema }),
    answer: sharedListSchema,
  }),
  leave: defineEndpoint({
    method: 'POST',
    path: '/lists/:id/leave',
    summary: 'Leaves a list. An owner hands it to its longest-standing member',
    access: 'member',
    input: inList,
    answer: noFields,
  }),
  removeMember: defineEndpoint({
    method: 'DELETE',
    path: '/lists/:id/members/:uid',
    summary: 'Removes a member with their votes and bars them from the current invite, for the owner',
    access: 'member',
    input: inList.extend({ uid: uuidSchema }),
    answer: noFields,
  }),
  addTitles: defineEndpoint({
    method: 'POST',
    path: '/lists/:id/titles',
    summary: "Adds titles of the list's kind: all of them, or none",
    access: 'member',
    input: inList.extend({
      titleIds: z
        .array(titleIdSchema)
        .max(MAX_LIST_TITLES, `A list holds at most ${MAX_LIST_TITLES} titles.`),
    }),
    answer: noFields,
  }),
  removeTitle: defineEndpoint({
    method: 'DELETE',
    path: '/lists/:id/titles/:titleId',
    summary: 'Removes a title, for whoever added it or the owner. Its votes rest until it is added again',
    access: 'member',
    input: inList.extend({ titleId: titleIdSchema }),
    answer: noFields,
  }),
  markSeen: defineEndpoint({
    method: 'PUT',
    path: '/lists/:id/titles/:titleId/seen',
    summary: 'Says whether the member has seen a title. While they have not, their votes on it rest',
    access: 'member',
    input: inList.extend({ titleId: titleIdSchema, seen: z.boolean() }),
    answer: noFields,
  }),
  myVotes: defineEndpoint({
    method: 'GET',
    path: '/lists/:id/votes',
    summary: "The member's own votes in a list, oldest first",
    access: 'member',
    input: inList,
    answer: z.object({ votes: z.array(listVoteSchema) }),
  }),
  vote: defineEndpoint({
    method: 'POST',
    path: '/lists/:id/votes',
    summary: "Votes on two of a list's titles. Sending it again changes nothing",
    access: 'member',
    input: inList
      .extend(listVoteSchema.shape)
      .refine((vote) => vote.leftId !== vote.rightId, 'A vote needs two different titles.'),
    answer: noFields,
  }),
  undoVote: defineEndpoint({
    method: 'DELETE',
    path: '/lists/:id/votes/:voteId',
    summary: "Takes back one of the member's own votes",
    access: 'member',
    input: inList.extend({ voteId: uuidSchema }),
    answer: noFields,
  }),
};

/** Keyed by the list's `feedKey`. */
export const listChannel = defineChannel({ name: 'list', key: uuidSchema, message: listUpdateSchema });
