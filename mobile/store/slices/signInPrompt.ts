import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { selectIsMember } from '../membership';
import type { AppThunk } from '../types';

/** Held here, since signing in can unmount the component that asked. */
interface SignInPrompt {
  reason: string;
  openSignIn: () => void;
  /** What the guest was about to do. */
  action: () => void;
  accepted?: boolean;
}

export const signInPromptSlice = createSlice({
  name: 'signInPrompt',
  initialState: null as SignInPrompt | null,
  reducers: {
    promptShown: (_state, { payload }: PayloadAction<SignInPrompt>) => payload,
    promptAccepted: (state) => state && { ...state, accepted: true },
    promptDropped: () => null,
  },
});

export const { promptAccepted, promptDropped } = signInPromptSlice.actions;

export function actAsMember(prompt: SignInPrompt): AppThunk {
  return (dispatch, getState) => {
    if (selectIsMember(getState())) prompt.action();
    else dispatch(signInPromptSlice.actions.promptShown(prompt));
  };
}

export function carryOnAfterSignIn(): AppThunk {
  return (dispatch, getState) => {
    const prompt = getState().signInPrompt;
    dispatch(promptDropped());
    prompt?.action();
  };
}
