import { App } from '@reelbout/mobile/App';
import { createDeviceServices } from '@reelbout/mobile/services/deviceServices';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

// A phone finds the server on the computer that served its bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0];
const services = createDeviceServices(`http://${host}:${Constants.expoConfig?.extra?.serverPort}`);

registerRootComponent(() => createElement(App, { services }));
