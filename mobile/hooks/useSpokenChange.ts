import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver say `words` whenever they change, since iOS has no live regions. */
export function useSpokenChange(words: string): void {
  const last = useRef(words);
  useEffect(() => {
    if (Platform.OS === 'ios' && words && words !== last.current)
      AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
    last.current = words;
  }, [words]);
}
