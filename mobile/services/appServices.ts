import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

export type KeyValueStorage = Pick<AsyncStorageStatic, 'getAllKeys' | 'getItem' | 'multiSet' | 'multiRemove'>;

/** What an entry point hands to the app. The store reaches the device only through these. */
export interface AppServices {
  serverUrl: string;
  storage: KeyValueStorage;
  /** The device's clock, in milliseconds. */
  now: () => number;
  /** From the device's locale. */
  country: string;
}
