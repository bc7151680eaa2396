import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, radius, space } from '../../constants/theme';
import { Text } from '../ui';

/** A red number in the corner of a poster. */
export function RankDisc({ rank, size = 22 }: { rank: number; size?: number }): ReactNode {
  return (
    <View style={[styles.disc, { minWidth: size, height: size }]}>
      <Text variant={size > 24 ? 'label' : 'caption'} allowFontScaling={false} style={styles.number}>
        {rank}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    top: space.xs,
    left: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  number: { fontFamily: fonts.heavy },
});
