import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { haptics } from '../../services/haptics';
import { Icon, layout, Tappable, Text } from '../ui';

interface Props {
  role: 'checkbox' | 'radio';
  label: string;
  leading?: ReactNode;
  chosen: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, label, leading, chosen, onPress }: Props): ReactNode {
  const choose = (): void => {
    haptics.select();
    onPress();
  };
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={chosen}
      onPress={choose}
      style={[styles.row, chosen && styles.chosen]}
    >
      {leading}
      <Text variant="strong" style={layout.fill}>
        {label}
      </Text>
      <Icon
        size={24}
        name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
        color={chosen ? 'accentText' : 'muted'}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.accentWash },
});
