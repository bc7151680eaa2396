import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, TOUCH_SIZE, type ColorName } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Props extends TappableProps {
  icon: IconName;
  /** Spoken, not shown. */
  label: string;
  color?: ColorName;
  fill?: ColorName;
  count?: number;
}

export function IconButton({
  icon,
  label,
  color,
  fill = 'clear',
  count = 0,
  style,
  ...rest
}: Props): ReactNode {
  return (
    <Tappable aria-label={label} style={[styles.button, { backgroundColor: colors[fill] }, style]} {...rest}>
      <Icon name={icon} size={fill === 'clear' ? 24 : 20} color={color} />
      {count > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" allowFontScaling={false}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});
