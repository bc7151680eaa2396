import { Animated, Platform } from 'react-native';

/** The shared parts do without Reanimated, so that a poll link opens without downloading it. */
export function fadeTo(
  opacity: Animated.Value,
  toValue: number,
  duration: number,
): Animated.CompositeAnimation {
  return Animated.timing(opacity, {
    toValue,
    duration,
    useNativeDriver: Platform.OS !== 'web',
    isInteraction: false,
  });
}
