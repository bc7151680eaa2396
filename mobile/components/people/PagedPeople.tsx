import type { ComponentProps, ReactNode } from 'react';
import { usePeopleList } from '../../hooks/people/usePeopleList';
import type { PeopleSource } from '../../services/peopleApi';
import { PeopleList } from './PeopleList';

type Props = { source: PeopleSource } & Pick<ComponentProps<typeof PeopleList>, 'empty' | 'renderRow'>;

export function PagedPeople({ source, ...list }: Props): ReactNode {
  return <PeopleList {...usePeopleList(source)} {...list} />;
}
