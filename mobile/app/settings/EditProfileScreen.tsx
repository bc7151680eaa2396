import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProfileEditor } from '../../components/profile/ProfileEditor';
import { SignInRow } from '../../components/settings/SignInRow';
import { layout, RowGroup, Screen } from '../../components/ui';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/slices/session';

export function EditProfileScreen(): ReactNode {
  const user = useAppSelector(selectUser);
  return (
    <Screen title="Edit profile">
      {user?.handle ? (
        <ProfileEditor key={user.uid} user={user} />
      ) : (
        <View style={layout.page}>
          <RowGroup>
            <SignInRow detail="To choose a name, a handle and a photo" />
          </RowGroup>
        </View>
      )}
    </Screen>
  );
}
