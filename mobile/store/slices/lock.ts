import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { KEY_PREFIX } from '../saving/cabinet';
import type { AppThunk } from '../types';
import { showToast } from './toast';

// The lock is on while this key exists. Its value is never read, so no damage to it can open the app.
const LOCK_KEY = `${KEY_PREFIX}lock`;

interface Lock {
  /** Null until the setting has been read. */
  enabled: boolean | null;
  locked: boolean;
  /** Whether the app has been open since its launch. */
  opened: boolean;
  prompting: boolean;
  lastLink: { url: string } | null;
}

const initialState: Lock = { enabled: null, locked: true, opened: false, prompting: false, lastLink: null };

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    settingRead: (state, { payload: enabled }: PayloadAction<boolean>) => ({
      ...state,
      enabled,
      locked: enabled,
      opened: !enabled,
    }),
    settingSaved: (state, { payload: enabled }: PayloadAction<boolean>) => ({ ...state, enabled }),
    appLeft: (state) => (state.enabled ? { ...state, locked: true } : state),
    linkArrived: (state, { payload: url }: PayloadAction<string>) => ({ ...state, lastLink: { url } }),
    promptOpened: (state) => ({ ...state, prompting: true }),
    promptClosed: (state, { payload }: PayloadAction<{ confirmed: boolean }>) => ({
      ...state,
      ...(payload.confirmed && { locked: false, opened: true }),
      prompting: false,
    }),
  },
  selectors: {
    selectLock: (state) => state,
    selectLocked: (state) => state.locked,
  },
});

const { settingRead, settingSaved, promptOpened, promptClosed } = lockSlice.actions;
export const { appLeft, linkArrived } = lockSlice.actions;
export const { selectLock, selectLocked } = lockSlice.selectors;

export function readLockSetting(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    const enabled = await storage.getAllKeys().then(
      (keys) => keys.includes(LOCK_KEY),
      () => true,
    );
    dispatch(settingRead(enabled));
  };
}

/** Shows the system's prompt, unless it is up already, and says whether the owner passed it. */
export function unlock(reason = 'Unlock Reelbout'): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { lock }) => {
    if (selectLock(getState()).prompting) return false;
    dispatch(promptOpened());
    const confirmed = await lock.confirmOwner(reason).catch(() => false);
    dispatch(promptClosed({ confirmed }));
    return confirmed;
  };
}

export function switchLock(enabled: boolean): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    if (!(await dispatch(unlock(enabled ? 'Turn the lock on' : 'Turn the lock off')))) return;
    try {
      await (enabled ? storage.multiSet([[LOCK_KEY, 'on']]) : storage.multiRemove([LOCK_KEY]));
      dispatch(settingSaved(enabled));
    } catch {
      dispatch(showToast({ text: "The lock wasn't changed. Free up space on this device.", tone: 'error' }));
    }
  };
}
