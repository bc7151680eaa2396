import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import type { Invite } from '@reelbout/core';
import { useEffect, useState } from 'react';
import type { ApiFailure } from '../../services/http';
import { listsApi } from '../../services/listsApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { joinList } from '../../store/lists/edits';
import { selectIsMember } from '../../store/membership';
import { inviteAccepted, inviteSettled } from '../../store/slices/waitingInvite';
import { useRead, type Read } from '../useRead';

interface Joining {
  /** Its failure is that of reading the invite, or of joining. */
  read: Read<Invite>;
  isMember: boolean;
  signInToJoin: () => void;
}

/** Joins a member to the invite's list and opens it. A guest is joined once they are back from signing in. */
export function useJoin(code: string): Joining {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const isMember = useAppSelector(selectIsMember);
  const read = useRead(listsApi.endpoints.listInvite, { inviteCode: code }, { keep: false });
  const [failure, setFailure] = useState<ApiFailure>();

  // While this screen is in front, the invite needs no keeping.
  useEffect(() => void (focused && dispatch(inviteSettled())), [dispatch, focused]);

  const ready = isMember && focused && !read.fetching ? read.data : undefined;
  useEffect(() => {
    if (!ready) return;
    let current = true;
    void dispatch(joinList(ready, code)).then((refusal) => {
      if (!current) return;
      setFailure(refusal);
      if (!refusal) navigation.dispatch(StackActions.replace('List', { id: ready.id }));
    });
    return () => void (current = false);
  }, [ready, code, dispatch, navigation]);

  return {
    read: { ...read, failure: read.failure ?? (read.fetching ? undefined : failure) },
    isMember,
    signInToJoin() {
      dispatch(inviteAccepted(code));
      navigation.navigate('SignIn');
    },
  };
}
