import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectIsMember } from '../../store/membership';
import { EmptyState, type IconName } from '../ui';

interface Props {
  reason: string;
  icon?: IconName;
  heading?: string;
  children: ReactNode;
}

/** For a screen that a link can open while nobody is signed in. */
export function MembersOnly({
  reason,
  icon = 'person-circle-outline',
  heading = 'For members',
  children,
}: Props): ReactNode {
  const navigation = useNavigation();
  if (useAppSelector(selectIsMember)) return children;
  return (
    <EmptyState
      icon={icon}
      heading={heading}
      message={reason}
      action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
