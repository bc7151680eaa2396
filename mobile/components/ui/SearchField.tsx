import { MAX_SEARCH_LENGTH } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, radius, space, TOUCH_SIZE } from '../../constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  /** The placeholder and the spoken label. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: Props): ReactNode {
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accentText}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxLength={MAX_SEARCH_LENGTH}
        style={[styles.input, value === '' && styles.withoutClear]}
      />
      <View style={styles.icon}>
        <Icon name="search" size={18} color="muted" />
      </View>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear"
          color="muted"
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: TOUCH_SIZE,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: 16,
  },
  withoutClear: { paddingRight: 0 },
  icon: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
