import { countOf } from '@reelbout/core';
import type { ReactNode } from 'react';
import { useStartRanking } from '../../hooks/history/useStartRanking';
import type { Restored } from '../../store/history/backup';
import { EmptyState } from '../ui';

export function RestoreSummary({ titles, votes }: Restored): ReactNode {
  return (
    <EmptyState
      icon="checkmark-done"
      heading="Backup restored"
      message={
        titles + votes > 0
          ? `Added ${countOf(titles, 'title')} and ${countOf(votes, 'vote')}.`
          : 'Everything in it was already here.'
      }
      action={{ label: 'Start ranking', onPress: useStartRanking() }}
    />
  );
}
