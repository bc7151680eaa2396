import { showToast } from './slices/toast';
import type { AppThunk } from './types';

/** Removes the local data of account `uid`. Dispatch it only after the server has confirmed the deletion. */
export function eraseDeletedAccount(uid: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { saver }) => {
    try {
      await saver.eraseAccount(uid);
      dispatch(showToast({ text: 'Your account is deleted' }));
    } catch {
      // The token is still in the vault, so the next launch receives `account_deleted` and retries.
      const text = 'Your account is deleted. Restart the app to clear its data from this device.';
      dispatch(showToast({ text, tone: 'error' }));
    }
  };
}
