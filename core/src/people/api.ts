import * as z from 'zod';
import { handleSchema } from '../accounts/user';
import { defineChannel } from '../api/channel';
import { defineEndpoint } from '../api/endpoint';
import { noFields, textLine, uuidSchema } from '../api/fields';
import { MAX_SEARCH_LENGTH } from '../titles/api';
import {
  followStateSchema,
  peoplePageSchema,
  profileSchema,
  reportFormSchema,
  shownEntrySchema,
  votedOrderSchema,
} from './person';

const byHandle = z.object({ handle: handleSchema });
const byFollower = z.object({ followerUid: uuidSchema });
const byFollowee = z.object({ followeeUid: uuidSchema });
const byUid = z.object({ uid: uuidSchema });
const paging = {
  cursor: z.coerce.number<number>('Use the cursor of an earlier page.').int().min(0).optional(),
};

export const peopleEndpoints = {
  search: defineEndpoint({
    method: 'GET',
    path: '/users',
    summary: 'Find members by the start of their handle, or of any word in their name',
    access: 'anyone',
    input: z.object({ q: textLine(MAX_SEARCH_LENGTH) }),
    answer: peoplePageSchema.pick({ people: true }),
  }),
  profile: defineEndpoint({
    method: 'GET',
    path: '/users/:handle',
    summary: 'A profile, as far as I may see it',
    access: 'anyone',
    input: byHandle,
    answer: profileSchema,
  }),
  canon: defineEndpoint({
    method: 'GET',
    path: '/users/:handle/canon',
    summary: "A member's top 100",
    access: 'anyone',
    input: byHandle.extend({ type: z.enum(['film', 'tv', 'all']).default('all') }),
    answer: z.object({ entries: z.array(shownEntrySchema) }),
  }),
  order: defineEndpoint({
    method: 'GET',
    path: '/users/:handle/order',
    summary: 'The order of every title that a member has voted on, to compare on the device',
    access: 'anyone',
    input: byHandle,
    answer: votedOrderSchema,
  }),
  followers: defineEndpoint({
    method: 'GET',
    path: '/users/:handle/followers',
    summary: "A page of a member's followers, newest first",
    access: 'anyone',
    input: byHandle.extend(paging),
    answer: peoplePageSchema,
  }),
  following: defineEndpoint({
    method: 'GET',
    path: '/users/:handle/following',
    summary: 'A page of those whom a member follows, newest first',
    access: 'anyone',
    input: byHandle.extend(paging),
    answer: peoplePageSchema,
  }),
  follow: defineEndpoint({
    method: 'POST',
    path: '/follows',
    summary: 'Follow a public profile, or ask to follow a private one',
    access: 'member',
    input: byFollowee,
    answer: z.object({ state: followStateSchema }),
  }),
  unfollow: defineEndpoint({
    method: 'DELETE',
    path: '/follows/:followeeUid',
    summary: 'Stop following, or cancel my request',
    access: 'member',
    input: byFollowee,
    answer: noFields,
  }),
  requests: defineEndpoint({
    method: 'GET',
    path: '/follows/requests',
    summary: 'A page of those who have asked to follow me, newest first',
    access: 'member',
    input: z.object(paging),
    answer: peoplePageSchema,
  }),
  approve: defineEndpoint({
    method: 'POST',
    path: '/follows/:followerUid/approve',
    summary: 'Approve a request to follow me',
    access: 'member',
    input: byFollower,
    answer: noFields,
  }),
  removeFollower: defineEndpoint({
    method: 'DELETE',
    path: '/followers/:followerUid',
    summary: 'Deny a request, or remove a follower',
    access: 'member',
    input: byFollower,
    answer: noFields,
  }),
  blocked: defineEndpoint({
    method: 'GET',
    path: '/blocks',
    summary: 'A page of those whom I have blocked, newest first',
    access: 'member',
    input: z.object(paging),
    answer: peoplePageSchema,
  }),
  block: defineEndpoint({
    method: 'PUT',
    path: '/blocks/:uid',
    summary: 'End follows both ways, and hide each of us from the other',
    access: 'member',
    input: byUid,
    answer: noFields,
  }),
  unblock: defineEndpoint({
    method: 'DELETE',
    path: '/blocks/:uid',
    summary: 'Lift my block',
    access: 'member',
    input: byUid,
    answer: noFields,
  }),
  report: defineEndpoint({
    method: 'POST',
    path: '/reports',
    summary: 'Report a member to the operator. It replaces my open report of them',
    access: 'member',
    input: reportFormSchema.extend(byUid.shape),
    answer: noFields,
  }),
};

/** Tells a member that their follows, followers, requests or blocks have changed. */
export const peopleChannel = defineChannel({ name: 'people', key: uuidSchema, message: noFields });
