import type { ListMember, SharedList } from '@reelbout/core';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { listsApi } from '../../services/listsApi';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectKnownTitle } from '../../store/knownTitles';
import { selectListEdits, unsentList, withEdit } from '../../store/lists/pending';
import { selectOwner } from '../../store/slices/saving';
import { useRead, type Read } from '../useRead';

/** A list as one of its members sees it. */
export interface MyList extends SharedList {
  me: ListMember;
  isOwner: boolean;
  /** The titles that they may take out. */
  removableIds: string[];
}

/** The server's list, with the edits that are still on their way there. */
export function useSharedList(id: string): Read<MyList> {
  const store = useAppStore();
  const uid = useAppSelector(selectOwner);
  const edits = useAppSelector(selectListEdits, shallowEqual);
  const read = useRead(listsApi.endpoints.sharedList, { id });
  const data = useMemo(() => {
    let list = read.data ?? unsentList(id, uid, edits);
    if (!list) return undefined;
    for (const write of edits)
      list = withEdit(list, write, uid, (titleId) => selectKnownTitle(store.getState(), titleId));
    const me = list.members.find((member) => member.uid === uid);
    const isOwner = list.ownerUid === uid;
    return me && { ...list, me, isOwner, removableIds: isOwner ? list.titleIds : list.ownTitleIds };
  }, [read.data, id, uid, edits, store]);
  // The server is bound to refuse a list that has not reached it yet.
  return { ...read, data, failure: data && !read.data ? undefined : read.failure };
}
