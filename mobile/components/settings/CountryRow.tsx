import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCountryName } from '../../hooks/settings/useCountryName';
import { Row } from '../ui';

export function CountryRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <Row
      icon="globe-outline"
      label="Country"
      detail={useCountryName()}
      onPress={() => navigation.navigate('Country')}
    />
  );
}
