import type { Profile, TypeFilter } from '@reelbout/core';
import type { ReactNode } from 'react';
import { useTie } from '../../hooks/people/useTie';
import { EmptyState } from '../ui';

const KINDS: Record<TypeFilter, string> = { film: 'films', tv: 'shows', all: 'titles' };

export function PrivateNotice({ person }: { person: Profile }): ReactNode {
  const { follow } = useTie(person);
  return (
    <EmptyState
      icon="lock-closed-outline"
      heading="This profile is private"
      message={
        follow
          ? 'Their canon opens here once they approve your request.'
          : 'Follow to send a request. Once it is approved, you can see their canon and your taste match.'
      }
    />
  );
}

export function NothingRanked({ person, filter }: { person: Profile; filter: TypeFilter }): ReactNode {
  return (
    <EmptyState
      icon="trophy-outline"
      heading={`No ${KINDS[filter]} yet`}
      message={`The ${KINDS[filter]} that ${person.displayName} ranks will show here.`}
    />
  );
}
