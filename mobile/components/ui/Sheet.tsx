import { use, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MAX_COLUMN_WIDTH, radius, space } from '../../constants/theme';
import { useAppStateIs } from '../../hooks/useAppStateIs';
import { useAppSelector } from '../../store/hooks';
import { selectLock } from '../../store/slices/lock';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { KeyboardAvoidingView } from './keyboard';
import { ScreenFocusContext } from './ScreenFocusContext';
import { Text } from './Text';

interface Props {
  heading: string;
  message?: string;
  onClose: () => void;
  /** On iOS, giving it fades the sheet out, and it is called once that is over. */
  onGone?: () => void;
  children: ReactNode;
}

/** A panel over the foot of the screen. Render it only while it is open. */
export function Sheet({ heading, message, onClose, onGone, children }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  // A Modal renders above the lock screen, and above a screen that a deep link pushes.
  const { locked: isLocked, enabled: isLockEnabled } = useAppSelector(selectLock);
  const isScreenFocused = use(ScreenFocusContext);
  // It also renders above the blur that hides the app switcher's snapshot.
  const isContentHidden = useAppStateIs('inactive') && isLockEnabled;
  return (
    <Modal
      visible={isScreenFocused && !isLocked && !onGone}
      onDismiss={onGone}
      transparent
      animationType="fade"
      aria-label={heading}
      onRequestClose={onClose}
      statusBarTranslucent
    >
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, { paddingBottom: bottom, opacity: isContentHidden ? 0 : 1 }]}>
          <View style={styles.top}>
            <Text role="heading" aria-level={2} variant="subheading" style={styles.heading}>
              {heading}
            </Text>
            <IconButton icon="close" label="Close" color="secondary" onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {message && <Text color="secondary">{message}</Text>}
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps extends Omit<Props, 'children'> {
  confirm: { label: string; onPress: () => void; busy?: boolean };
}

/** Asks before something that is hard to take back. `Alert.alert` does nothing in a browser. */
export function ConfirmSheet({ confirm, ...sheet }: ConfirmProps): ReactNode {
  return (
    <Sheet {...sheet}>
      <Button {...confirm} />
      <Button variant="glass" label="Cancel" onPress={sheet.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    maxHeight: '88%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  top: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  heading: { flex: 1 },
  content: { gap: space.md, padding: space.lg, paddingTop: 0 },
});
