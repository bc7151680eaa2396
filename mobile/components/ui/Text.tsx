import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, typeScale, type ColorName } from '../../constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', centered, style, ...rest }: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[styles[variant], { color: colors[color] }, centered && styles.centered, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ ...typeScale, centered: { textAlign: 'center' } });
