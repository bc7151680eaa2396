import { countOf } from '@reelbout/core';
import { useState, type ReactNode } from 'react';
import { useBusy } from '../../hooks/useBusy';
import { signOut } from '../../store/account';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { showToast } from '../../store/slices/toast';
import { selectWaitingCount } from '../../store/sync/status';
import { Button, ConfirmSheet } from '../ui';

function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const waiting = useAppSelector(selectWaitingCount);
  const [busy, run] = useBusy();
  const confirm = (): void =>
    run(async () => {
      if (await dispatch(signOut())) dispatch(showToast({ text: 'Signed out' }));
      onClose();
    });
  return (
    <ConfirmSheet
      heading="Sign out?"
      message={
        waiting > 0
          ? `You have ${countOf(waiting, 'unsent change')}. Unsent work stays on this device, and reaches your account only when you sign in here again.`
          : 'Your canon stays in your account. This device goes back to an empty guest.'
      }
      confirm={{ label: waiting > 0 ? 'Sign out anyway' : 'Sign out', busy, onPress: confirm }}
      onClose={onClose}
    />
  );
}

export function SignOutButton(): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="outline" icon="log-out-outline" label="Sign out" onPress={() => setAsking(true)} />
      {asking && <SignOutSheet onClose={() => setAsking(false)} />}
    </>
  );
}
