import { countOf, type ListKind, type ListMember, type ListSummary } from '@reelbout/core';
import type { MyList } from '../../hooks/lists/useSharedList';

const TITLE_NOUNS: Record<ListKind, string> = { film: 'film', tv: 'show', both: 'title' };

export function describeList({ kind, titleCount, memberCount }: Omit<ListSummary, 'covers'>): string {
  return `${countOf(titleCount, TITLE_NOUNS[kind])} · ${countOf(memberCount, 'member')}`;
}

export function nameOf({ uid, person }: ListMember, { me }: MyList): string {
  return uid === me.uid ? 'You' : (person?.displayName ?? 'Hidden member');
}
