import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { v4 as uuid } from 'uuid';
import type { AppThunk } from '../types';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {} as { id?: string },
  reducers: { deviceNamed: (_state, { payload }: PayloadAction<string>) => ({ id: payload }) },
  selectors: { selectDeviceId: (state) => state.id },
});

export const { selectDeviceId } = deviceSlice.selectors;

/** A random id, made at the first poll vote and kept whoever signs in or out. */
export function ensureDeviceId(): AppThunk<string> {
  return (dispatch, getState) =>
    selectDeviceId(getState()) ?? dispatch(deviceSlice.actions.deviceNamed(uuid())).payload;
}
