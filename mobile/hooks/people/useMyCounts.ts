import { skipToken } from '@reduxjs/toolkit/query';
import type { Profile } from '@reelbout/core';
import { peopleApi } from '../../services/peopleApi';
import { useAppSelector } from '../../store/hooks';
import { selectSignedInUser } from '../../store/membership';
import { useRead } from '../useRead';

/** My followers, follows and waiting requests, once they are known. */
export function useMyCounts(): Profile['counts'] {
  const handle = useAppSelector(selectSignedInUser)?.handle;
  return useRead(peopleApi.endpoints.profile, handle ? { handle } : skipToken).data?.counts ?? null;
}
