import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import type { ChoiceProps } from './Segmented';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function UnderlinedTabs<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <View role="tablist" aria-label={label} style={styles.tabs}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.tab, chosen && styles.chosen]}
          >
            <Text variant="label" color={chosen ? 'accentText' : 'secondary'} centered>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.line },
  tab: {
    flex: 1,
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 2,
    borderColor: colors.clear,
  },
  chosen: { borderColor: colors.accentText },
});
