import { useState } from 'react';
import { deleteAccount } from '../../services/accountsApi';
import { useAppDispatch } from '../../store/hooks';
import { useBusy } from '../useBusy';

export function useDeleteAccount(): {
  busy: boolean;
  error: string | undefined;
  requestDeletion: () => void;
} {
  const dispatch = useAppDispatch();
  const [busy, runWhileBusy] = useBusy();
  const [error, setError] = useState<string>();
  const requestDeletion = (): void =>
    runWhileBusy(async () => {
      const failure = await dispatch(deleteAccount());
      setError(failure?.message);
    });
  return { busy, error, requestDeletion };
}
