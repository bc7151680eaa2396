import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { BillingService } from './billing';
import type { LockService } from './lockService';
import type { PushService } from './pushService';

export type KeyValueStorage = Pick<AsyncStorageStatic, 'getAllKeys' | 'getItem' | 'multiSet' | 'multiRemove'>;

/** One secret text, kept apart from the rest of the saved data. */
export interface TokenVault {
  read: () => Promise<string | null>;
  write: (text: string) => Promise<void>;
}

/** What an entry point hands to the app. The store reaches the device only through these. */
export interface AppServices {
  serverUrl: string;
  storage: KeyValueStorage;
  tokenVault: TokenVault;
  lock: LockService;
  billing?: BillingService;
  push?: PushService;
  /** The device's IANA time zone. */
  timeZone: () => string | null;
  /** The device's clock, in milliseconds. */
  now: () => number;
  /** From the device's locale. */
  country: string;
}
