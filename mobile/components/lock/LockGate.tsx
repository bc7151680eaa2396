import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLockKeeper } from '../../hooks/lock/useLockKeeper';
import { useAppSelector } from '../../store/hooks';
import { selectLock, selectLocked } from '../../store/slices/lock';
import { layout } from '../ui';
import { LockScreen } from './LockScreen';

/** Mounts the app only after the first unlock. Locking again hides it, which keeps the user's place. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  useLockKeeper();
  const { enabled, locked, opened } = useAppSelector(selectLock);
  if (enabled === null) return null;
  return (
    <>
      <View aria-hidden={locked} collapsable={false} style={[layout.fill, locked && styles.hidden]}>
        {opened && children}
      </View>
      {locked && <LockScreen />}
    </>
  );
}

/** For what a screen reader would announce from behind the lock. */
export function WhileUnlocked({ children }: { children: ReactNode }): ReactNode {
  return useAppSelector(selectLocked) ? null : children;
}

// With `display: none`, iOS would drop the views and their scroll positions.
const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
