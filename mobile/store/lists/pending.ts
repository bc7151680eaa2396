import {
  listEndpoints as calls,
  type Endpoint,
  type InputOf,
  type ListSummary,
  type SharedList,
  type Title,
} from '@reelbout/core';
import type { QueuedWrite } from '../slices/outbox';
import type { RootState } from '../types';

function inputFor<E extends Endpoint>(
  { method, path }: E,
  { endpoint, input }: QueuedWrite,
): InputOf<E> | undefined {
  return endpoint.method === method && endpoint.path === path ? (input as InputOf<E>) : undefined;
}

/** The queued writes to any list, oldest first, without the votes. Compare the results shallowly. */
export function selectListEdits(state: RootState): QueuedWrite[] {
  return state.outbox.writes.filter(
    ({ endpoint: { path } }) => path.startsWith(calls.create.path) && !path.startsWith(calls.vote.path),
  );
}

/** A list that was made on this device, as the server will have it. */
export function unsentList(id: string, uid: string, edits: QueuedWrite[]): SharedList | undefined {
  const made = edits.map((write) => inputFor(calls.create, write)).find((input) => input?.id === id);
  return (
    made && {
      ...made,
      ownerUid: uid,
      memberUids: { [uid]: true },
      members: [{ uid, person: null, scores: [], unseenIds: [] }],
      titleIds: [],
      titles: [],
      ownTitleIds: [],
      version: 0,
      feedKey: '',
    }
  );
}

function withTitles(list: SharedList, titles: Title[]): SharedList {
  const titleIds = titles.map(({ id }) => id);
  const slots = titleIds.map((id) => list.titleIds.indexOf(id));
  const members = list.members.map((member) => ({
    ...member,
    scores: slots.map((slot) => member.scores[slot] ?? null),
  }));
  return { ...list, titles, titleIds, members };
}

/** The list as it will be once the member `uid` has sent this write. */
export function withEdit(
  list: SharedList,
  write: QueuedWrite,
  uid: string,
  findTitle: (id: string) => Title | undefined,
): SharedList {
  if (write.input.id !== list.id) return list;
  const renamed = inputFor(calls.rename, write);
  if (renamed) return { ...list, name: renamed.name };

  const expelled = inputFor(calls.removeMember, write);
  if (expelled) return { ...list, members: list.members.filter((member) => member.uid !== expelled.uid) };

  const removed = inputFor(calls.removeTitle, write);
  if (removed)
    return withTitles(
      list,
      list.titles.filter(({ id }) => id !== removed.titleId),
    );

  const addedIds = inputFor(calls.addTitles, write)?.titleIds.filter((id) => !list.titleIds.includes(id));
  if (addedIds) {
    const titles = [...list.titles, ...addedIds.flatMap((id) => findTitle(id) ?? [])];
    return { ...withTitles(list, titles), ownTitleIds: [...list.ownTitleIds, ...addedIds] };
  }

  const mark = inputFor(calls.markSeen, write);
  if (!mark) return list;
  const members = list.members.map((member) => {
    if (member.uid !== uid) return member;
    const others = member.unseenIds.filter((id) => id !== mark.titleId);
    return { ...member, unseenIds: mark.seen ? others : [...others, mark.titleId] };
  });
  return { ...list, members };
}

/** The index as it will be once this write is sent. */
export function indexWithEdit(lists: ListSummary[], write: QueuedWrite): ListSummary[] {
  const others = lists.filter(({ id }) => id !== write.input.id);
  if (inputFor(calls.leave, write) ?? inputFor(calls.delete, write)) return others;
  const made = inputFor(calls.create, write);
  if (made && others.length === lists.length)
    return [{ ...made, memberCount: 1, titleCount: 0, covers: [] }, ...lists];
  const renamed = inputFor(calls.rename, write);
  return lists.map((list) => (list.id === renamed?.id ? { ...list, ...renamed } : list));
}
