import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTransition, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { useAppDispatch, useAppSelector, useServices } from '../../store/hooks';
import { dismissRefusal, selectRefusals } from '../../store/slices/outbox';
import { selectHoldUp, selectSyncPhase, selectWaitingCount } from '../../store/sync/status';
import { Button, Icon, IconButton, layout, RowGroup, Text } from '../ui';
import { describeSync, type SyncLine } from './describeSync';

function Line({ icon, color, heading, detail, children }: SyncLine & { children?: ReactNode }): ReactNode {
  return (
    <View style={styles.line}>
      <Icon name={icon} color={color} />
      <View style={layout.fill}>
        <Text variant="strong">{heading}</Text>
        {detail && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

/** Where the user's changes stand, and those that were refused. `onLeave` runs before it opens another screen. */
export function SyncStatus({ onLeave }: { onLeave?: () => void }): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { sync } = useServices();
  // On a hidden screen, votes must cost it nothing.
  const focused = useIsFocused();
  const phase = useAppSelector(selectSyncPhase, (a, b) => !focused || a === b);
  const waiting = useAppSelector(selectWaitingCount, (a, b) => !focused || a === b);
  const holdUp = useAppSelector(selectHoldUp);
  const refusals = useAppSelector(selectRefusals);
  const line = describeSync(phase, waiting, holdUp);
  const heading = phase === 'synced' && refusals.length > 0 ? 'Everything else is synced' : line.heading;
  const [retrying, retry] = useTransition();
  const openSignIn = (): void => {
    onLeave?.();
    navigation.navigate('SignIn');
  };

  return (
    <RowGroup>
      <Line {...line} heading={heading}>
        {phase === 'lapsed' && <Button compact label="Sign in" onPress={openSignIn} />}
        {(phase === 'offline' || phase === 'heldUp') && (
          <Button
            variant="plain"
            compact
            label="Retry"
            aria-label="Retry sync"
            busy={retrying}
            onPress={() => retry(sync.wake)}
          />
        )}
      </Line>
      {refusals.map(({ label, message }) => (
        <Line
          key={label + message}
          icon="alert-circle-outline"
          color="accentText"
          heading={label}
          detail={message}
        >
          <IconButton
            icon="close"
            color="muted"
            label={`Dismiss: ${label}`}
            onPress={() => dispatch(dismissRefusal({ label, message }))}
          />
        </Line>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingLeft: space.lg,
    backgroundColor: colors.surface,
  },
});
