import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, HEADER_HEIGHT, space } from '../../constants/theme';
import { BackButton } from './BackButton';
import { KeyboardAvoidingView } from './keyboard';
import { layout } from './layout';
import { Text } from './Text';

interface Props {
  /** A heading, or something in its place, such as a search field. */
  title: ReactNode;
  /** At the header's right: a count or icon buttons. */
  trailing?: ReactNode;
  /** For a screen with a search field: its content ends where the keyboard begins. */
  searching?: boolean;
  children: ReactNode;
}

/** A screen on the stack: safe areas, and a header with Back. */
export function Screen({ title, trailing, searching, children }: Props): ReactNode {
  return (
    <SafeFrame>
      <View style={styles.header}>
        <BackButton />
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <Text role="heading" variant="subheading" numberOfLines={1}>
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        {typeof trailing === 'string' ? (
          <Text variant="small" color="muted" style={styles.count}>
            {trailing}
          </Text>
        ) : (
          trailing
        )}
      </View>
      {searching ? (
        <KeyboardAvoidingView behavior="padding" style={layout.fill}>
          {children}
        </KeyboardAvoidingView>
      ) : (
        children
      )}
    </SafeFrame>
  );
}

/** The whole screen, clear of the status bar and the home bar. */
export function SafeFrame({ children }: { children: ReactNode }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return <View style={[styles.frame, { paddingTop: top, paddingBottom: bottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  title: { flex: 1, paddingRight: space.md },
  count: { paddingRight: space.md },
});
