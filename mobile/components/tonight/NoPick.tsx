import { countOf } from '@reelbout/core';
import type { ReactNode } from 'react';
import { NO_FILTERS, type Tonight } from '../../hooks/watch/useTonight';
import { Bone, EmptyState, layout, Skeleton } from '../ui';
import { EmptyWatchlist } from '../watchlist/EmptyWatchlist';

export function NoPick({ tonight }: { tonight: Tonight }): ReactNode {
  const { watchlist, loading, count, another, filterCount, setFilters } = tonight;
  if (watchlist.titles.length === 0) return <EmptyWatchlist />;
  if (loading) {
    return (
      <Skeleton style={layout.page}>
        <Bone width={200} height={300} alignSelf="center" />
        <Bone width="60%" height={32} alignSelf="center" />
        <Bone height={68} />
      </Skeleton>
    );
  }
  if (count > 0) {
    return (
      <EmptyState
        icon="refresh"
        heading="That's everything"
        message={`Your watchlist has ${countOf(count, 'title')} for tonight, and no more.`}
        action={{ label: 'Start again', onPress: another }}
      />
    );
  }
  if (filterCount === 0) return <EmptyWatchlist heading="Nothing on your watchlist is out yet" />;
  return (
    <EmptyState
      icon="options-outline"
      heading="Nothing fits"
      message="No title on your watchlist is known to match these filters."
      action={{ label: 'Clear filters', onPress: () => setFilters(NO_FILTERS) }}
    />
  );
}
