import { blend } from '../palettes';
import {
  across,
  band,
  clipped,
  disc,
  EDGE,
  halo,
  HEIGHT,
  moved,
  path,
  rect,
  sheer,
  stroke,
  times,
  wash,
} from '../shapes';
import type { Scene } from '../stage';

const around = (count: number, y: number, shape: string): string[] =>
  times(count, (index) => moved(`translate(0 ${y}) rotate(${(index * 360) / count})`, shape));

export const rays: Scene = ({ side, ink, mid, glow, paper, accent, ground, emblem }) => ({
  layers: [
    band(ground),
    around(18, 220, path('M0 0L800-70V70Z', mid)),
    halo(0, 220, 250, paper),
    emblem(8, 223, 220, accent),
    emblem(0, 215, 220, ink),
  ],
  plate: moved(`skewY(${side * 4})`, band(glow, 400, 700), band(ink, 408, 700)),
  titleAt: 'foot',
  titleColour: paper,
});

export const rings: Scene = ({ ground, figure, ink, mid, paper, accent, emblem }) => ({
  layers: [
    band(ground),
    times(12, (index) => disc(0, 388, 690 - index * 42, index % 2 ? ground : blend(ground, mid, 0.22))),
    [mid, ink, accent, paper].map((fill, index) => disc(0, 388, 186 - index * 27, fill)),
    emblem(0, 388, 138, ink),
  ],
  titleAt: 'head',
  titleColour: figure,
});

export const spiral: Scene = ({ side, ground, figure, ink, mid, paper, accent, emblem }) => {
  const edge = (turn: number): string[] =>
    times(90, (step) => {
      const [radius, angle] = [40 * 1.034 ** step, turn + side * step * 0.075];
      return `${radius * Math.cos(angle)} ${radius * Math.sin(angle)}`;
    });
  const arm = (from: number, to: number, fill: string): string =>
    path(`M${[...edge(from), ...edge(to).reverse()].join(' ')}Z`, fill);
  return {
    layers: [
      band(ground),
      around(7, 225, arm(0, 0.36, mid) + arm(0.36, 0.5, accent)),
      wash([sheer(ground, 0), ground, ground], 320),
      disc(0, 225, 96, paper),
      emblem(0, 225, 118, ink),
    ],
    titleAt: 'foot',
    titleColour: figure,
  };
};

export const tunnel: Scene = ({ between, side, ink, deep, mid, glow, paper, emblem }) => {
  const twist = side * between(4, 10);
  const inks = [ink, deep, mid, glow, paper, paper];
  const frame = (index: number): string => {
    const half = 520 * 0.8 ** index;
    const fill = blend(inks[index >> 1], inks[(index >> 1) + 1], (index % 2) / 2);
    return moved(
      `translate(0 220) rotate(${twist * (8 - index)})`,
      rect(-half, -half, 2 * half, 2 * half, fill),
    );
  };
  return {
    layers: [
      band(ink),
      times(9, frame),
      wash([sheer(ink, 0), sheer(ink, 0.8), ink], 360),
      emblem(0, 220, 122, ink),
    ],
    titleAt: 'foot',
    titleColour: paper,
  };
};

export const eye: Scene = ({ side, between, ground, figure, ink, mid, paper, accent }) => {
  const lids = 'M-182 0Q0-190 182 0Q0 190-182 0Z';
  const iris = [
    disc(0, 0, 88, ink),
    disc(0, 0, 81, accent),
    ...around(36, 0, stroke('M0 46V74', sheer(ink, 0.4), 2)),
    disc(0, 0, 39, ink),
    disc(27, -28, 14, paper),
  ];
  return {
    layers: [
      band(ground),
      around(32, 230, path('M0 60L16 700H-16Z', mid)),
      wash([sheer(ground, 0), ground, ground], 290),
      moved(
        'translate(0 230)',
        stroke(lids, ink, 20),
        path(lids, paper),
        clipped('lids', path(lids, ink), moved(`translate(${side * between(0, 34)} 0)`, ...iris)),
      ),
    ],
    titleAt: 'foot',
    titleColour: figure,
  };
};

export const split: Scene = ({ side, ground, figure, ink, paper, accent, isDark, emblem }) => {
  const half = rect(side > 0 ? 0 : -EDGE, 0, EDGE, HEIGHT, isDark ? paper : ink);
  return {
    layers: [
      band(isDark ? ink : accent),
      emblem(0, 212, 280, isDark ? paper : ink),
      half,
      clipped('half', half, emblem(0, 212, 280, isDark ? ground : paper)),
    ],
    plate: band(isDark ? accent : paper, 408) + band(ground, 416),
    titleAt: 'foot',
    titleColour: figure,
  };
};

/** Wallpaper of the emblem, with one that stands out. */
export const pattern: Scene = ({ ground, figure, ink, mid, accent, emblem }) => ({
  layers: [
    band(ground),
    `<pattern id="wallpaper" width="140" height="140" x="-35" patternUnits="userSpaceOnUse">${emblem(35, 35, 52, mid)}${emblem(105, 105, 52, mid)}</pattern>`,
    band('url(#wallpaper)'),
    disc(0, 210, 122, ground),
    disc(0, 210, 112, accent),
    emblem(0, 210, 138, ink),
  ],
  plate: band(figure, 416),
  titleAt: 'foot',
  titleColour: ground,
});

export const tiles: Scene = ({ between, ink, deep, mid, glow, paper, accent, emblem }) => {
  const inks = [deep, accent, mid, ink, glow];
  const motifs = [
    'M-50-50H50A100 100 0 0 1-50 50Z',
    'M-50-50H50L-50 50Z',
    'M-50 0a50 50 0 0 1 100 0ZM-50 50a50 50 0 0 1 100 0Z',
    'M-36 0a36 36 0 0 0 72 0a36 36 0 0 0-72 0',
  ];
  const roll = (sides: number): number => Math.floor(between(0, sides));
  const tile = (x: number, y: number): string => {
    const back = roll(inks.length);
    const front = (back + 1 + roll(2)) % inks.length;
    return moved(
      `translate(${x} ${y}) rotate(${90 * roll(4)})`,
      rect(-50.5, -50.5, 101, 101, inks[back]),
      path(motifs[roll(motifs.length)], inks[front]),
    );
  };
  return {
    layers: [
      band(paper),
      ...times(6, (row) => across(100, (x) => tile(x + 50, 50 + row * 100))),
      rect(-100, 300, 200, 200, paper),
      emblem(0, 400, 148, ink),
    ],
    plate: band(paper, 0, 201),
    titleAt: 'head',
    titleColour: ink,
  };
};

export const ribbons: Scene = ({
  side,
  ground,
  figure,
  ink,
  deep,
  mid,
  glow,
  paper,
  accent,
  isDark,
  emblem,
}) => {
  const ribbon = (fill: string, index: number): string => {
    const radius = 116 + index * 22;
    return stroke(
      `M${-EDGE} ${400 - radius}H0a${radius} ${radius} 0 0 1 ${radius} ${radius}V${HEIGHT}`,
      fill,
      23,
    );
  };
  return {
    layers: [
      band(ground),
      moved(
        `scale(${side} 1) translate(-18 0)`,
        ...[paper, accent, isDark ? glow : mid, isDark ? mid : deep].map(ribbon),
      ),
      emblem(side * -52, 448, 185, isDark ? paper : ink),
    ],
    titleAt: 'head',
    titleColour: figure,
  };
};
