import type { ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { space } from '../../constants/theme';
import { useUnlockPrompt } from '../../hooks/lock/useUnlockPrompt';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { EmptyState, SafeFrame, Wordmark } from '../ui';

/** On iOS it also covers a share sheet or picker that was left open. */
function TopLayer({ children }: { children: ReactNode }): ReactNode {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return <View style={StyleSheet.absoluteFill}>{children}</View>;
}

export function LockScreen(): ReactNode {
  const prompt = useUnlockPrompt();
  // Or Back would close the screens that are hidden behind the lock.
  useAndroidBack(BackHandler.exitApp);
  return (
    <TopLayer>
      <SafeFrame>
        <View style={styles.brand}>
          <Wordmark />
        </View>
        <EmptyState
          icon="lock-closed"
          heading="Reelbout is locked"
          message="Open it with your face, fingerprint or this device's passcode."
          action={{ label: 'Unlock', onPress: prompt }}
        />
      </SafeFrame>
    </TopLayer>
  );
}

const styles = StyleSheet.create({ brand: { alignItems: 'center', paddingTop: space.xxl } });
