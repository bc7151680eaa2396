import type { ReactNode } from 'react';
import { useLiveInbox } from '../../hooks/notifications/useLiveInbox';
import { usePushRegistration } from '../../hooks/notifications/usePushRegistration';
import { usePushTaps } from '../../hooks/notifications/usePushTaps';
import { useAppSelector } from '../../store/hooks';
import { selectSignedInUser } from '../../store/membership';

/** Keeps the inbox live and push working on every screen. It goes inside the navigator, to open tapped pushes. */
export function NotificationUpkeep({ children }: { children: ReactNode }): ReactNode {
  const uid = useAppSelector((state) => selectSignedInUser(state)?.uid ?? null);
  useLiveInbox(uid);
  usePushRegistration();
  usePushTaps(uid);
  return children;
}
