export type LockSupport = 'ready' | 'noHardware' | 'noPasscode';

export interface LockService {
  support(): Promise<LockSupport>;
  /** Asks for a face or a fingerprint, with the device's passcode as the fallback. */
  confirmOwner(reason: string): Promise<boolean>;
  /** Covers the app's picture in the app switcher. */
  hidePreview(hidden: boolean): Promise<void>;
}
