import { useEffect } from 'react';
import { AppState, Linking } from 'react-native';
import { useAppDispatch, useAppSelector, useServices } from '../../store/hooks';
import { appLeft, linkArrived, readLockSetting, selectLock } from '../../store/slices/lock';

/** Reads the lock's setting, and while it is on, locks on leaving and covers the app switcher's preview. */
export function useLockKeeper(): void {
  const dispatch = useAppDispatch();
  const { lock } = useServices();
  const { enabled } = useAppSelector(selectLock);

  useEffect(() => {
    void dispatch(readLockSetting());
    // Not on "inactive": the Face ID prompt itself causes that.
    const watch = AppState.addEventListener(
      'change',
      (state) => state === 'background' && dispatch(appLeft()),
    );
    const links = Linking.addEventListener('url', ({ url }) => dispatch(linkArrived(url)));
    return () => {
      watch.remove();
      links.remove();
    };
  }, [dispatch]);

  useEffect(() => {
    if (!enabled) return;
    void lock.hidePreview(true);
    return () => void lock.hidePreview(false);
  }, [enabled, lock]);
}
