import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH_SIZE } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Props extends TappableProps {
  label: string;
  /** One `primary` a screen. `outline` is for what ends or removes something. */
  variant?: 'primary' | 'glass' | 'outline' | 'plain';
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  compact,
  busy,
  disabled,
  style,
  ...rest
}: Props): ReactNode {
  const color = variant === 'outline' || variant === 'plain' ? 'accentText' : 'text';
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, compact && styles.compact, styles[variant], style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={color} centered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.sheet,
  },
  compact: { minHeight: TOUCH_SIZE, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  glass: { backgroundColor: colors.glass },
  outline: { borderWidth: 1, borderColor: colors.accent },
  plain: { paddingHorizontal: space.sm },
});
