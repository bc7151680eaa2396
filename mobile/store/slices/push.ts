import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PushPermission } from '../../services/pushService';
import type { AppThunk } from '../types';
import { showToast } from './toast';

/** Empty until the PushService has answered, and so for good in a build that has none. */
interface PushState {
  permission?: PushPermission;
  token?: string;
}

export const pushSlice = createSlice({
  name: 'push',
  initialState: {} as PushState,
  reducers: { registered: (_state, { payload }: PayloadAction<PushState>) => payload },
  selectors: {
    selectPushPermission: (state) => state.permission,
    selectPushToken: (state) => state.token,
  },
});

export const { selectPushPermission, selectPushToken } = pushSlice.selectors;

export function registerForPush({ ask }: { ask: boolean }): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { push }) => {
    try {
      if (push) dispatch(pushSlice.actions.registered(await push.register({ ask })));
    } catch {
      // A check that nobody asked for runs again on the next return to the app.
      if (ask) dispatch(showToast({ text: "Alerts couldn't be turned on. Try again later.", tone: 'error' }));
    }
  };
}
