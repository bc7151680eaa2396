import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSignedIn } from '../../store/slices/session';
import { promptAccepted, promptDropped } from '../../store/slices/signInPrompt';
import { Button, Sheet } from '../ui';

/** Shows the prompt that `useRequireMember` last asked for. */
export function SignInPrompt(): ReactNode {
  const prompt = useAppSelector((state) => state.signInPrompt);
  const signedIn = useAppSelector(selectSignedIn);
  const dispatch = useAppDispatch();
  if (!prompt || prompt.accepted) return null;

  const drop = (): void => void dispatch(promptDropped());
  const accept = (): void => {
    dispatch(promptAccepted());
    prompt.openSignIn();
  };
  const { label, ...words } = signedIn
    ? {
        heading: 'Finish your profile',
        message: 'Choose a name and a handle first.',
        label: 'Set up profile',
      }
    : {
        heading: 'You need an account',
        message: `${prompt.reason} Everything you've ranked comes with you.`,
        label: 'Sign in',
      };
  return (
    <Sheet {...words} onClose={drop}>
      <Button label={label} onPress={accept} />
      <Button variant="glass" label="Not now" onPress={drop} />
    </Sheet>
  );
}
