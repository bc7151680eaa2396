import { HistoryError } from '@reelbout/core';
import { useState } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { showToast } from '../../store/slices/toast';

/** Runs work that makes and shares a file, and says so if it fails. */
export function useSharing(): { busy: boolean; share: (work: () => Promise<void>) => Promise<void> } {
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);

  async function share(work: () => Promise<void>): Promise<void> {
    setBusy(true);
    try {
      // Lets the screen show that it is busy before a large file is written.
      await new Promise((resolve) => setTimeout(resolve, 0));
      await work();
    } catch (error) {
      const text = error instanceof HistoryError ? error.message : "That couldn't be shared. Try again.";
      dispatch(showToast({ text, tone: 'error' }));
    } finally {
      setBusy(false);
    }
  }

  return { busy, share };
}
