import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { savedDataOpened } from './saving';

/** Each has its own backoff, so that a limit on one kind of write holds up no other. */
export type LaneName = 'ranking' | 'writes' | 'account';

export interface SyncState {
  /** This device holds every change of the account up to here. */
  cursor: number;
  /** The server's clock less the device's, in milliseconds. */
  clockOffset: number;
  /** Whether a pull has reached the end since this data was opened. */
  caughtUp: boolean;
  /** Why each lane's last attempt failed. */
  holdUps: Partial<Record<LaneName, string>>;
}

export const NEVER_SYNCED: SyncState = { cursor: 0, clockOffset: 0, caughtUp: false, holdUps: {} };

// Smaller differences are the network's delay, and not worth a save.
const CLOCK_TOLERANCE_MS = 500;

export const syncSlice = createSlice({
  name: 'sync',
  initialState: NEVER_SYNCED,
  reducers: {
    cursorMoved(state, { payload }: PayloadAction<{ cursor: number; caughtUp: boolean }>) {
      Object.assign(state, payload);
    },
    clockCompared(state, { payload }: PayloadAction<number>) {
      if (Math.abs(payload - state.clockOffset) > CLOCK_TOLERANCE_MS) state.clockOffset = payload;
    },
    /** The server has less than it once gave us. Votes and marks hear this too, and are all sent again. */
    serverLostChanges: (state) => ({ ...state, cursor: 0, caughtUp: false }),
    laneEnded(state, { payload }: PayloadAction<{ lane: LaneName; holdUp?: string }>) {
      if (payload.holdUp) state.holdUps[payload.lane] = payload.holdUp;
      else delete state.holdUps[payload.lane];
    },
  },
  // What the device could not read, the server gives again.
  extraReducers: (builder) =>
    builder.addCase(savedDataOpened, (state, { payload }) => {
      if (payload.unreadable) state.cursor = 0;
    }),
  selectors: { selectClockOffset: (state) => state.clockOffset },
});

export const { clockCompared, cursorMoved, laneEnded, serverLostChanges } = syncSlice.actions;
export const { selectClockOffset } = syncSlice.selectors;
