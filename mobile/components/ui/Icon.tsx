import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { colors, type ColorName } from '../../constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration only: whatever holds it carries the spoken label. */
export function Icon({
  name,
  size = 22,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactNode {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
