import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useAppSelector } from '../../store/hooks';
import { selectSyncNeedsAttention, selectSyncPhase, selectWaitingCount } from '../../store/sync/status';
import { IconButton, Sheet } from '../ui';
import { describeSync, type SyncLine } from './describeSync';
import { SyncStatus } from './SyncStatus';

const REFUSED: SyncLine = {
  icon: 'alert-circle-outline',
  color: 'gold',
  heading: "A change didn't go through",
};

function Badge({ onPress }: { onPress: () => void }): ReactNode {
  const phase = useAppSelector(selectSyncPhase);
  const waiting = useAppSelector(selectWaitingCount);
  const isStuck = phase === 'lapsed' || phase === 'offline' || phase === 'heldUp';
  const { icon, color, heading } = isStuck ? describeSync(phase, waiting) : REFUSED;
  return (
    <IconButton icon={icon} color={color} label={heading} count={isStuck ? waiting : 0} onPress={onPress} />
  );
}

/** A header button that shows only while sync needs attention, and opens the details. */
export function SyncBadge(): ReactNode {
  const needsAttention = useAppSelector(selectSyncNeedsAttention);
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      {needsAttention && <Badge onPress={() => setOpen(true)} />}
      {open && (
        <Sheet heading="Sync" onClose={close}>
          <View style={styles.edgeToEdge}>
            <SyncStatus onLeave={close} />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -space.lg } });
