import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, TOUCH_SIZE } from '../../constants/theme';
import { haptics } from '../../services/haptics';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface ChoiceProps<Value> {
  /** Spoken, not shown. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A pill with one of a few options chosen. */
export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        const choose = (): void => {
          haptics.select();
          onChange(option.value);
        };
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={choose}
            style={styles.option}
          >
            <View style={[styles.pill, chosen && styles.chosen]}>
              <Text variant="label" color={chosen ? 'background' : 'secondary'} numberOfLines={1}>
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.round, backgroundColor: colors.surface },
  option: { flexGrow: 1, flexShrink: 1, minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, padding: space.xs },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
  },
  chosen: { backgroundColor: colors.text },
});
