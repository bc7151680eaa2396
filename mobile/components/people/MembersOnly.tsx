import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectIsMember } from '../../store/membership';
import { EmptyState } from '../ui';

/** For a screen that a link can open while nobody is signed in. */
export function MembersOnly({ reason, children }: { reason: string; children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  if (useAppSelector(selectIsMember)) return children;
  return (
    <EmptyState
      icon="person-circle-outline"
      heading="For members"
      message={reason}
      action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
