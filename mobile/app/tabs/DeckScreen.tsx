import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CardStack } from '../../components/deck/CardStack';
import { DeckBar } from '../../components/deck/DeckBar';
import { DeckButtons } from '../../components/deck/DeckButtons';
import { NoCards } from '../../components/deck/NoCards';
import { TabHeader } from '../../components/navigation/TabHeader';
import { layout, RetryBanner } from '../../components/ui';
import { HEADER_HEIGHT, space } from '../../constants/theme';
import { useDeck } from '../../hooks/watch/useDeck';

/** Not a scrolling page, since a swipe up is an answer. The cards take whatever room is left. */
export function DeckScreen(): ReactNode {
  const { top } = useSafeAreaInsets();
  const deck = useDeck();
  const hasCards = deck.cardsLeft.length > 0;
  return (
    <GestureHandlerRootView style={layout.fill}>
      <TabHeader title="Deck" />
      <View style={[styles.page, { paddingTop: top + HEADER_HEIGHT + space.sm }]}>
        <DeckBar deck={deck} />
        {hasCards && deck.read.failure && <RetryBanner read={deck.read} />}
        <View style={styles.table}>
          {!hasCards && <NoCards deck={deck} />}
          <CardStack deck={deck} />
        </View>
        {hasCards && <DeckButtons deck={deck} />}
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm, overflow: 'hidden' },
  table: { flex: 1, zIndex: 1, marginVertical: space.xs },
});
