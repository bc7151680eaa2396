import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import mark from '../../assets/images/mark.png';
import { typeScale } from '../../constants/theme';
import { layout } from './layout';
import { Text } from './Text';

/** With `yields`, the mark wraps out of sight where there is room only for the name. */
export function Wordmark({ yields }: { yields?: boolean }): ReactNode {
  return (
    <View style={[layout.row, styles.markFirst, yields && styles.line]}>
      <Text role="heading" variant="display" allowFontScaling={false}>
        Reelbout
      </Text>
      <Image source={mark} alt="" aria-hidden contentFit="contain" style={styles.mark} />
    </View>
  );
}

const styles = StyleSheet.create({
  markFirst: { flexDirection: 'row-reverse', justifyContent: 'flex-end' },
  line: {
    height: typeScale.display.lineHeight,
    flexWrap: 'wrap',
    overflow: 'hidden',
  },
  mark: { width: 36, height: 30 },
});
