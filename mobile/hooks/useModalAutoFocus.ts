import { useEffect, useRef, type RefObject } from 'react';
import { Platform, type TextInput } from 'react-native';

/** Long enough for a Modal's window to gain input focus, for which React Native emits no event. */
const ANDROID_FOCUS_DELAY_MS = 300;

/**
 * Returns the props that focus a TextInput inside a Modal. On Android, `autoFocus` requests the
 * keyboard before the Modal's window has input focus, and the system ignores the request.
 */
export function useModalAutoFocus(): { ref: RefObject<TextInput | null>; autoFocus: boolean } {
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const timer = setTimeout(() => inputRef.current?.focus(), ANDROID_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return { ref: inputRef, autoFocus: Platform.OS !== 'android' };
}
