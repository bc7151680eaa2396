import { useFonts } from 'expo-font';
import { addNetworkStateListener } from 'expo-network';
import { useCallback, useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { fontFiles } from '../constants/fontFiles';
import { checkConnection } from '../services/api';
import { watchOtherTabs } from '../services/otherTabs';
import { useAppDispatch, useServices } from '../store/hooks';
import { KEY_PREFIX } from '../store/saving/cabinet';

type Stage = 'loading' | 'failed' | 'ready';

/** Loads the fonts and the saved data, before which no screen is drawn, and starts syncing. */
export function useStartup(): { stage: Stage; retry: () => void } {
  const dispatch = useAppDispatch();
  const { saver, sync } = useServices();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [stage, setStage] = useState<Stage>('loading');

  const open = useCallback((): void => {
    saver.open().then(
      () => setStage('ready'),
      () => setStage('failed'),
    );
  }, [saver]);

  useEffect(() => {
    open();
    // A tab that saved its older state would wipe out the votes cast in another.
    return watchOtherTabs({
      onWrite: (key) => (key === null || key.startsWith(KEY_PREFIX)) && saver.close(),
      onReturn: () => saver.isOpen() || open(),
    });
  }, [open, saver]);

  useEffect(() => {
    const stop = sync.start();
    const subscriptions = [
      AppState.addEventListener('change', (state) => state === 'active' && sync.wake()),
      addNetworkStateListener(({ isConnected }) => (isConnected ? sync.wake() : dispatch(checkConnection()))),
    ];
    return () => {
      stop();
      for (const subscription of subscriptions) subscription.remove();
    };
  }, [dispatch, sync]);

  const canDrawText = fontsLoaded || fontError || Platform.OS === 'web';
  return { stage: canDrawText ? stage : 'loading', retry: open };
}
