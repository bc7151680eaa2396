import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { colors, radius, space } from '../../constants/theme';
import { Text } from '../ui';
import { headingOf, SWIPE_DISTANCE, type ANSWERS } from './answers';

type Props = (typeof ANSWERS)[number] & { x: SharedValue<number>; y: SharedValue<number> };

/** Fades in as its card nears this answer. */
export function Stamp({ answer, label, color, x, y }: Props): ReactNode {
  const fade = useAnimatedStyle(() => {
    const heading = headingOf(x.get(), y.get());
    const share = heading.answer === answer ? heading.distance / SWIPE_DISTANCE : 0;
    return { opacity: Math.min(1, Math.max(0, share)) };
  });
  return (
    <Animated.View aria-hidden style={[styles.stamp, styles[answer], { borderColor: colors[color] }, fade]}>
      <Text variant="display" color={color} allowFontScaling={false} style={styles.word}>
        {label}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    position: 'absolute',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 3,
    borderRadius: radius.card,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  word: { textTransform: 'uppercase', letterSpacing: 1 },
  want: { top: space.xxl, left: space.xl, transform: [{ rotate: '-12deg' }] },
  dismissed: { top: space.xxl, right: space.lg, transform: [{ rotate: '12deg' }] },
  seen: { top: '45%', alignSelf: 'center' },
});
