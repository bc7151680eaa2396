import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The invite that a guest accepted. It is saved, because fetching a sign-in code can close the app. */
export const waitingInviteSlice = createSlice({
  name: 'waitingInvite',
  initialState: { code: null as string | null },
  reducers: {
    inviteAccepted: (_state, { payload }: PayloadAction<string>) => ({ code: payload }),
    inviteSettled(state) {
      state.code = null;
    },
  },
});

export const { inviteAccepted, inviteSettled } = waitingInviteSlice.actions;
