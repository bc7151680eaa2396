import { countOf } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts } from '../../constants/theme';
import { layout, Meter, Text } from '../ui';

function verdictOn(percent: number): string {
  if (percent >= 85) return 'Kindred spirits';
  if (percent >= 70) return 'Same corner';
  if (percent >= 55) return 'Sparring partners';
  return percent >= 40 ? 'Split decision' : 'Arch rivals';
}

export function Agreement({ share, inCommon }: { share: number; inCommon: number }): ReactNode {
  const percent = Math.round(share * 100);
  const color = percent >= 55 ? 'green' : 'accentText';
  return (
    <View style={layout.card}>
      <View style={layout.row}>
        <Text variant="subheading" style={layout.fill}>
          {verdictOn(percent)}
        </Text>
        <Text variant="display" color={color} style={styles.percent}>
          {percent}%
        </Text>
      </View>
      <Meter label="Agreement" share={share} color={color} height={8} />
      <Text variant="small" color="secondary">
        {`Take any two of the ${countOf(inCommon, 'title')} you've both voted on, and you order them the same way ${percent}% of the time. Chance would give 50%.`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ percent: { fontFamily: fonts.mono } });
