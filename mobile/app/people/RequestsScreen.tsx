import { countOf } from '@reelbout/core';
import type { ReactNode } from 'react';
import { MembersOnly } from '../../components/auth/MembersOnly';
import { PagedPeople } from '../../components/people/PagedPeople';
import { PersonRow } from '../../components/people/PersonRow';
import { RequestButtons } from '../../components/people/RequestButtons';
import { EmptyState, Screen } from '../../components/ui';
import { useMyCounts } from '../../hooks/people/useMyCounts';

export function RequestsScreen(): ReactNode {
  const count = useMyCounts()?.requests;
  return (
    <Screen title="Requests" trailing={count ? countOf(count, 'request') : null}>
      <MembersOnly reason="Sign in to see who has asked to follow you.">
        <PagedPeople
          source={{ list: 'requests' }}
          renderRow={(person) => <PersonRow person={person} footer={<RequestButtons person={person} />} />}
          empty={
            <EmptyState
              icon="person-add-outline"
              heading="No requests"
              message="While your profile is private, people who ask to follow you wait here."
            />
          }
        />
      </MembersOnly>
    </Screen>
  );
}
