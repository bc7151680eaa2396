import {
  listEndpoints as calls,
  type Endpoint,
  type InputOf,
  type ListSummary,
  type ListVote,
  type Title,
} from '@reelbout/core';
import { callEndpoint } from '../../services/api';
import type { ApiFailure } from '../../services/http';
import { listsApi, listTags } from '../../services/listsApi';
import { showToast } from '../slices/toast';
import { enqueue } from '../sync/enqueue';
import type { WriteOutcome } from '../sync/writes';
import type { AppThunk } from '../types';

type Named = Pick<ListSummary, 'id' | 'name'>;
type Edit = AppThunk<Promise<WriteOutcome>>;

function edit<E extends Endpoint>(endpoint: E, input: InputOf<E> & { id: string }, label: string): Edit {
  return enqueue(endpoint, input, { label, invalidates: [listTags.index, listTags.list(input.id)] });
}

export const createList = (list: InputOf<typeof calls.create>): Edit => edit(calls.create, list, 'New list');
export const renameList = ({ id }: Named, name: string): Edit =>
  edit(calls.rename, { id, name }, 'Rename list');
export const deleteList = ({ id, name }: Named): Edit => edit(calls.delete, { id }, `Delete ${name}`);
export const leaveList = ({ id, name }: Named): Edit => edit(calls.leave, { id }, `Leave ${name}`);

export const removeMember = ({ id, name }: Named, uid: string): Edit =>
  edit(calls.removeMember, { id, uid }, `Remove a member of ${name}`);

export const addTitles = ({ id, name }: Named, titles: Title[]): Edit =>
  edit(calls.addTitles, { id, titleIds: titles.map((title) => title.id) }, `Add to ${name}`);

export const removeTitle = ({ id }: Named, title: Title): Edit =>
  edit(calls.removeTitle, { id, titleId: title.id }, `Remove ${title.name}`);

export const markSeenInList = ({ id }: Named, title: Title, seen: boolean): Edit =>
  edit(calls.markSeen, { id, titleId: title.id, seen }, title.name);

// A vote refetches nothing: the new scores come over the live feed.
export const castListVote = ({ id, name }: Named, vote: ListVote): Edit =>
  enqueue(calls.vote, { id, ...vote }, { label: `Vote in ${name}` });

export const undoListVote = ({ id, name }: Named, voteId: string): Edit =>
  enqueue(calls.undoVote, { id, voteId }, { label: `Undo in ${name}` });

/** Not queued: the owner must know whether the old link still works. */
export function renewInvite({ id }: Named): AppThunk<Promise<ApiFailure | undefined>> {
  return async (dispatch) => {
    const { data, error } = await dispatch(callEndpoint(calls.renewInvite, { id }));
    if (data)
      dispatch(listsApi.util.updateQueryData('sharedList', { id }, (list) => Object.assign(list, data)));
    return error;
  };
}

export function joinList(
  invite: Named & { joined: boolean },
  inviteCode: string,
): AppThunk<Promise<ApiFailure | undefined>> {
  return async (dispatch) => {
    const { error } = await dispatch(callEndpoint(calls.join, { id: invite.id, inviteCode }));
    if (error) return error;
    dispatch(
      listsApi.util.invalidateTags([listTags.index, listTags.list(invite.id), listTags.votes(invite.id)]),
    );
    if (!invite.joined) dispatch(showToast({ text: `You joined ${invite.name}`, tone: 'success' }));
  };
}
