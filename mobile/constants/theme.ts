import type { Tier } from '@reelbout/core';
import { Platform } from 'react-native';

export const colors = {
  background: '#000000',
  surface: '#1A1A1A',
  raised: '#222222',
  line: '#333333',
  accent: '#D11030',
  /** The accent itself is too dark for text on black. */
  accentText: '#FF6B6B',
  accentWash: 'rgba(209, 16, 48, 0.22)',
  text: '#FFFFFF',
  secondary: '#B0B0B0',
  muted: '#999999',
  gold: '#FFD700',
  green: '#4CAF50',
  glass: 'rgba(255, 255, 255, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  clear: 'rgba(0, 0, 0, 0)',
} as const;

export type ColorName = keyof typeof colors;

export const tierColors: Record<Tier, ColorName> = {
  S: 'gold',
  A: 'accentText',
  B: 'text',
  C: 'secondary',
  D: 'muted',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { poster: 8, card: 12, sheet: 20, round: 999 } as const;

/** A browser shows its own font until ours has downloaded. */
const family = (name: string): string => (Platform.OS === 'web' ? `${name}, sans-serif` : name);

export const fonts = {
  medium: family('Inter_500Medium'),
  semibold: family('Inter_600SemiBold'),
  bold: family('Inter_700Bold'),
  heavy: family('Inter_800ExtraBold'),
  mono: family('SpaceMono_700Bold'),
} as const;

export const typeScale = {
  display: { fontFamily: fonts.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  subheading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  figure: { fontFamily: fonts.mono, fontSize: 16, lineHeight: 22 },
  smallFigure: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 16 },
} as const;

export const TOUCH_SIZE = 44;
export const HEADER_HEIGHT = 56;
export const MAX_COLUMN_WIDTH = 480;
export const POSTER_RATIO = 2 / 3;
