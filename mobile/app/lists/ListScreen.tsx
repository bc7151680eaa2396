import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListPage } from '../../components/lists/ListPage';
import { WithList } from '../../components/lists/WithList';

export function ListScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  return (
    <WithList key={params.id} id={params.id}>
      {(list, read) => <ListPage list={list} read={read} />}
    </WithList>
  );
}
