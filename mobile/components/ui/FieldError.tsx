import type { ReactNode } from 'react';
import { useAlertAnnouncement } from '../../hooks/useAlertAnnouncement';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactNode {
  useAlertAnnouncement(message);
  return (
    <Text role="alert" variant="small" color="accentText">
      {message}
    </Text>
  );
}
