import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, type ColorName } from '../../constants/theme';
import { useSingleTap } from '../../hooks/ranking/useSingleTap';
import type { Deck } from '../../hooks/watch/useDeck';
import { Icon, Tappable, Text, type IconName } from '../ui';
import { ANSWERS } from './answers';

interface DiscProps {
  label: string;
  icon: IconName;
  color: ColorName;
  /** Disabled without one. */
  onPress?: () => void;
}

function DiscButton({ label, icon, color, onPress }: DiscProps): ReactNode {
  return (
    <Tappable aria-label={label} disabled={!onPress} onPress={onPress} style={styles.button}>
      <View style={styles.disc}>
        <Icon name={icon} size={24} color={color} />
      </View>
      <Text variant="caption" color="secondary" centered>
        {label}
      </Text>
    </Tappable>
  );
}

export function DeckButtons({ deck: { cardsLeft, undoable, answer, undo } }: { deck: Deck }): ReactNode {
  const { resting, once } = useSingleTap();
  const top = cardsLeft.at(0);
  return (
    <View style={[styles.row, resting && styles.resting]}>
      <DiscButton label="Undo" icon="arrow-undo" color="secondary" onPress={undoable && undo} />
      {ANSWERS.map((each) => (
        <DiscButton
          key={each.answer}
          {...each}
          onPress={top && (() => once(() => answer(top, each.answer)))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  resting: { pointerEvents: 'none' },
  button: { flex: 1, maxWidth: 84, alignItems: 'center', gap: space.xs },
  disc: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
});
