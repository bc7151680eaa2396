import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { MembersOnly } from '../../components/notifications/MembersOnly';
import { Toggles } from '../../components/notifications/Toggles';
import { layout, Screen } from '../../components/ui';

export function NotificationSettingsScreen(): ReactNode {
  return (
    <Screen title="Notifications">
      <ScrollView contentContainerStyle={layout.page}>
        <MembersOnly>
          <Toggles />
        </MembersOnly>
      </ScrollView>
    </Screen>
  );
}
