import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fonts, radius, space } from '../../constants/theme';
import { FieldError } from './FieldError';
import { Text } from './Text';

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, style, ...input }: Props): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="label" color="secondary" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accentText}
        keyboardAppearance="dark"
        style={[styles.input, error !== undefined && styles.faulty, style]}
        {...input}
      />
      {error && <FieldError message={error} />}
      {!error && hint && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  input: {
    minHeight: 48,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: 16,
  },
  faulty: { borderColor: colors.accentText },
});
