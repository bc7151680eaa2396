import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { App } from './App';
import { createDeviceServices } from './services/deviceServices';

const services = createDeviceServices(Constants.expoConfig?.extra?.serverUrl);

registerRootComponent(() => createElement(App, { services }));
