import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectIsMember, selectNeedsProfile } from '../../store/membership';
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
  const needsProfile = useAppSelector(selectNeedsProfile);
  if (useAppSelector(selectIsMember)) return children;
  return (
    <EmptyState
      icon={icon}
      heading={needsProfile ? 'One step left' : heading}
      message={needsProfile ? 'Choose a handle, so that friends know who you are.' : reason}
      action={{
        label: needsProfile ? 'Set up profile' : 'Sign in',
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}
