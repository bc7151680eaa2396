import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { colors, type ColorName } from '../../constants/theme';

interface Props {
  /** Spoken, not shown. */
  label: string;
  /** From 0 to 1. */
  share: number;
  color?: ColorName;
  height?: number;
}

/** A bar filled to a share: confidence, progress or votes. */
export function Meter({ label, share, color = 'accent', height = 4 }: Props): ReactNode {
  const percent = Math.round(share * 100);
  return (
    <View
      // VoiceOver skips a View without `accessible`. On Android it would add a second focus stop to a row.
      accessible={Platform.OS === 'ios'}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Svg width="100%" height={height}>
        <Rect width="100%" height={height} rx={height / 2} fill={colors.line} />
        <Rect width={`${percent}%`} height={height} rx={height / 2} fill={colors[color]} />
      </Svg>
    </View>
  );
}
