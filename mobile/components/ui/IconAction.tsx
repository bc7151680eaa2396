import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_SIZE, type ColorName } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Props extends TappableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

/** An icon over its label, for an ActionRow. */
export function IconAction({ icon, label, color = 'secondary', ...rest }: Props): ReactNode {
  return (
    <Tappable aria-label={label} style={styles.action} {...rest}>
      <Icon name={icon} color={color} />
      <Text variant="caption" color={color} centered>
        {label}
      </Text>
    </Tappable>
  );
}

export function ActionRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  action: { flex: 1, minHeight: TOUCH_SIZE, alignItems: 'center', gap: 2, paddingVertical: space.xs },
});
