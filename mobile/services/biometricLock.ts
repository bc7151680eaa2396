import {
  authenticateAsync,
  getEnrolledLevelAsync,
  hasHardwareAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { LockService } from './lockService';

const FULL_BLUR = 1;

const hasPasscode = async (): Promise<boolean> => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

export const biometricLock: LockService = {
  async support() {
    if (!(await hasHardwareAsync())) return 'noHardware';
    return (await hasPasscode()) ? 'ready' : 'noPasscode';
  },
  async confirmOwner(promptMessage) {
    // Only the owner can remove a passcode, and with none left they could never get back in.
    if (!(await hasPasscode())) return true;
    return (await authenticateAsync({ promptMessage, disableDeviceFallback: false })).success;
  },
  async hidePreview(hidden) {
    if (Platform.OS === 'ios')
      await (hidden ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync());
    // Android blanks the preview only along with screenshots.
    if (Platform.OS === 'android') await (hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
  },
};
