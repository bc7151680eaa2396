import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectIsMember } from '../../store/membership';
import { EmptyState } from '../ui';

export function MembersOnly({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  if (useAppSelector(selectIsMember)) return children;
  return (
    <EmptyState
      icon="notifications-outline"
      heading="Sign in for notifications"
      message="Hear about new followers and the Weekly Showdown, and get a pick each evening."
      action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
