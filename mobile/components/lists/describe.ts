import { countOf, type ListKind, type ListMember, type ListSummary } from '@reelbout/core';
import type { MyList } from '../../hooks/lists/useSharedList';

const KIND_NAMES: Record<ListKind, string> = { film: 'Films', tv: 'TV', both: 'Films and TV' };

/** Lines break only between its parts. */
export function describeList({ kind, titleCount, memberCount }: Omit<ListSummary, 'covers'>): string {
  return [KIND_NAMES[kind], countOf(titleCount, 'title'), countOf(memberCount, 'member')]
    .map((part) => part.replace(/ /g, '\u00a0'))
    .join(' · ');
}

export function nameOf({ uid, person }: ListMember, { me }: MyList): string {
  return uid === me.uid ? 'You' : (person?.displayName ?? 'Hidden member');
}
