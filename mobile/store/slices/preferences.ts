import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@reelbout/core';
import { userChanged } from './session';

export const PREFERENCE_NAMES = ['country', 'services'] as const;

export interface Preferences {
  /** Null until the user chooses; the device's own country applies till then. */
  country: string | null;
  /** Ids of the user's streaming services. */
  services: string[];
  /** The choices made here that the server has not acknowledged. */
  unsent: (typeof PREFERENCE_NAMES)[number][];
}

export interface PreferenceChange {
  country?: string;
  services?: string[];
}

const initialState: Preferences = { country: null, services: [], unsent: [] };

const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

export function withChange(state: Preferences, change: PreferenceChange): Preferences {
  return {
    country: change.country ?? state.country,
    services: change.services ?? state.services,
    unsent: PREFERENCE_NAMES.filter((name) => change[name] !== undefined || state.unsent.includes(name)),
  };
}

/** The account's choices, except where a change made here is still on its way. */
export function withUser(state: Preferences = initialState, user: User): Preferences {
  const { country, services, unsent } = state;
  const next = {
    country: unsent.includes('country') ? country : user.country,
    services: unsent.includes('services') ? services : user.services,
    unsent,
  };
  return isSame(next, state) ? state : next;
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    /** Applies at once, and syncs for a member. */
    changePreferences: (state, { payload }: PayloadAction<PreferenceChange>) =>
      withChange(original(state) as Preferences, payload),
    preferencesAcknowledged(state, { payload: sent }: PayloadAction<PreferenceChange>) {
      const unsent = state.unsent.filter((name) => !isSame(state[name], sent[name]));
      if (unsent.length < state.unsent.length) state.unsent = unsent;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(userChanged, (state, { payload }) => withUser(original(state), payload)),
});

export const { changePreferences, preferencesAcknowledged } = preferencesSlice.actions;
