import type { InfiniteData, TypedUseQuery } from '@reduxjs/toolkit/query/react';
import type { ListedPerson, PeoplePage } from '@reelbout/core';
import type { BaseQuery } from '../../services/api';
import { peopleApi, type PeopleSource } from '../../services/peopleApi';
import { useAppSelector } from '../../store/hooks';
import { selectSignedInUser } from '../../store/membership';
import { selectQueuedWrites, tieAfter, type Tie } from '../../store/ties';
import { useRead, type Read } from '../useRead';

type Pages = InfiniteData<PeoplePage, unknown>;

const { name, useInfiniteQuery } = peopleApi.endpoints.peoplePages;
const pagesAsOneRead = {
  name,
  useQuery: useInfiniteQuery as unknown as TypedUseQuery<Pages, PeopleSource, BaseQuery>,
};

/** What puts someone on a list of mine. */
const MY_LISTS: Record<PeopleSource['list'], Partial<Tie>> = {
  followers: { followOfMe: 'active' },
  following: {},
  requests: { followOfMe: 'pending' },
  blocked: { blocked: true },
};

export function usePeopleList(source: PeopleSource): {
  people: ListedPerson[] | undefined;
  read: Read<Pages>;
  /** Undefined on the last page. */
  loadMore?: () => void;
} {
  const read = useRead(pagesAsOneRead, source);
  const { hasNextPage, fetchNextPage } = useInfiniteQuery(source);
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
    loadMore: hasNextPage ? () => void fetchNextPage() : undefined,
  };
}
