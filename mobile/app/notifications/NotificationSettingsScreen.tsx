import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ForMembers } from '../../components/notifications/ForMembers';
import { Toggles } from '../../components/notifications/Toggles';
import { layout, Screen } from '../../components/ui';

export function NotificationSettingsScreen(): ReactNode {
  return (
    <Screen title="Notifications">
      <ScrollView contentContainerStyle={layout.page}>
        <ForMembers>
          <Toggles />
        </ForMembers>
      </ScrollView>
    </Screen>
  );
}
