import type { User } from '@reelbout/core';
import { useState, type ReactNode } from 'react';
import { useBusy } from '../../hooks/useBusy';
import { saveProfile } from '../../services/accountsApi';
import { useAppDispatch } from '../../store/hooks';
import { showToast } from '../../store/slices/toast';
import { GoPublicSheet } from '../people/GoPublicSheet';
import { VisibilitySwitch } from '../profile/VisibilitySwitch';

/** Going private applies at once; going public asks first. */
export function VisibilitySetting({ user }: { user: User }): ReactNode {
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const [wanted, setWanted] = useState(user.private);
  const [busy, run] = useBusy();
  const save = (isPrivate: boolean): void =>
    run(async () => {
      setAsking(false);
      setWanted(isPrivate);
      const failure = await dispatch(saveProfile({ private: isPrivate }));
      if (failure) dispatch(showToast({ text: failure.message, tone: 'error' }));
    });
  return (
    <>
      <VisibilitySwitch
        value={busy ? wanted : user.private}
        disabled={busy}
        onChange={(isPrivate) => (isPrivate ? save(true) : setAsking(true))}
      />
      {asking && <GoPublicSheet onConfirm={() => save(false)} onClose={() => setAsking(false)} />}
    </>
  );
}
