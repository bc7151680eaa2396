import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from './keyboard';
import { layout } from './layout';

const ROOM_FOR_ERROR_AND_BUTTON = 120;

/** A scrolling page that keeps the field being typed in above the keyboard. */
export function FormPage({
  children,
  style = layout.page,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={ROOM_FOR_ERROR_AND_BUTTON}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={style}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
