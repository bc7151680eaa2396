import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@reelbout/core';
import type { AppThunk } from '../types';

export interface Session {
  /** The account whose data is open, or null for the guest. */
  user: User | null;
  /** Null for the guest, and once the server has refused it. Saved only in the token vault. */
  token: string | null;
}

export const GUEST_SESSION: Session = { user: null, token: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: GUEST_SESSION,
  reducers: {
    tokenChanged(state, { payload }: PayloadAction<string | null>) {
      state.token = payload;
    },
    userChanged(state, { payload }: PayloadAction<User>) {
      if (JSON.stringify(state.user) !== JSON.stringify(payload)) state.user = payload;
    },
  },
  selectors: {
    selectUser: (state) => state.user,
    selectToken: (state) => state.token,
    selectSignedIn: (state) => state.token !== null,
  },
});

export const { tokenChanged, userChanged } = sessionSlice.actions;
export const { selectUser, selectToken, selectSignedIn } = sessionSlice.selectors;

/** Takes in the account as the server gave it, unless someone else's data is open by now. */
export function userReceived(user: User): AppThunk {
  return (dispatch, getState) => {
    if (selectUser(getState())?.uid === user.uid) dispatch(userChanged(user));
  };
}
