import { CODE_LENGTH } from '@reelbout/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { Text } from '../ui';

interface Props {
  code: string;
  faulty: boolean;
  onChange: (text: string) => void;
}

/** A box for each digit, under one unseen field, so that paste, autofill and screen readers work as usual. */
export function CodeBoxes({ code, faulty, onChange }: Props): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, place) => (
          <View
            key={place}
            style={[
              styles.box,
              place === CODE_LENGTH / 2 && styles.secondHalf,
              faulty && styles.faulty,
              focused && place === code.length && styles.next,
            ]}
          >
            <Text variant="figure" allowFontScaling={false} style={styles.digit}>
              {code[place]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Sign-in code"
        value={code}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance="dark"
        style={[StyleSheet.absoluteFill, styles.field]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: space.xs },
  box: {
    flex: 1,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.poster,
    backgroundColor: colors.background,
  },
  secondHalf: { marginLeft: space.sm },
  faulty: { borderColor: colors.accentText },
  next: { borderColor: colors.text },
  digit: { fontSize: 22, lineHeight: 28 },
  // iOS sends no touches to a view that is wholly clear.
  field: { opacity: 0.02, color: colors.clear, fontSize: 16 },
});
