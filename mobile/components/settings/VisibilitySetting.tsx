import type { User } from '@reelbout/core';
import { useState, type ReactNode } from 'react';
import { useBusy } from '../../hooks/useBusy';
import { saveProfile } from '../../services/accountsApi';
import { useAppDispatch } from '../../store/hooks';
import { showToast } from '../../store/slices/toast';
import { VisibilitySwitch } from '../profile/VisibilitySwitch';
import { ConfirmSheet } from '../ui';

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
      {asking && (
        <ConfirmSheet
          heading="Make your profile public?"
          message="Anyone will be able to see your canon and follow you. Waiting follow requests will be approved."
          confirm={{ label: 'Go public', onPress: () => save(false) }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
