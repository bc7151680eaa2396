import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListBouts } from '../../components/lists/ListBouts';
import { WithList } from '../../components/lists/WithList';

export function ListVoteScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  return (
    <WithList key={params.id} id={params.id}>
      {(list) => <ListBouts list={list} />}
    </WithList>
  );
}
