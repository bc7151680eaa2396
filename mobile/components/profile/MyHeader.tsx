import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectIsMember, selectNeedsProfile } from '../../store/membership';
import { selectUser } from '../../store/slices/session';
import { Button, Text } from '../ui';
import { ProfileHeader } from './ProfileHeader';

/** The user's own header: their counts as `children`, then the next step for their account. */
export function MyHeader({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  const isMember = useAppSelector(selectIsMember);
  const needsProfile = useAppSelector(selectNeedsProfile);
  return (
    <ProfileHeader person={user}>
      {!user && (
        <Text variant="small" color="secondary" centered>
          Sign in to keep your canon on every device, and to rank with friends.
        </Text>
      )}
      {(!user || needsProfile) && (
        <Button label={user ? 'Set up profile' : 'Sign in'} onPress={() => navigation.navigate('SignIn')} />
      )}
      {children}
      {isMember && (
        <Button
          variant="glass"
          compact
          icon="create-outline"
          label="Edit profile"
          onPress={() => navigation.navigate('EditProfile')}
        />
      )}
    </ProfileHeader>
  );
}
