import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '../ui';

export function EmptyWatchlist({ heading = 'Your watchlist is empty' }: { heading?: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="bookmark-outline"
      heading={heading}
      message="Swipe right in the Deck on whatever you want to watch."
      action={{
        label: 'Open the Deck',
        onPress: () => navigation.navigate('Tabs', { screen: 'Deck' }, { pop: true }),
      }}
    />
  );
}
