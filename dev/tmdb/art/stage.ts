import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { digestOf } from '../chance';
import type { Palette } from './palettes';
import { disc, EDGE, sheer, times, type Cutout } from './shapes';

/** What a scene draws with. */
export interface Stage extends Palette {
  /** Random, but the same for a title every time. */
  between: (least: number, most: number) => number;
  /** -1 or 1: the way that a lopsided scene leans. */
  side: number;
  hasEmblem: boolean;
  /** The title's emblem around a point, or nothing if it has none. */
  emblem: (x: number, y: number, size: number, fill: string) => string;
  /** The same, with its foot on the point. */
  standing: Stage['emblem'];
}

export interface Drawing {
  layers: (string | string[])[];
  /** What the title is printed on, which a backdrop leaves out. */
  plate?: string;
  titleAt: 'head' | 'foot';
  titleColour: string;
}

export type Scene = (stage: Stage) => Drawing;

export const EMBLEM_MASK = 'emblem';
const STEPS = 1000;

export function setStage(seed: string, palette: Palette, cutout?: Cutout): Stage {
  const digest = digestOf(seed);
  const generator = xoroshiro128plus(digest.readInt32BE());
  const emblemRaisedBy =
    (share: number): Stage['emblem'] =>
    (x, y, size, fill) => {
      if (!cutout) return '';
      const scale = size / Math.max(cutout.width, cutout.height);
      const [width, height] = [cutout.width * scale, cutout.height * scale];
      return `<rect x="${x - width / 2}" y="${y - height * share}" width="${width}" height="${height}" fill="${fill}" mask="url(#${EMBLEM_MASK})"/>`;
    };
  return {
    ...palette,
    between: (least, most) =>
      least + ((most - least) * unsafeUniformIntDistribution(0, STEPS - 1, generator)) / STEPS,
    side: digest[4] % 2 ? 1 : -1,
    hasEmblem: Boolean(cutout),
    emblem: emblemRaisedBy(0.5),
    standing: emblemRaisedBy(1),
  };
}

/** Only a dark sky has them. */
export const stars = ({ between, paper, isDark }: Stage, downTo: number): string[] =>
  times(isDark ? downTo / 4 : 0, () =>
    disc(between(-EDGE, EDGE), between(0, downTo), between(0.5, 1.7), sheer(paper, between(0.25, 0.9))),
  );
