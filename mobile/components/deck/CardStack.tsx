import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { POSTER_RATIO, space } from '../../constants/theme';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import type { Deck } from '../../hooks/watch/useDeck';
import { CARD_PEEK, SwipeCard } from './SwipeCard';

const CARDS_BEHIND = 2;
/** How far a card's words may reach below its poster. */
const MAX_FOOT = 100;

/** Fills its parent. The last card answered stays just out of sight, so that Undo can fly it back. */
export function CardStack({ deck: { cardsLeft, undoable, answer } }: { deck: Deck }): ReactNode {
  const [room, setRoom] = useState(0);
  const width = Math.min(useColumnWidth() - 2 * space.lg, room);
  const height = Math.min(room, width / POSTER_RATIO + MAX_FOOT);
  const stacked = cardsLeft.slice(0, CARDS_BEHIND + 1).map((card, depth) => ({ card, depth }));
  const backToFront = [...stacked.reverse(), ...(undoable ? [{ ...undoable, depth: 0 }] : [])];
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setRoom(layout.height)}
      style={styles.stack}
    >
      {backToFront.map((each) => (
        <SwipeCard
          key={each.card.title.id}
          {...each}
          width={width}
          height={height}
          onAnswer={(chosen) => answer(each.card, chosen)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    top: CARDS_BEHIND * CARD_PEEK,
    bottom: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
