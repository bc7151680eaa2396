import { skipToken } from '@reduxjs/toolkit/query';
import { peopleEndpoints, type Profile } from '@reelbout/core';
import { peopleApi } from '../../services/peopleApi';
import { useAppSelector } from '../../store/hooks';
import { selectSignedInUser } from '../../store/membership';
import { selectOffline } from '../../store/slices/connection';
import { selectPending } from '../../store/slices/outbox';
import type { RootState } from '../../store/types';
import { useRead } from '../useRead';

const hasUnsentAnswers = (state: RootState): boolean =>
  selectOffline(state) &&
  [peopleEndpoints.approve, peopleEndpoints.removeFollower].some(
    (answer) => selectPending(state, answer).length > 0,
  );

/** My followers, follows and waiting requests, once they are known. Answering offline leaves the last unknown. */
export function useMyCounts(): Profile['counts'] {
  const handle = useAppSelector(selectSignedInUser)?.handle;
  const counts = useRead(peopleApi.endpoints.profile, handle ? { handle } : skipToken).data?.counts ?? null;
  return useAppSelector(hasUnsentAnswers) && counts ? { ...counts, requests: undefined } : counts;
}
