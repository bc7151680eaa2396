import { countOf } from '@reelbout/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectOffline } from '../../store/slices/connection';
import { Text } from '../ui';

/** While offline, says how much of the member's work on a list the others cannot see yet. */
export function WaitingChanges({ listId }: { listId: string }): ReactNode {
  const count = useAppSelector((state) =>
    selectOffline(state) ? state.outbox.writes.filter(({ input }) => input.id === listId).length : 0,
  );
  if (count === 0) return null;
  return (
    <Text variant="small" color="muted" centered>
      {`${countOf(count, 'change')} will sync when you're back online.`}
    </Text>
  );
}
