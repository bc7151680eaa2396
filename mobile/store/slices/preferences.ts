import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Preferences {
  /** Null until the user chooses; the device's own country applies till then. */
  country: string | null;
  /** Ids of the user's streaming services. */
  services: string[];
}

const initialState: Preferences = { country: null, services: [] };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
