import { useNavigation } from '@react-navigation/native';
import { countOf } from '@reelbout/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectSyncPhase, type SyncPhase } from '../../store/sync/status';
import { Banner, Text } from '../ui';

const WHEN: Partial<Record<SyncPhase, string>> = {
  offline: "when you're back online",
  heldUp: 'as soon as the server is ready',
};

/** Says how much of the member's work on a list the others cannot see yet, and why. */
export function WaitingChanges({ listId }: { listId: string }): ReactNode {
  const navigation = useNavigation();
  const phase = useAppSelector(selectSyncPhase);
  const count = useAppSelector(
    (state) => state.outbox.writes.filter(({ input }) => input.id === listId).length,
  );
  if (phase === 'lapsed') {
    const text = count > 0 ? `Signed out, with ${countOf(count, 'change')} waiting` : 'Signed out';
    return (
      <Banner
        icon="warning"
        text={text}
        action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
      />
    );
  }
  if (count === 0 || !WHEN[phase]) return null;
  return (
    <Text variant="small" color="muted" centered>
      {`${countOf(count, 'change')} will sync ${WHEN[phase]}.`}
    </Text>
  );
}
