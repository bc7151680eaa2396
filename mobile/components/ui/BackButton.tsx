import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from './IconButton';

export function BackButton(): ReactNode {
  const navigation = useNavigation();
  return <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />;
}
