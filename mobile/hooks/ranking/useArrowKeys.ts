import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

type ArrowKey = 'ArrowLeft' | 'ArrowRight' | 'ArrowUp' | 'ArrowDown';

/** Arrow-key shortcuts in a browser, while this screen is in front. */
export function useArrowKeys(actions: Partial<Record<ArrowKey, () => void>>): void {
  const focused = useIsFocused();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const action = actions[event.key as ArrowKey];
    const meantElsewhere =
      event.altKey || event.ctrlKey || event.metaKey || document.querySelector('input:focus, [aria-modal]');
    if (!action || meantElsewhere) return;
    event.preventDefault();
    if (!event.repeat) action();
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !focused) return;
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  }, [focused]);
}
