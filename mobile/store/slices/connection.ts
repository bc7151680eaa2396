import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Offline means that the last call got no answer from our server. */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { offline: false },
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<{ offline: boolean }>) {
      state.offline = payload.offline;
    },
  },
  selectors: { selectOffline: (state) => state.offline },
});

export const { connectionChanged } = connectionSlice.actions;
export const { selectOffline } = connectionSlice.selectors;
