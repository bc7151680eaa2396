import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, type ColorName } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  icon?: IconName;
  color?: ColorName;
  fill?: ColorName;
}

export function Chip({ label, icon, color = 'text', fill = 'line' }: Props): ReactNode {
  return (
    <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="caption" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
});
