import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import mark from '../../assets/images/mark.png';
import { layout } from './layout';
import { Text } from './Text';

export function Wordmark(): ReactNode {
  return (
    <View style={layout.row}>
      <Image source={mark} alt="" aria-hidden contentFit="contain" style={styles.mark} />
      <Text role="heading" variant="display" allowFontScaling={false}>
        Reelbout
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ mark: { width: 36, height: 30 } });
