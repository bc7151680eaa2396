import { createSlice } from '@reduxjs/toolkit';
import { voteCast } from './votes';

export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState: { finished: false },
  reducers: { onboardingFinished: () => ({ finished: true }) },
  // Someone who came in by a link can start ranking without ever seeing the grid.
  extraReducers: (builder) =>
    builder.addCase(voteCast, (state) => {
      state.finished = true;
    }),
});

export const { onboardingFinished } = onboardingSlice.actions;
