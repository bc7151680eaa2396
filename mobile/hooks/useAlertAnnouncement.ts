import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ScreenFocusContext } from '../components/ui/ScreenFocusContext';
import { useAppSelector } from '../store/hooks';
import { selectLocked } from '../store/slices/lock';

/** Announces `message` in VoiceOver and TalkBack when it becomes visible. Only browsers announce `role="alert"`. */
export function useAlertAnnouncement(message: string | undefined): void {
  const isScreenFocused = use(ScreenFocusContext);
  const isLocked = useAppSelector(selectLocked);
  const isVisible = isScreenFocused && !isLocked;
  useEffect(() => {
    if (message && isVisible) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isVisible]);
}
