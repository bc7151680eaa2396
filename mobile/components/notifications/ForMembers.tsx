import type { ReactNode } from 'react';
import { MembersOnly } from '../auth/MembersOnly';

export function ForMembers({ children }: { children: ReactNode }): ReactNode {
  return (
    <MembersOnly
      icon="notifications-outline"
      heading="Sign in for notifications"
      reason="Hear about new followers and the Weekly Showdown, and get a pick each evening."
    >
      {children}
    </MembersOnly>
  );
}
