import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether this screen is in front and the app is not in the background. */
export function useIsInView(): boolean {
  const inForeground = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  return useIsFocused() && inForeground;
}
