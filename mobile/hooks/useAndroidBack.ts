import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While there is an `onBack`, it takes Android's Back button from the navigator. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const taken = Platform.OS === 'android' && Boolean(onBack);
  const handle = useEffectEvent(() => {
    onBack?.();
    return true;
  });
  useEffect(() => {
    if (!taken) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handle());
    return () => subscription.remove();
  }, [taken]);
}
