import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import type { AppServices } from '../services/appServices';
import type { Live } from '../services/live';
import type { RootState } from './reducer';
import type { KeptReads } from './saving/keptReads';
import type { Saver } from './saving/saver';
import type { Tokens } from './saving/tokens';
import type { SyncEngine } from './sync/engine';

export type { RootState };

/** The third argument of every thunk. */
export interface StoreTools extends AppServices {
  http: AxiosInstance;
  saver: Saver;
  tokens: Tokens;
  live: Live;
  sync: SyncEngine;
  keptReads: KeptReads;
}

export type AppDispatch = ThunkDispatch<RootState, StoreTools, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreTools, UnknownAction>;
export type Listen = TypedStartListening<RootState, AppDispatch, StoreTools>;
