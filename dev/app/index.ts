import { App } from '@reelbout/mobile/App';
import { createDeviceServices } from '@reelbout/mobile/services/deviceServices';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { localBilling } from './billing';
import { lockOrStandIn } from './lock';

// A phone finds the server on the computer that served its bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0];
const device = createDeviceServices(`http://${host}:${Constants.expoConfig?.extra?.serverPort}`);
const services = { ...device, billing: localBilling, lock: lockOrStandIn(device.lock) };

registerRootComponent(() => createElement(App, { services }));
