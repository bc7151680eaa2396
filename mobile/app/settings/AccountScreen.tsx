import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { DeleteAccount } from '../../components/settings/DeleteAccount';
import { SignInRow } from '../../components/settings/SignInRow';
import { layout, Row, RowGroup, Screen, Text } from '../../components/ui';
import { useAppSelector } from '../../store/hooks';
import { selectSignedInUser } from '../../store/membership';

export function AccountScreen(): ReactNode {
  const { navigate } = useNavigation();
  const user = useAppSelector(selectSignedInUser);
  return (
    <Screen title="Account">
      <ScrollView contentContainerStyle={layout.page}>
        {user && (
          <Text color="secondary">
            You're signed in as <Text>{user.email}</Text>. Nobody else sees this address.
          </Text>
        )}
        <RowGroup>
          {user?.handle ? (
            <Row
              icon="create-outline"
              label="Edit profile"
              detail={`${user.displayName} · @${user.handle}`}
              onPress={() => navigate('EditProfile')}
            />
          ) : (
            <SignInRow detail="To manage your account and rank with friends" />
          )}
          <Row
            icon="lock-closed-outline"
            label="Privacy"
            detail="Profile visibility and the lock"
            onPress={() => navigate('Privacy')}
          />
        </RowGroup>
        {user && <DeleteAccount />}
      </ScrollView>
    </Screen>
  );
}
