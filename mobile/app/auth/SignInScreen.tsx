import { useState, type ReactNode } from 'react';
import { CodeStep } from '../../components/auth/CodeStep';
import { EmailStep } from '../../components/auth/EmailStep';
import { ProfileSetUp } from '../../components/auth/ProfileSetUp';
import { SignInCard } from '../../components/auth/SignInCard';
import { useSignIn } from '../../hooks/auth/useSignIn';
import { useSignInExit } from '../../hooks/auth/useSignInExit';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAppSelector } from '../../store/hooks';
import { selectSignedInUser } from '../../store/membership';

/** The address, the code, and for a new member the profile. */
export function SignInScreen(): ReactNode {
  const steps = useSignIn();
  const leave = useSignInExit(steps.busy);
  const user = useAppSelector(selectSignedInUser);
  // Stays true once the profile is saved, so that the form is still there as the screen slides away.
  const [settingUp, setSettingUp] = useState(false);
  if (user?.handle === null && !settingUp) setSettingUp(true);
  useAndroidBack(steps.requestId && !settingUp ? steps.changeAddress : undefined);

  if (user && settingUp) return <ProfileSetUp user={user} onLater={leave} />;
  return (
    <SignInCard onBack={steps.requestId ? steps.changeAddress : leave}>
      {steps.requestId ? <CodeStep steps={steps} /> : <EmailStep steps={steps} />}
    </SignInCard>
  );
}
