import type { User } from '@reelbout/core';
import { api } from '../services/api';
import { onboardingFinished } from './slices/onboarding';
import { GUEST_SESSION, selectUser, tokenChanged, userReceived } from './slices/session';
import { showToast } from './slices/toast';
import type { AppThunk } from './types';

/** Gives true once the change is made. If the device can't save it, says so and gives false. */
function changeOfAccount(change: AppThunk<Promise<void>>): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    try {
      await dispatch(change);
      return true;
    } catch {
      const text = "That couldn't be saved. Free up space on this device, then try again.";
      dispatch(showToast({ text, tone: 'error' }));
      return false;
    }
  };
}

/** Opens the account's data. The guest's, if that was open, moves into it. */
export function signIn({ token, user }: { token: string; user: User }): AppThunk<Promise<boolean>> {
  return changeOfAccount(async (dispatch, getState, { saver, tokens }) => {
    if (selectUser(getState())?.uid === user.uid) {
      await tokens.keep(user.uid, token);
      dispatch(tokenChanged(token));
      // What was read while the session had lapsed was read as a stranger.
      dispatch(api.util.resetApiState());
    } else {
      await saver.changeOwner({ user, token });
    }
    dispatch(userReceived(user));
    dispatch(onboardingFinished());
  });
}

/** Opens an empty guest. The token is revoked once the server answers, and unsent work waits for the account. */
export function signOut(): AppThunk<Promise<boolean>> {
  return changeOfAccount((_dispatch, _getState, { saver }) => saver.changeOwner(GUEST_SESSION));
}
