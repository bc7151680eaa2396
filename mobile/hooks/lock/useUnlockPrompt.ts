import { useEffect } from 'react';
import { AppState, Keyboard } from 'react-native';
import { useAppStore } from '../../store/hooks';
import { selectLock, unlock } from '../../store/slices/lock';

/**
 * Prompts once, as soon as the app is in front, and gives the way to prompt again. Android's
 * passcode screen sends the app to the background, so prompting on every return would never end.
 */
export function useUnlockPrompt(): () => void {
  const { dispatch, getState } = useAppStore();
  useEffect(() => {
    Keyboard.dismiss();
    let prompted = selectLock(getState()).prompting;
    const promptIfInFront = (): void => {
      if (prompted || AppState.currentState !== 'active') return;
      prompted = true;
      void dispatch(unlock());
    };
    promptIfInFront();
    const watch = AppState.addEventListener('change', promptIfInFront);
    return () => watch.remove();
  }, [dispatch, getState]);
  return () => void dispatch(unlock());
}
