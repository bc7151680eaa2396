import type { ReactNode } from 'react';
import { useRefreshWithTab } from '../../hooks/discover/useRefreshWithTab';
import { useRead } from '../../hooks/useRead';
import { pollsApi } from '../../services/pollsApi';
import { Rail } from '../discover/Rail';
import { Text } from '../ui';
import { DEBATE_CARD_WIDTH, DebateCard } from './DebateCard';

/** Discover's Open debates, which are read again whenever the tab is. */
export function DebatesRail({ refreshing }: { refreshing: boolean }): ReactNode {
  const read = useRead(pollsApi.endpoints.debates, undefined);
  useRefreshWithTab(read, refreshing);

  const note = read.data
    ? 'No debates are open right now.'
    : read.failure && "Debates didn't load. Refresh to try again.";
  return (
    <Rail
      heading="Open debates"
      items={read.data?.polls ?? []}
      itemWidth={DEBATE_CARD_WIDTH}
      renderItem={(debate) => <DebateCard debate={debate} />}
      fallback={note && <Text color="secondary">{note}</Text>}
    />
  );
}
