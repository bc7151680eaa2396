import { useIsFocused } from '@react-navigation/native';
import { useAppSelector } from '../store/hooks';
import { selectLocked } from '../store/slices/lock';
import { useAppStateIs } from './useAppStateIs';

/** Whether this screen is in front and the app is neither in the background nor locked. */
export function useIsInView(): boolean {
  const inBackground = useAppStateIs('background');
  const locked = useAppSelector(selectLocked);
  return useIsFocused() && !inBackground && !locked;
}
