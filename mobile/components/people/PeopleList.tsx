import type { ListedPerson } from '@reelbout/core';
import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { Read } from '../../hooks/useRead';
import { layout, ReadPlaceholder, RetryBanner, SkeletonRows } from '../ui';
import { FollowButton } from './FollowButton';
import { PersonRow } from './PersonRow';

const ROW_HEIGHT = 68;

interface Props {
  /** Undefined until they are read. */
  people: ListedPerson[] | undefined;
  read: Read<object>;
  loadMore?: () => void;
  empty: ReactElement;
  /** A row with a follow button, unless given. */
  renderRow?: (person: ListedPerson) => ReactElement;
}

const rowWithFollow = (person: ListedPerson): ReactElement => (
  <PersonRow person={person} trailing={<FollowButton person={person} compact />} />
);

export function PeopleList({ people, read, loadMore, empty, renderRow = rowWithFollow }: Props): ReactNode {
  const placeholder = (
    <ReadPlaceholder read={read}>
      <SkeletonRows count={people ? 2 : 6} height={ROW_HEIGHT} />
    </ReadPlaceholder>
  );
  return (
    <FlatList
      data={people}
      keyExtractor={(person) => person.uid}
      renderItem={({ item }) => renderRow(item)}
      onEndReached={loadMore}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.list}
      ListHeaderComponent={people && <RetryBanner read={read} />}
      ListEmptyComponent={people && !loadMore ? empty : placeholder}
      ListFooterComponent={loadMore && people?.length ? placeholder : null}
    />
  );
}
