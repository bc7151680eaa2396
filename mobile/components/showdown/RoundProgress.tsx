import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { Text } from '../ui';
import { Countdown } from './Countdown';
import { ROUND_NAMES } from './describe';

/** The open round's name, its time left, and its place among the four. */
export function RoundProgress({ round, endsAt }: { round: number; endsAt: number }): ReactNode {
  return (
    <View style={styles.progress}>
      <View style={styles.words}>
        <Text variant="strong">{ROUND_NAMES[round - 1]}</Text>
        <Countdown endsAt={endsAt} />
      </View>
      <View aria-hidden style={styles.steps}>
        {ROUND_NAMES.map((name, index) => (
          <View key={name} style={[styles.step, index < round && styles.reached]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.sm },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  steps: { flexDirection: 'row', gap: space.xs },
  step: { flex: 1, height: 4, borderRadius: radius.round, backgroundColor: colors.line },
  reached: { backgroundColor: colors.accent },
});
