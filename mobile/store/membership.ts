import type { User } from '@reelbout/core';
import { selectSignedIn, selectUser } from './slices/session';
import type { RootState } from './types';

/** Null for the guest, and for an account whose session has ended. */
export const selectSignedInUser = (state: RootState): User | null =>
  selectSignedIn(state) ? selectUser(state) : null;

/** Signed in, with a finished profile. */
export const selectIsMember = (state: RootState): boolean => Boolean(selectSignedInUser(state)?.handle);

export const selectNeedsProfile = (state: RootState): boolean => selectSignedInUser(state)?.handle === null;
