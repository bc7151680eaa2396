import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useUnreadIds } from '../../hooks/notifications/useUnread';
import { useAppSelector } from '../../store/hooks';
import { selectIsMember } from '../../store/membership';
import { IconButton } from '../ui';
import { describeUnread } from './describe';

function MembersBell(): ReactNode {
  const navigation = useNavigation();
  const count = useUnreadIds().length;
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? `Inbox, ${describeUnread(count)}` : 'Inbox'}
      count={count}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}

export function Bell(): ReactNode {
  return useAppSelector(selectIsMember) && <MembersBell />;
}
