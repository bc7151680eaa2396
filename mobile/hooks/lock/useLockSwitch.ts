import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import type { LockSupport } from '../../services/lockService';
import { useAppDispatch, useAppSelector, useServices } from '../../store/hooks';
import { selectLock, switchLock } from '../../store/slices/lock';

const DETAILS: Record<LockSupport, string> = {
  ready: 'Ask for your face, fingerprint or passcode to open Reelbout.',
  noPasscode: 'Set a passcode for this device first, in its system settings.',
  noHardware: Platform.select({
    web: "Reelbout can't use a face or fingerprint sensor in a browser. The lock is in the phone app.",
    // iOS answers alike for a missing sensor and a refused permission.
    ios: 'This device has no face or fingerprint sensor that Reelbout can use. If it has Face ID, allow that in system settings.',
    default: 'This device has no face or fingerprint sensor that Reelbout can use.',
  }),
};

export function useLockSwitch(): {
  value: boolean;
  disabled: boolean;
  detail: string;
  onChange: (enabled: boolean) => void;
} {
  const dispatch = useAppDispatch();
  const { lock } = useServices();
  const enabled = useAppSelector(selectLock).enabled === true;
  const [support, setSupport] = useState<LockSupport>();

  useEffect(() => {
    const check = (): void => void lock.support().then(setSupport, () => setSupport('noHardware'));
    check();
    // The user may be back from setting a passcode.
    const watch = AppState.addEventListener('change', check);
    return () => watch.remove();
  }, [lock]);

  return {
    value: enabled,
    disabled: !enabled && support !== 'ready',
    detail: DETAILS[support ?? 'ready'],
    onChange: (next) => void dispatch(switchLock(next)),
  };
}
