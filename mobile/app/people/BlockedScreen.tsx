import type { Person } from '@reelbout/core';
import type { ReactNode } from 'react';
import { MembersOnly } from '../../components/auth/MembersOnly';
import { PagedPeople } from '../../components/people/PagedPeople';
import { PersonRow } from '../../components/people/PersonRow';
import { Button, EmptyState, Screen } from '../../components/ui';
import { usePersonActions } from '../../hooks/people/usePersonActions';

function UnblockButton({ person }: { person: Person }): ReactNode {
  const { unblock } = usePersonActions(person);
  return (
    <Button
      variant="glass"
      compact
      label="Unblock"
      aria-label={`Unblock ${person.displayName}`}
      onPress={unblock}
    />
  );
}

export function BlockedScreen(): ReactNode {
  return (
    <Screen title="Blocked members">
      <MembersOnly reason="Sign in to see who you have blocked.">
        <PagedPeople
          source={{ list: 'blocked' }}
          renderRow={(person) => (
            <PersonRow person={person} onPress={null} trailing={<UnblockButton person={person} />} />
          )}
          empty={
            <EmptyState
              icon="ban-outline"
              heading="Nobody is blocked"
              message="To block someone, open their profile and tap the three dots."
            />
          }
        />
      </MembersOnly>
    </Screen>
  );
}
