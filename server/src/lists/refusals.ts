import { ApiError, forbidden, notFound } from '../platform/errors';

export const listGone = (): ApiError => notFound('This list no longer exists.');

export const notAMember = (): ApiError =>
  forbidden("You're not a member of this list. Ask its owner for an invite.");

export const deadInvite = (): ApiError =>
  new ApiError(404, 'dead_invite', "This invite no longer works. Ask the list's owner for a new one.");
