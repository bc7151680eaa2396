require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
  };
});
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  const expoConfig = { scheme: 'reelbout', version: '1.0.0', ios: { bundleIdentifier: 'app.reelbout' } };
  return { ...constants, __esModule: true, default: { executionEnvironment: 'standalone', expoConfig } };
});

require('expo-image').Image.prefetch = jest.fn(async () => true);
require('react-native-reanimated').setUpTests();
require('@testing-library/react-native').configure({ asyncUtilTimeout: 30_000 });

// A real server answers when it likes, so its updates cannot be wrapped in act().
const reportError = console.error;
console.error = (message, ...rest) =>
  String(message).includes('not wrapped in act') || reportError(message, ...rest);
