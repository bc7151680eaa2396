import { useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useAppStateIs(state: AppStateStatus): boolean {
  return useSyncExternalStore(watchAppState, () => AppState.currentState === state);
}
