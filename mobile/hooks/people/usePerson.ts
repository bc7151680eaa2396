import { skipToken } from '@reduxjs/toolkit/query';
import type { Profile, ShownEntry, TypeFilter } from '@reelbout/core';
import { peopleApi } from '../../services/peopleApi';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/slices/session';
import { useRead, type Read } from '../useRead';

export function usePerson(
  handle: string,
  type: TypeFilter,
): { profile: Read<Profile>; canon: Read<{ entries: ShownEntry[] }>; isMe: boolean } {
  const profile = useRead(peopleApi.endpoints.profile, { handle });
  // Asked for beside the profile, unless that is known to be closed.
  const canon = useRead(
    peopleApi.endpoints.memberCanon,
    profile.data?.counts === null ? skipToken : { handle, type },
  );
  const me = useAppSelector(selectUser);
  const retry = (): void => [profile, canon].forEach((read) => read.retry());
  return { profile: { ...profile, retry }, canon, isMe: me !== null && me.uid === profile.data?.uid };
}
