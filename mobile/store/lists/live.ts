import { withUpdates, type ListUpdate } from '@reelbout/core';
import { listsApi, listTags } from '../../services/listsApi';
import type { AppThunk } from '../types';

/** Brings the cached list up to these updates, or reads it again if they are not enough. */
export function applyListUpdates(id: string, updates: ListUpdate[]): AppThunk {
  return (dispatch, getState) => {
    const { data: list } = listsApi.endpoints.sharedList.select({ id })(getState() as never);
    const next = list && withUpdates(list, updates);
    if (!next) return void dispatch(listsApi.util.invalidateTags([listTags.list(id), listTags.index]));
    // Whatever a patch holds is copied, so it holds only what changed.
    dispatch(
      listsApi.util.updateQueryData('sharedList', { id }, (draft) => {
        draft.version = next.version;
        next.members.forEach((member, place) => {
          if (member !== list.members[place]) draft.members[place] = member;
        });
      }),
    );
  };
}
