import { notificationEndpoints, type PushAddress } from '@reelbout/core';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { callEndpoint } from '../../services/api';
import { retryDelay } from '../../services/backoff';
import { isPassing } from '../../services/http';
import { useAppDispatch, useAppSelector, useServices } from '../../store/hooks';
import { registerForPush, selectPushToken } from '../../store/slices/push';
import { selectToken } from '../../store/slices/session';

const platform = Platform.OS as PushAddress['platform'];

/** Keeps this device's push token on the member's session. It never shows the system's prompt. */
export function usePushRegistration(): void {
  const dispatch = useAppDispatch();
  const { push } = useServices();
  const session = useAppSelector(selectToken);
  const token = useAppSelector(selectPushToken);
  const signedIn = session !== null;

  useEffect(() => {
    // If this fails, the server still stops pushing once it hears of the sign-out.
    push?.setEnabled(signedIn).catch(() => {});
    if (!signedIn) return;
    const check = (): void => void dispatch(registerForPush({ ask: false }));
    check();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && check());
    return () => subscription.remove();
  }, [dispatch, push, signedIn]);

  useEffect(() => {
    if (!session || !token) return;
    let current = true;
    let retry: ReturnType<typeof setTimeout> | undefined;
    const send = async (failures: number): Promise<void> => {
      const { error } = await dispatch(callEndpoint(notificationEndpoints.registerPush, { token, platform }));
      if (current && error && isPassing(error))
        retry = setTimeout(() => send(failures + 1), retryDelay(failures));
    };
    void send(0);
    return () => {
      current = false;
      clearTimeout(retry);
    };
  }, [dispatch, session, token]);
}
