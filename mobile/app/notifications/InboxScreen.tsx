import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { InboxList } from '../../components/notifications/InboxList';
import { ForMembers } from '../../components/notifications/ForMembers';
import { IconButton, Screen } from '../../components/ui';

export function InboxScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen
      title="Inbox"
      trailing={
        <IconButton
          icon="settings-outline"
          label="Notification settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <ForMembers>
        <InboxList />
      </ForMembers>
    </Screen>
  );
}
