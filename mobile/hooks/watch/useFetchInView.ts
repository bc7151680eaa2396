import { useEffect, useEffectEvent } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOffline } from '../../store/slices/connection';
import { selectOwner } from '../../store/slices/saving';
import type { AppThunk } from '../../store/types';
import { useIsInView } from '../useIsInView';

/** Runs a thunk when the screen comes into view, `subject` changes or the connection returns. Gives a retry. */
export function useFetchInView(thunk: () => AppThunk<Promise<void>>, subject: unknown): () => void {
  const dispatch = useAppDispatch();
  const inView = useIsInView();
  const owner = useAppSelector(selectOwner);
  const offline = useAppSelector(selectOffline);
  const run = (): void => void dispatch(thunk());
  const runInView = useEffectEvent(() => inView && run());

  useEffect(() => void runInView(), [inView, owner, subject]);
  useEffect(() => void (offline || runInView()), [offline]);
  return run;
}
