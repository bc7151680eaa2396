import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SearchButton } from '../../components/navigation/SearchButton';
import { SeenGrid } from '../../components/onboarding/SeenGrid';
import { Screen, Text } from '../../components/ui';

export function AddTitlesScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen title="Add titles" trailing={<SearchButton />}>
      <SeenGrid onContinue={() => navigation.navigate('Tabs', { screen: 'Rank' }, { pop: true })}>
        <Text color="secondary">Tap the ones you've seen, or search for any other.</Text>
      </SeenGrid>
    </Screen>
  );
}
