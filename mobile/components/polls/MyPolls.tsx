import { useNavigation } from '@react-navigation/native';
import { pollName, type Poll } from '@reelbout/core';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useMyPolls } from '../../hooks/polls/useMyPolls';
import { useAppDispatch } from '../../store/hooks';
import { deletePoll } from '../../store/polls';
import { ConfirmSheet, EmptyState, layout, ReadPlaceholder, RetryBanner, SkeletonRows } from '../ui';
import { PollRow } from './PollRow';

export function MyPolls(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { polls, read } = useMyPolls();
  const [deleting, setDeleting] = useState<Poll>();

  const confirmDelete = (poll: Poll): void => {
    setDeleting(undefined);
    dispatch(deletePoll(poll));
  };

  return (
    <>
      <FlatList
        data={polls}
        renderItem={({ item }) => <PollRow poll={item} onDelete={() => setDeleting(item)} />}
        contentContainerStyle={layout.list}
        ListHeaderComponent={read.data || polls.length > 0 ? <RetryBanner read={read} /> : null}
        ListEmptyComponent={
          read.data ? (
            <EmptyState
              icon="stats-chart-outline"
              heading="No polls yet"
              message="Tap Poll under any matchup, and let your friends settle it. They need no account."
              action={{
                label: 'Go to Rank',
                onPress: () => navigation.navigate('Tabs', { screen: 'Rank' }, { pop: true }),
              }}
            />
          ) : (
            <ReadPlaceholder read={read}>
              <SkeletonRows />
            </ReadPlaceholder>
          )
        }
      />
      {deleting && (
        <ConfirmSheet
          heading="Delete this poll?"
          message={`${pollName(deleting)} loses its votes, and its link stops working.`}
          confirm={{ label: 'Delete poll', onPress: () => confirmDelete(deleting) }}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </>
  );
}
