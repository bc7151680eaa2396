import type { Tier } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, radius, tierColors } from '../../constants/theme';
import { Text } from '../ui';

export function TierBadge({ tier }: { tier: Tier }): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={`Tier ${tier}`}
      style={[styles.badge, { backgroundColor: colors[tierColors[tier]] }]}
    >
      <Text variant="strong" color="background" allowFontScaling={false} style={styles.letter}>
        {tier}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.poster,
  },
  letter: { fontFamily: fonts.heavy },
});
