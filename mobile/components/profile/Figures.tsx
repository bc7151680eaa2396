import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, radius, space } from '../../constants/theme';
import { Tappable, Text } from '../ui';

interface Figure {
  label: string;
  /** Shown in place of the label under a count of 1. */
  singular?: string;
  count: number;
  onPress: () => void;
}

/** A profile's counts, side by side. Each opens what it counts. */
export function Figures({ figures }: { figures: Figure[] }): ReactNode {
  return (
    <View style={styles.figures}>
      {figures.map(({ label, singular = label, count, onPress }) => (
        <Tappable key={label} aria-label={`${label}: ${count}`} onPress={onPress} style={styles.figure}>
          <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit style={styles.count}>
            {count.toLocaleString('en')}
          </Text>
          <Text variant="caption" color="muted">
            {count === 1 ? singular : label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: 1, overflow: 'hidden', borderRadius: radius.card },
  figure: { flex: 1, alignItems: 'center', paddingVertical: space.md, backgroundColor: colors.surface },
  count: { fontFamily: fonts.mono },
});
