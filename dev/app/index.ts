import { App } from '@reelbout/mobile/App';
import { createDeviceServices } from '@reelbout/mobile/services/deviceServices';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { localBilling } from './billing';
import { lockOrStandIn } from './lock';
import { createLocalPush } from './push/localPush';

// A phone finds the server on the computer that served its bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0];
const device = createDeviceServices(`http://${host}:${Constants.expoConfig?.extra?.serverPort}`);
const localPush = createLocalPush(device);
// For tests and the debugger's console.
Object.assign(globalThis, { localPush });
const services = { ...device, push: localPush, billing: localBilling, lock: lockOrStandIn(device.lock) };

registerRootComponent(() => createElement(App, { services }));
