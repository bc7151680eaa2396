import { ApiError, notFound } from '../platform/errors';

/** The same for a block as for a missing account, so that it gives neither away. */
export const noSuchMember = (): ApiError => notFound("This profile doesn't exist, or isn't open to you.");

export const notYourself = (): ApiError => new ApiError(400, 'own_profile', "That's your own profile.");
