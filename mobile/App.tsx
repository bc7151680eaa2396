import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Entrance } from './app/Entrance';
import { SignInPrompt } from './components/auth/SignInPrompt';
import { LockGate, WhileUnlocked } from './components/lock/LockGate';
import { Recoverable } from './components/shell/Recoverable';
import { SavingNotice } from './components/shell/SavingNotice';
import { StartupGate } from './components/shell/StartupGate';
import { KeyboardProvider } from './components/ui/keyboard';
import { ToastHost } from './components/ui/ToastHost';
import { colors, MAX_COLUMN_WIDTH } from './constants/theme';
import type { AppServices } from './services/appServices';
import { createAppStore } from './store/store';

export function App({ services }: { services: AppServices }): ReactNode {
  const [store] = useState(() => createAppStore(services));
  return (
    <Provider store={store}>
      <SafeAreaProvider style={styles.window}>
        <KeyboardProvider>
          <StatusBar style="light" />
          <View role="main" style={styles.column}>
            <Recoverable>
              <StartupGate>
                <LockGate>
                  <SavingNotice />
                  {/* Under the notice, screens have no status bar to clear. */}
                  <SafeAreaProvider>
                    <Entrance />
                  </SafeAreaProvider>
                  <SignInPrompt />
                  <WhileUnlocked>
                    <ToastHost />
                  </WhileUnlocked>
                </LockGate>
              </StartupGate>
            </Recoverable>
          </View>
        </KeyboardProvider>
      </SafeAreaProvider>
    </Provider>
  );
}

const styles = StyleSheet.create({
  window: { backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center', overflow: 'hidden' },
});
