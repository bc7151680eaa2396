import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { usePeopleSearch } from '../../hooks/people/usePeopleSearch';
import { useShareProfile } from '../../hooks/people/useShareProfile';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/slices/session';
import { EmptyState } from '../ui';
import { PeopleList } from './PeopleList';

export function PeopleResults({ text }: { text: string }): ReactNode {
  const { query, read } = usePeopleSearch(text);
  const handle = useAppSelector(selectUser)?.handle;
  const share = useShareProfile();
  const action = handle ? { label: 'Share my profile', onPress: () => share(handle) } : undefined;
  if (!query)
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        <EmptyState
          icon="people-outline"
          heading="Find your friends"
          message="Type a name or a handle, then see how your tastes match."
          action={action}
        />
      </ScrollView>
    );
  return (
    <PeopleList
      people={read.data?.people}
      read={read}
      empty={
        <EmptyState
          icon="search-outline"
          heading="Nobody found"
          message="Check the spelling, or try the start of their handle."
          action={action}
        />
      }
    />
  );
}
