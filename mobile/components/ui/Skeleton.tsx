import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { colors, radius, space } from '../../constants/theme';

const shimmer = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Shimmers the Bones inside it while their content loads. */
export function Skeleton({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const still = useReducedMotion();
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, still ? null : shimmer]}>
      {children}
    </Animated.View>
  );
}

export function Bone(size: ViewStyle): ReactNode {
  return <View style={[styles.bone, size]} />;
}

export function SkeletonRows({ count = 6, height = 96 }: { count?: number; height?: number }): ReactNode {
  return (
    <Skeleton style={styles.rows}>
      {Array.from({ length: count }, (_, row) => (
        <Bone key={row} height={height} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  bone: { borderRadius: radius.card, backgroundColor: colors.raised },
  rows: { gap: space.sm },
});
