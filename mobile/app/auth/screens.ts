import { useAppSelector } from '../../store/hooks';
import { selectNeedsProfile } from '../../store/membership';
import { SignInScreen } from './SignInScreen';

const useNeedsProfile = (): boolean => useAppSelector(selectNeedsProfile);

/** Listed before the tabs, so that a launch goes back to a profile that was left unfinished. */
export const resumedSetUp = { screen: SignInScreen, if: useNeedsProfile, linking: 'set-up' };

export const authScreens = {
  SignIn: { screen: SignInScreen, linking: 'sign-in' },
};
