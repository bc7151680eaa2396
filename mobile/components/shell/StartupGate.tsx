import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useStartup } from '../../hooks/useStartup';
import { EmptyState } from '../ui';

void preventAutoHideAsync();

/** Holds the splash screen until the fonts and the saved data are loaded. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { stage, retry } = useStartup();
  useEffect(() => {
    if (stage !== 'loading') void hideAsync();
  }, [stage]);

  if (stage === 'loading') return null;
  if (stage === 'ready') return children;
  return (
    <EmptyState
      icon="warning-outline"
      heading="Your saved data didn't open"
      message="Nothing was changed. Check that this device lets Reelbout use its storage."
      action={{ label: 'Retry', onPress: retry }}
    />
  );
}
