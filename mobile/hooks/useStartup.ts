import { useFonts } from 'expo-font';
import { useCallback, useEffect, useState } from 'react';
import { fontFiles } from '../constants/fontFiles';
import { watchOtherTabs } from '../services/otherTabs';
import { useServices } from '../store/hooks';
import { KEY_PREFIX } from '../store/saving/cabinet';

type Stage = 'loading' | 'failed' | 'ready';

/** Loads the fonts and the saved data, before which no screen is drawn. */
export function useStartup(): { stage: Stage; retry: () => void } {
  const { saver } = useServices();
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

  return { stage: fontsLoaded || fontError ? stage : 'loading', retry: open };
}
