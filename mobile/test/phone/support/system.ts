import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking } from 'react-native';

function eventsOf(module) {
  const listeners = new Set();
  module.addEventListener.mockImplementation((_name, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (event) => act(async () => [...listeners].forEach((listener) => listener(event)));
}

const emitAppState = eventsOf(AppState);
const emitLink = eventsOf(Linking);

beforeEach(() => {
  AppState.currentState = 'active';
});

export async function moveApp(...states: ('active' | 'inactive' | 'background')[]) {
  for (const state of states) {
    AppState.currentState = state;
    await emitAppState(state);
  }
}

/** A link that reaches the running app. */
export const openLink = (url: string) => emitLink({ url });

/** The link that the next launch is opened by. */
export const launchByLink = (url: string) => Linking.getInitialURL.mockResolvedValueOnce(url);

export const pressAndroidBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
