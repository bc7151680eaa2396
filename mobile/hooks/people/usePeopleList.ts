import type { ListedPerson, PeoplePage } from '@reelbout/core';
import { peopleApi, type PeopleSource } from '../../services/peopleApi';
import { useAppSelector } from '../../store/hooks';
import { selectSignedInUser } from '../../store/membership';
import { selectQueuedWrites, tieAfter, type Tie } from '../../store/ties';
import { usePagedRead, type PagedRead } from '../usePagedRead';

/** What puts someone on a list of mine. */
const MY_LISTS: Record<PeopleSource['list'], Partial<Tie>> = {
  followers: { followOfMe: 'active' },
  following: {},
  requests: { followOfMe: 'pending' },
  blocked: { blocked: true },
};

export function usePeopleList(
  source: PeopleSource,
): PagedRead<PeoplePage> & { people: ListedPerson[] | undefined } {
  const { read, loadMore } = usePagedRead(peopleApi.endpoints.peoplePages, source);
  const writes = useAppSelector(selectQueuedWrites);
  const me = useAppSelector(selectSignedInUser);
  const known = 'handle' in source && source.handle !== me?.handle ? {} : MY_LISTS[source.list];
  const stillBelongs = (person: ListedPerson): boolean => {
    const { blocked, followOfMe } = tieAfter(writes, { ...person, ...known });
    return blocked === (known.blocked ?? false) && followOfMe === (known.followOfMe ?? followOfMe);
  };
  return {
    people: read.data?.pages.flatMap((page) => page.people).filter(stillBelongs),
    read,
    loadMore,
  };
}
