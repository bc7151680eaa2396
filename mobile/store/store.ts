import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { api, checkConnection, handleRejectedToken } from '../services/api';
import type { AppServices } from '../services/appServices';
import { createHttpClient } from '../services/http';
import { createLive } from '../services/live';
import { runImports } from './history/importRunner';
import { rootReducer } from './reducer';
import { keepCanonFitted } from './refit';
import { createKeptReads } from './saving/keptReads';
import { createSaver } from './saving/saver';
import { createTokens } from './saving/tokens';
import { createSyncEngine } from './sync/engine';
import { syncOnChanges } from './sync/triggers';
import { settleDoneWrites } from './sync/writes';
import { rememberReceivedTitles } from './titleIntake';
import type { AppDispatch, RootState, StoreTools } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch; tools: StoreTools };

/** Nothing under store/ imports React Native, so the same code runs in Node for tests and benchmarks. */
export function createAppStore(services: AppServices): AppStore {
  const keptReads = createKeptReads(services.storage, services.now);
  const tokens = createTokens(services.tokenVault);
  const tools: StoreTools = {
    ...services,
    http: createHttpClient(services.serverUrl),
    keptReads,
    tokens,
    saver: createSaver({ storage: services.storage, tokens, keptReads }, () => store),
    live: createLive(services.serverUrl, {
      onTokenRejected: (token, errorCode) => store.dispatch(handleRejectedToken(token, errorCode)),
      onUnreachable: () => store.dispatch(checkConnection()),
    }),
    sync: createSyncEngine(() => ({ ...store, tools })),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreTools>({ extra: tools });
  const store = configureStore({
    reducer: rootReducer,
    // Both checks walk the whole state on every action, which can hold 100,000 votes.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: tools }, immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  listeners.startListening({ predicate: () => true, effect: () => tools.saver.noteChange() });
  keepCanonFitted(listeners.startListening);
  runImports(listeners.startListening);
  rememberReceivedTitles(listeners.startListening);
  syncOnChanges(listeners.startListening);
  settleDoneWrites(listeners.startListening);
  return Object.assign(store, { tools });
}
