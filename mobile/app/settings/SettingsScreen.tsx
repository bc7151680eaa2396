import { useNavigation } from '@react-navigation/native';
import { countOf } from '@reelbout/core';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { CountryRow } from '../../components/settings/CountryRow';
import { SignOutButton } from '../../components/settings/SignOutButton';
import { Button, layout, Row, RowGroup, Screen } from '../../components/ui';
import { useMyServices } from '../../hooks/settings/useMyServices';
import { useAppSelector } from '../../store/hooks';
import { selectSignedIn, selectUser } from '../../store/slices/session';

function summarise(names: string[]): string {
  return names.length > 3 ? countOf(names.length, 'service') : names.join(', ') || 'Choose the ones you have';
}

export function SettingsScreen(): ReactNode {
  const { navigate } = useNavigation();
  const user = useAppSelector(selectUser);
  const signedIn = useAppSelector(selectSignedIn);
  const services = summarise(useMyServices().chosen.map(({ name }) => name));
  return (
    <Screen title="Settings">
      <ScrollView contentContainerStyle={layout.page}>
        <RowGroup>
          <Row
            icon="person-circle-outline"
            label="Account"
            detail={user?.email ?? 'Privacy and the lock'}
            onPress={() => navigate('Account')}
          />
          <Row
            icon="notifications-outline"
            label="Notifications"
            onPress={() => navigate('NotificationSettings')}
          />
        </RowGroup>
        <RowGroup heading="What to watch">
          <Row
            icon="tv-outline"
            label="Streaming services"
            detail={services}
            onPress={() => navigate('Services')}
          />
          <CountryRow />
          <Row icon="eye-off-outline" label="Dismissed titles" onPress={() => navigate('Dismissed')} />
        </RowGroup>
        <RowGroup heading="Your data">
          <Row icon="download-outline" label="Import" onPress={() => navigate('Import')} />
          <Row icon="share-outline" label="Export" onPress={() => navigate('Export')} />
        </RowGroup>
        <RowGroup>
          <Row icon="information-circle-outline" label="About" onPress={() => navigate('About')} />
        </RowGroup>
        {!signedIn && <Button label="Sign in" onPress={() => navigate('SignIn')} />}
        {user && <SignOutButton />}
      </ScrollView>
    </Screen>
  );
}
