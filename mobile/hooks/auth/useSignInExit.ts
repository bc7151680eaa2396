import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsMember } from '../../store/membership';
import { carryOnAfterSignIn, promptDropped } from '../../store/slices/signInPrompt';

/** Leaves the sign-in screen once the user is a member. Gives the way to leave before that. */
export function useSignInExit(busy: boolean): () => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const finished = useAppSelector(selectIsMember) && !busy;

  // Signing in ends onboarding, which can leave no screen behind this one.
  const leave = (): void =>
    navigation.canGoBack() ? navigation.goBack() : navigation.dispatch(StackActions.replace('Tabs'));

  const onFinished = useEffectEvent(() => {
    leave();
    dispatch(carryOnAfterSignIn());
  });
  useEffect(() => {
    if (finished) onFinished();
  }, [finished]);
  useEffect(() => () => void dispatch(promptDropped()), [dispatch]);

  return leave;
}
