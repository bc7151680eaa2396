/** Five inks from dark to light and one that stands out, as a screen print would use. */
export interface Palette {
  ink: string;
  deep: string;
  mid: string;
  glow: string;
  paper: string;
  accent: string;
  /** The flat background, and the ink that reads best on it. */
  ground: string;
  figure: string;
  /** From the zenith to the horizon. */
  sky: string[];
  isDark: boolean;
}

function palette(tone: 'dark' | 'light', inks: string): Palette {
  const [ink, deep, mid, glow, paper, accent] = inks.split(' ');
  const shared = { ink, deep, mid, glow, paper, accent };
  return tone === 'dark'
    ? { ...shared, ground: deep, figure: paper, sky: [deep, mid, glow], isDark: true }
    : { ...shared, ground: glow, figure: ink, sky: [glow, glow, paper], isDark: false };
}

export const PALETTES: Record<string, Palette> = {
  acid: palette('dark', '#06190f #0b3a22 #178a43 #7ddc5a #eaffd6 #d4ff3f'),
  blood: palette('dark', '#24080d #8f0f1c #d3212b #f56a4a #fff0dc #ffd9a0'),
  dusk: palette('dark', '#21123a #4d2470 #c2447c #ff9a62 #fff0d9 #ffd75e'),
  ember: palette('dark', '#2b0f0c #b4300f #ec6416 #ffa930 #fff3d6 #ffe27a'),
  forest: palette('dark', '#0c201d #16443b #35795d #a3c585 #f6f1d3 #f7b53b'),
  gold: palette('dark', '#17120c #33240f #86581a #dda23a #fbeec6 #ffca4f'),
  midnight: palette('dark', '#0b1230 #15276b #2c56b8 #6fb1ee #eef5ff #ffc94d'),
  neon: palette('dark', '#150a30 #301070 #9a1fb8 #ff4f9e #fff0fb #35f0e6'),
  noir: palette('dark', '#141416 #2a2a2f #5f6068 #b5b4b2 #f5f1e8 #ee3a30'),
  ocean: palette('dark', '#071c3a #0a4a94 #1080cf #5fcbea #f0fbff #ffb13b'),
  plum: palette('dark', '#1d0f33 #41208a #7747cf #c79bf2 #faf0ff #ffd23f'),
  storm: palette('dark', '#111b24 #233b4c #4a7185 #a2c0c4 #f1f4ec #ff7a3d'),
  teal: palette('dark', '#06252d #07606b #12a0a0 #7fe0c8 #f5fce9 #ff8f4d'),
  candy: palette('light', '#43143b #93305f #e8729a #fbb9c5 #fff1e6 #e3304f'),
  ice: palette('light', '#10263f #2c5a83 #6fa7c9 #bfe0ec #f7fcfd #ec4a3a'),
  lemon: palette('light', '#1d1810 #7d4a0c #eba00e #ffd21f #fff6cc #e5311f'),
  lime: palette('light', '#12291a #2a6b35 #6fb236 #c4e355 #f8fbdc #f2552c'),
  paper: palette('light', '#1b1a1c #4a4744 #ab9f8b #eadfc8 #fbf6ea #dc2f23'),
  rose: palette('light', '#2c0a26 #96104f #e8337f #ff7fb0 #fff0f3 #ffe14d'),
  sand: palette('light', '#2e1710 #85391c #d07a35 #f1c27d #fdf0d2 #d63b1f'),
  sky: palette('light', '#0e2346 #1c55a0 #3b9be0 #82cff5 #ffffff #ff5c3d'),
};

/** The colour `share` of the way from one to another. */
export function blend(from: string, to: string, share: number): string {
  const [start, end] = [from, to].map((colour) => Buffer.from(colour.slice(1), 'hex'));
  return `#${Buffer.from(start.map((value, index) => value + (end[index] - value) * share)).toString('hex')}`;
}
