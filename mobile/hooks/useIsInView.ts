import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAppSelector } from '../store/hooks';
import { selectLocked } from '../store/slices/lock';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether this screen is in front and the app is neither in the background nor locked. */
export function useIsInView(): boolean {
  const inForeground = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  const locked = useAppSelector(selectLocked);
  return useIsFocused() && inForeground && !locked;
}
