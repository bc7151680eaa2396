import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space, TOUCH_SIZE } from '../../constants/theme';
import { useInbox } from '../../hooks/notifications/useInbox';
import { Button, EmptyState, layout, ReadPlaceholder, RetryBanner, SkeletonRows, Text } from '../ui';
import { describeUnread } from './describe';
import { InboxRow } from './InboxRow';
import { PushInvitation } from './PushPermission';

export function InboxList(): ReactNode {
  const { read, items, loadMore, unreadCount, open, markAllRead } = useInbox();
  const placeholder = (
    <ReadPlaceholder read={read}>
      <SkeletonRows count={items ? 2 : 6} height={68} />
    </ReadPlaceholder>
  );
  const header = items && (
    <View style={styles.header}>
      <RetryBanner read={read} />
      <PushInvitation />
      {items.length > 0 && (
        <View style={[layout.row, styles.summary]}>
          <Text variant="label" color="muted" style={layout.fill}>
            {unreadCount > 0 ? describeUnread(unreadCount) : "You're all caught up"}
          </Text>
          {unreadCount > 0 && (
            <Button
              variant="plain"
              compact
              icon="checkmark-done"
              label="Mark all read"
              onPress={markAllRead}
            />
          )}
        </View>
      )}
    </View>
  );
  const empty = (
    <EmptyState
      icon="notifications-outline"
      heading="Nothing here yet"
      message="New followers, follow requests, the Weekly Showdown and tonight's pick arrive here."
    />
  );
  return (
    <FlatList
      data={items}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item }) => <InboxRow item={item} onPress={() => open(item)} />}
      onEndReached={loadMore}
      contentContainerStyle={layout.list}
      ListHeaderComponent={header}
      ListEmptyComponent={items ? empty : placeholder}
      ListFooterComponent={loadMore && placeholder}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.sm }, summary: { minHeight: TOUCH_SIZE } });
