import { memo, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, FadeInUp } from 'react-native-reanimated';
import { space } from '../../constants/theme';
import type { RankMove } from '../../hooks/ranking/useBouts';
import { Icon, Text } from '../ui';

function Move({ entry: { title, rank }, from }: RankMove): ReactNode {
  const places = Math.abs(from - rank);
  const rose = rank < from;
  const color = places === 0 ? 'muted' : rose ? 'green' : 'accentText';
  const change = places === 0 ? 'stays at' : `${rose ? 'rises' : 'falls'} ${places} to`;
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`${title.name} ${change} number ${rank}`}
      entering={(rose ? FadeInDown : FadeInUp).duration(260)}
      style={styles.move}
    >
      <Icon name={places === 0 ? 'remove' : rose ? 'caret-up' : 'caret-down'} size={14} color={color} />
      {places > 0 && (
        <Text variant="smallFigure" color={color}>
          {places}
        </Text>
      )}
      <Text variant="caption" color="secondary" numberOfLines={1} style={styles.name}>
        {title.name}
      </Text>
      <Text variant="smallFigure">#{rank}</Text>
    </Animated.View>
  );
}

const Moves = memo(function Moves({ moves }: { moves: RankMove[] }): ReactNode {
  return (
    <View aria-live="polite" style={styles.moves}>
      {moves.map((move) => (
        <Move key={`${move.entry.titleId}/${move.entry.votes}`} {...move} />
      ))}
    </View>
  );
});

/** Where the last vote took its two titles. It is drawn after the next pair. */
export function RankMoves({ moves }: { moves: RankMove[] }): ReactNode {
  return <Moves moves={useDeferredValue(moves)} />;
}

const styles = StyleSheet.create({
  moves: { minHeight: 18, flexDirection: 'row', gap: space.md, overflow: 'hidden' },
  move: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  name: { flexShrink: 1 },
});
