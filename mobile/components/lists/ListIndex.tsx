import { useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useMyLists } from '../../hooks/lists/useMyLists';
import { Button, EmptyState, layout, ReadPlaceholder, RetryBanner, SkeletonRows } from '../ui';
import { ListRow } from './ListRow';
import { NewListSheet } from './NewListSheet';

export function ListIndex(): ReactNode {
  const { read, lists } = useMyLists();
  const [creating, setCreating] = useState(false);
  return (
    <>
      <FlatList
        data={lists}
        renderItem={({ item }) => <ListRow list={item} waiting={item.waiting} />}
        contentContainerStyle={layout.list}
        ListHeaderComponent={read.data || lists.length > 0 ? <RetryBanner read={read} /> : null}
        ListEmptyComponent={
          read.data ? (
            <EmptyState
              icon="people-outline"
              heading="Rank together"
              message="Make a list, invite friends with one link, and see where you agree."
            />
          ) : (
            <ReadPlaceholder read={read}>
              <SkeletonRows count={3} />
            </ReadPlaceholder>
          )
        }
      />
      <View style={layout.footer}>
        <Button icon="add" label="New list" onPress={() => setCreating(true)} style={layout.fill} />
      </View>
      <NewListSheet open={creating} onClose={() => setCreating(false)} />
    </>
  );
}
