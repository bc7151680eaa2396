import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const GUEST = 'guest';

interface OpenedData {
  owner: string;
  slices: Record<string, unknown>;
  unreadable: boolean;
}

export const savingSlice = createSlice({
  name: 'saving',
  /** `owner` is whose data is open: the guest's, or an account's by its uid. */
  initialState: { owner: GUEST, failing: false, unreadable: false },
  reducers: {
    savedDataOpened(state, { payload }: PayloadAction<OpenedData>) {
      state.owner = payload.owner;
      state.unreadable = payload.unreadable;
    },
    saveEnded(state, { payload }: PayloadAction<{ failed: boolean }>) {
      state.failing = payload.failed;
    },
    unreadableDataAcknowledged(state) {
      state.unreadable = false;
    },
  },
  selectors: { selectOwner: (state) => state.owner },
});

export const { savedDataOpened, saveEnded, unreadableDataAcknowledged } = savingSlice.actions;
export const { selectOwner } = savingSlice.selectors;
