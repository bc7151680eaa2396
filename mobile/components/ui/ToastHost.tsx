import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space, TOUCH_SIZE } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { hideToast } from '../../store/slices/toast';
import { Button } from './Button';
import { fadeTo } from './fade';
import { Icon } from './Icon';
import { Text } from './Text';

const BRIEF_MS = 3_000;
const LONG_MS = 7_000;

/** Shows the toast that `showToast` last asked for. */
export function ToastHost(): ReactNode {
  const toast = useAppSelector((state) => state.toast);
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    fadeTo(opacity, 1, 150).start();
    const timer = setTimeout(
      () => dispatch(hideToast()),
      toast.action || toast.tone === 'error' ? LONG_MS : BRIEF_MS,
    );
    return () => {
      clearTimeout(timer);
      opacity.setValue(0);
    };
  }, [dispatch, opacity, toast]);

  if (!toast) return null;
  const { text, tone, action } = toast;
  const act = (): void => {
    dispatch(hideToast());
    action?.onPress();
  };
  return (
    <View style={[styles.layer, { top: top + space.sm }]}>
      <Animated.View role="alert" style={[styles.toast, { opacity }]}>
        <Icon
          size={18}
          {...(tone === 'error'
            ? { name: 'alert-circle', color: 'accentText' }
            : { name: 'checkmark-circle', color: 'green' })}
        />
        <Text variant="small" style={styles.text}>
          {text}
        </Text>
        {action && <Button variant="plain" compact label={action.label} onPress={act} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Clear of the header's corner buttons.
  layer: {
    position: 'absolute',
    left: TOUCH_SIZE,
    right: TOUCH_SIZE,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
  text: { flexShrink: 1, paddingVertical: space.sm },
});
