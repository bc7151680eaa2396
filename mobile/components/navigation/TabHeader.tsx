import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, HEADER_HEIGHT, space } from '../../constants/theme';
import { Bell } from '../notifications/Bell';
import { layout, Text, Wordmark } from '../ui';
import { SearchButton } from './SearchButton';

export interface TabHeaderProps {
  /** The wordmark stands in when there is none. */
  title?: string;
  /** Icon buttons that go before Search. */
  actions?: ReactNode;
  hidden?: SharedValue<number>;
}

/** Floats over a tab's content on a gradient. */
export function TabHeader({ title, actions, hidden }: TabHeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: -(hidden?.get() ?? 0) }] }));
  const fade = useAnimatedStyle(() => ({ opacity: 1 - (hidden?.get() ?? 0) / HEADER_HEIGHT }));
  return (
    <Animated.View style={[styles.header, { paddingTop: top }, slide]}>
      <LinearGradient
        colors={[colors.background, colors.scrim, colors.clear]}
        locations={[0.2, 0.75, 1]}
        style={styles.shade}
      />
      <Animated.View style={[styles.bar, fade]}>
        <View style={layout.fill}>
          {title ? (
            <Text role="heading" variant="display" numberOfLines={1} allowFontScaling={false}>
              {title}
            </Text>
          ) : (
            <Wordmark yields />
          )}
        </View>
        {actions}
        <SearchButton />
        <Bell />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  shade: { position: 'absolute', top: 0, left: 0, right: 0, bottom: -space.sm, pointerEvents: 'none' },
  bar: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
});
