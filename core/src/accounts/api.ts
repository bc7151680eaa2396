import * as z from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { noFields, uuidSchema } from '../api/fields';
import { emailSchema, signInCodeSchema } from './signIn';
import { userChangesSchema, userSchema } from './user';

export const MAX_UPLOAD_MEGABYTES = 10;
/** The side of a stored avatar. */
export const AVATAR_PIXELS = 512;

/** The error code of the 401 response to a token whose `deleteMe` request succeeded. */
export const ACCOUNT_DELETED_ERROR_CODE = 'account_deleted';

export const accountEndpoints = {
  requestCode: defineEndpoint({
    method: 'POST',
    path: '/auth/code',
    summary: 'Mail a sign-in code. The answer is the same for known and unknown addresses',
    access: 'anyone',
    input: z.object({ email: emailSchema }),
    answer: z.object({ requestId: uuidSchema }),
  }),
  verifyCode: defineEndpoint({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Trade a mailed code for a session. The first one makes the account',
    access: 'anyone',
    input: z.object({ requestId: uuidSchema, code: signInCodeSchema }),
    answer: z.object({ token: z.string(), user: userSchema }),
  }),
  signOut: defineEndpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke this session and close its sockets',
    access: 'member',
    input: noFields,
    answer: noFields,
  }),
  me: defineEndpoint({
    method: 'GET',
    path: '/me',
    summary: 'My account',
    access: 'member',
    input: noFields,
    answer: userSchema,
  }),
  updateMe: defineEndpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change any part of my profile and preferences',
    access: 'member',
    input: userChangesSchema,
    answer: userSchema,
  }),
  deleteMe: defineEndpoint({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete my account and its personal data',
    access: 'member',
    input: noFields,
    answer: noFields,
  }),
  uploadAvatar: defineEndpoint({
    method: 'POST',
    path: '/media',
    summary: `Set my avatar from one image of up to ${MAX_UPLOAD_MEGABYTES} MB, sent as multipart/form-data`,
    access: 'member',
    input: noFields,
    answer: z.object({ url: z.string(), user: userSchema }),
  }),
  removeAvatar: defineEndpoint({
    method: 'DELETE',
    path: '/me/avatar',
    summary: 'Remove my avatar',
    access: 'member',
    input: noFields,
    answer: userSchema,
  }),
  media: defineEndpoint({
    method: 'GET',
    path: '/media/:id',
    summary: 'An avatar, to anyone who was given its random id',
    access: 'anyone',
    input: z.object({ id: uuidSchema }),
    answer: z.unknown().describe("The image's bytes"),
  }),
  contact: defineEndpoint({
    method: 'GET',
    path: '/contact',
    summary: "The operator's contact address, if they set one",
    access: 'anyone',
    input: noFields,
    answer: z.object({ email: z.string().nullable() }),
  }),
};

/** Answers carry an avatar's id, so that each device loads it from the address at which it reaches the server. */
export function mediaUrl(serverUrl: string, id: string): string {
  return `${serverUrl}/api/media/${id}`;
}
