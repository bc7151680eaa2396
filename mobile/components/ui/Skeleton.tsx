import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { fadeTo } from './fade';

const SHIMMER_MS = 800;

/** Shimmers the Bones inside it while their content loads. */
export function Skeleton({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const shimmer = Animated.loop(
      Animated.sequence([fadeTo(opacity, 0.45, SHIMMER_MS), fadeTo(opacity, 1, SHIMMER_MS)]),
    );
    shimmer.start();
    void AccessibilityInfo.isReduceMotionEnabled().then((still) => still && shimmer.stop());
    return shimmer.stop;
  }, [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, { opacity }]}>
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
