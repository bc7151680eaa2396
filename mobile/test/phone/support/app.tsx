import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../../App';
import { createDeviceServices } from '../../../services/deviceServices';

beforeEach(() => AsyncStorage.clear());

/** Launches the whole app against the real server. What it saved outlives `unmount`. */
export function launchApp(services = {}) {
  return render(<App services={{ ...createDeviceServices(process.env.TEST_SERVER_URL), ...services }} />);
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function requestSignInCode(emailAddress: string) {
  await press('Sign in');
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), emailAddress);
  await press('Send me a code');
}
