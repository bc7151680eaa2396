import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Tournament } from '../../components/showdown/Tournament';
import {
  Bone,
  EmptyState,
  IconButton,
  layout,
  PullToRefresh,
  ReadPlaceholder,
  RetryBanner,
  Screen,
  Skeleton,
} from '../../components/ui';
import { useRefresh } from '../../hooks/discover/useRefresh';
import { useCurrentShowdown } from '../../hooks/showdown/useCurrentShowdown';
import { useShareLink } from '../../hooks/useShareLink';

export function ShowdownScreen(): ReactNode {
  const read = useCurrentShowdown();
  const { refreshing, refresh } = useRefresh(read);
  const share = useShareLink();
  if (!read.data)
    return (
      <Screen title="Weekly Showdown">
        <ReadPlaceholder read={read}>
          <Skeleton style={layout.page}>
            <Bone height={200} />
            <Bone height={48} />
            <Bone flex={1} />
          </Skeleton>
        </ReadPlaceholder>
      </Screen>
    );

  const { showdown, endsAt } = read.data;
  return (
    <Screen
      title="Weekly Showdown"
      trailing={
        showdown && (
          <IconButton
            icon="share-outline"
            label="Share the Showdown"
            onPress={() => share('/showdown', `Weekly Showdown: ${showdown.theme}`)}
          />
        )
      }
    >
      <ScrollView
        contentContainerStyle={layout.page}
        refreshControl={<PullToRefresh refreshing={refreshing} onRefresh={refresh} />}
      >
        <RetryBanner read={read} />
        {showdown ? (
          <Tournament key={showdown.id} showdown={showdown} endsAt={endsAt} readAgain={read.retry} />
        ) : (
          <EmptyState
            icon="trophy-outline"
            heading="No Showdown yet"
            message="Sixteen titles, four rounds, one winner. Showdowns open on Mondays."
            action={{ label: 'Check again', onPress: read.retry, busy: read.fetching }}
          />
        )}
      </ScrollView>
    </Screen>
  );
}
