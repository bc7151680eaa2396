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
