import { accountEndpoints } from '@reelbout/core';
import { useState } from 'react';
import { callEndpoint } from '../../services/api';
import { forgetAccount } from '../../store/account';
import { useAppDispatch } from '../../store/hooks';
import { showToast } from '../../store/slices/toast';
import { useBusy } from '../useBusy';

export function useDeleteAccount(): { busy: boolean; error: string | undefined; deleteAccount: () => void } {
  const dispatch = useAppDispatch();
  const [busy, run] = useBusy();
  const [error, setError] = useState<string>();
  const deleteAccount = (): void =>
    run(async () => {
      const deleted = await dispatch(callEndpoint(accountEndpoints.deleteMe, {}));
      setError(deleted.error?.message);
      if (deleted.data && (await dispatch(forgetAccount())))
        dispatch(showToast({ text: 'Your account is deleted' }));
    });
  return { busy, error, deleteAccount };
}
