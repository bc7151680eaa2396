import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from '../ui';

export function SearchButton(): ReactNode {
  const navigation = useNavigation();
  return <IconButton icon="search" label="Search" onPress={() => navigation.navigate('Search')} />;
}
