import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { TogetherPage } from '../../components/lists/TogetherPage';
import { WithList } from '../../components/lists/WithList';

export function TogetherScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  return (
    <WithList key={params.id} id={params.id}>
      {(list) => <TogetherPage list={list} />}
    </WithList>
  );
}
