import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { countrySchema } from '@reelbout/core';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import type { AppServices } from './appServices';
import { biometricLock } from './biometricLock';
import { tokenVault } from './tokenVault';

/** The real services. A browser always calls the origin that served the app. */
export function createDeviceServices(phoneServerUrl: string | undefined): AppServices {
  const serverUrl = Platform.OS === 'web' ? window.location.origin : phoneServerUrl;
  if (!serverUrl) throw new Error('This build has no server: set PUBLIC_URL and build it again.');
  return {
    serverUrl,
    storage: AsyncStorage,
    tokenVault,
    lock: biometricLock,
    timeZone: () => getCalendars()[0]?.timeZone ?? null,
    now: () => Date.now(),
    country: countrySchema.catch('US').parse(getLocales()[0]?.regionCode),
  };
}
