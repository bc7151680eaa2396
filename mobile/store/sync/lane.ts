import type { ApiFailure } from '../../services/http';
import type { AppDispatch, RootState, StoreTools } from '../types';

/** One run's hold on the store. Once other data has been opened, `dispatch` throws, which ends the run. */
export interface Run {
  dispatch: AppDispatch;
  getState: () => RootState;
  tools: StoreTools;
}

/** Sends or fetches until nothing is left, or gives the failure that stopped it. */
export type Lane = (run: Run) => Promise<ApiFailure | undefined>;
