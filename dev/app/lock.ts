import type { LockService } from '@reelbout/mobile/services/lockService';
import { Platform } from 'react-native';

/** The browser's own question stands in for the biometric prompt. */
const dialogLock: LockService = {
  support: async () => 'ready',
  confirmOwner: async (reason) => window.confirm(reason),
  hidePreview: async () => {},
};

/** A browser has no biometrics, so one that sets `localStorage.standInLock` gets the stand-in. */
export function lockOrStandIn(real: LockService): LockService {
  return Platform.OS === 'web' && localStorage.getItem('standInLock') ? dialogLock : real;
}
