import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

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
});

export const { showToast, hideToast } = toastSlice.actions;
