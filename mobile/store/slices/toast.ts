import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { savedDataOpened } from './saving';

export interface Toast {
  text: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    showToast: (_state, { payload }: PayloadAction<Toast>) => payload,
    hideToast: () => null,
  },
  // A toast's action, such as Undo, must not act on the next owner's data.
  extraReducers: (builder) => builder.addCase(savedDataOpened, () => null),
});

export const { showToast, hideToast } = toastSlice.actions;
