import type { ComponentProps, ReactNode } from 'react';
import { useSpokenChange } from '../../hooks/useSpokenChange';
import { Text } from './Text';

/** Text that a screen reader says as it changes. On Android, a Text ignores `aria-live`. */
export function LiveText(props: ComponentProps<typeof Text> & { children: string }): ReactNode {
  useSpokenChange(props.children);
  return <Text accessibilityLiveRegion="polite" {...props} />;
}
