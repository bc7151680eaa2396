import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { TitlePicker } from '../../components/lists/TitlePicker';
import { WithList } from '../../components/lists/WithList';

export function ListAddScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  return (
    <WithList key={params.id} id={params.id}>
      {(list) => <TitlePicker list={list} />}
    </WithList>
  );
}
