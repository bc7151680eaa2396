import type { ReactNode } from 'react';
import { Linking, Platform, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { registerForPush, selectPushPermission } from '../../store/slices/push';
import { Banner, Button, Icon, layout, Text } from '../ui';

/** The system's prompt can be shown only once, so it waits for this tap. */
export function PushInvitation(): ReactNode {
  const dispatch = useAppDispatch();
  if (useAppSelector(selectPushPermission) !== 'unasked') return null;
  return (
    <Banner
      icon="notifications"
      text="Get alerts on this device"
      action={{ label: 'Turn on', onPress: () => void dispatch(registerForPush({ ask: true })) }}
    />
  );
}

export function PushDenied(): ReactNode {
  const dispatch = useAppDispatch();
  if (useAppSelector(selectPushPermission) !== 'denied') return null;
  // A page cannot open the browser's settings, and they can change without it being left.
  const [blocker, action] =
    Platform.OS === 'web'
      ? ['browser', { label: 'Check again', onPress: () => void dispatch(registerForPush({ ask: false })) }]
      : ['phone', { label: 'Open settings', onPress: () => void Linking.openSettings() }];
  return (
    <View style={layout.card}>
      <View style={layout.row}>
        <Icon name="notifications-off" color="gold" />
        <Text variant="strong" style={layout.fill}>
          Enable in system settings
        </Text>
      </View>
      <Text variant="small" color="secondary">
        Your {blocker} blocks alerts from Reelbout. Until you allow them, these reach only your inbox.
      </Text>
      <Button compact {...action} />
    </View>
  );
}
