import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SignInRow } from '../../components/settings/SignInRow';
import { VisibilitySetting } from '../../components/settings/VisibilitySetting';
import { layout, Row, RowGroup, Screen, SwitchRow } from '../../components/ui';
import { useLockSwitch } from '../../hooks/lock/useLockSwitch';
import { useAppSelector } from '../../store/hooks';
import { selectSignedInUser } from '../../store/membership';

export function PrivacyScreen(): ReactNode {
  const { navigate } = useNavigation();
  const user = useAppSelector(selectSignedInUser);
  const lock = useLockSwitch();
  return (
    <Screen title="Privacy">
      <ScrollView contentContainerStyle={layout.page}>
        <RowGroup heading="Your profile">
          {user?.handle ? (
            <>
              <VisibilitySetting user={user} />
              <Row icon="ban-outline" label="Blocked members" onPress={() => navigate('Blocked')} />
            </>
          ) : (
            <SignInRow detail="Until you have a profile, nobody can see your canon." />
          )}
        </RowGroup>
        <RowGroup heading="This device">
          <SwitchRow icon="finger-print" label="Biometric lock" {...lock} />
        </RowGroup>
      </ScrollView>
    </Screen>
  );
}
