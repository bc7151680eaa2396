import { InboxScreen } from './InboxScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

export const notificationScreens = {
  Inbox: { screen: InboxScreen, linking: 'inbox' },
  NotificationSettings: { screen: NotificationSettingsScreen, linking: 'settings/notifications' },
};
