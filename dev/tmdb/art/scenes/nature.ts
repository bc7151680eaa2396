import { blend } from '../palettes';
import {
  across,
  band,
  clipped,
  disc,
  EDGE,
  halo,
  land,
  moved,
  path,
  rect,
  sheer,
  stroke,
  times,
  wash,
  type Point,
} from '../shapes';
import { stars, type Scene } from '../stage';

/** Rolling ground whose highest point is (crest, top). */
const swell = (crest: number, top: number, depth: number, length: number, fill: string): string =>
  land(
    across(6, (x): Point => [x, top + depth * (1 - Math.cos((x - crest) / length))]),
    fill,
  );

function pine(x: number, foot: number, height: number): string {
  return times(5, (tier) => {
    const half = height * (0.08 + tier * 0.035);
    return `M${x} ${foot - height * (1 - tier * 0.15)}l${half} ${height * (0.28 + tier * 0.03)}h${-2 * half}Z`;
  }).join('');
}

export const mountains: Scene = (stage) => {
  const { between, side, sky, ink, deep, mid, glow, paper, accent, isDark, emblem, hasEmblem } = stage;
  const peak = (x: number, top: number, lit: string, shade: string): string =>
    moved(
      `translate(${x} ${top}) scale(${side * between(0.9, 1.2)} 1)`,
      path('M0 0L250 320H-250Z', lit),
      path('M0 0L56 72 30 60 12 84-10 58-30 76-36 60-58 74Z', paper),
      path('M0 0L250 320H40L-4 200 26 140-4 90 12 48Z', sheer(shade, 0.6)),
    );
  return {
    layers: [
      wash(sky, 0, 420),
      stars(stage, 200),
      hasEmblem ? halo(0, 140, 190, isDark ? mid : paper) : disc(0, 160, 108, accent),
      emblem(0, 132, 172, isDark ? accent : ink),
      [-470, 440, -290, 270, -125, 135].map((x) => peak(x, between(205, 265), blend(mid, glow, 0.2), deep)),
      peak(side * 14, hasEmblem ? 250 : 150, blend(deep, mid, 0.4), ink),
      land(
        across(34, (x): Point => [x, 432 - Math.min(60, Math.abs(x) / 4) + between(-14, 6)]),
        ink,
      ),
    ],
    titleAt: 'foot',
    titleColour: paper,
  };
};

export const forest: Scene = (stage) => {
  const { between, sky, ink, deep, mid, glow, paper, standing, hasEmblem } = stage;
  const row = (step: number, clearing: number, height: number, fill: string): string =>
    path(
      across(step, (x) =>
        Math.abs(x) < clearing ? '' : pine(x + between(-10, 10), 428, height * between(0.75, 1.15)),
      ).join(''),
      fill,
    );
  return {
    layers: [
      wash(sky, 0, 430),
      stars(stage, 240),
      halo(0, 300, 260, glow),
      disc(0, 300, 132, paper),
      row(24, hasEmblem ? 90 : 0, 92, blend(glow, mid, 0.3)),
      row(42, 100, 200, mid),
      row(76, 120, 280, blend(deep, ink, 0.25)),
      row(98, 150, 380, ink),
      swell(0, 398, 12, 130, ink),
      standing(0, 400, 145, ink),
    ],
    titleAt: 'foot',
    titleColour: paper,
  };
};

export const sea: Scene = (stage) => {
  const { between, side, sky, ink, deep, mid, paper, accent, standing, hasEmblem } = stage;
  const sun = hasEmblem ? 0 : side * 50;
  const glint = (index: number): string => {
    const width = (230 - index * 26) * between(0.75, 1.1);
    return rect(
      sun - width / 2 + between(-16, 16),
      327 + index * 13,
      width,
      5,
      sheer(accent, 1 - index / 10),
      2.5,
    );
  };
  return {
    layers: [
      wash(sky, 0, 322),
      stars(stage, 160),
      disc(sun, 245, 165, sheer(accent, 0.16)),
      disc(sun, 245, 125, accent),
      times(9, () =>
        rect(between(-EDGE, EDGE), between(50, 190), between(90, 200), 11, sheer(paper, 0.4), 5.5),
      ),
      standing(0, 322, 150, ink),
      wash([deep, ink], 320),
      stroke(
        times(70, () => `M${between(-EDGE, EDGE)} ${between(326, 430)}h${between(16, 60)}`).join(''),
        mid,
        2,
      ),
      times(8, glint),
    ],
    titleAt: 'foot',
    titleColour: paper,
  };
};

export const deep: Scene = ({ between, ink, deep: dark, mid, glow, paper, accent, side, emblem }) => ({
  layers: [
    band(paper),
    disc(side * 100, 92, 50, accent),
    clipped(
      'water',
      swell(0, 84, 7, 11, ink),
      wash([glow, mid, dark, ink], 80),
      ...across(110, (x) => path(`M${x} 80h44L${x * 1.9 + 90} 600h-130Z`, sheer(paper, 0.07))),
      ...times(60, () => disc(between(-EDGE, EDGE), between(100, 420), between(2, 8), sheer(paper, 0.3))),
    ),
    halo(0, 275, 190, glow),
    emblem(0, 275, 235, ink),
  ],
  titleAt: 'foot',
  titleColour: paper,
});

export const desert: Scene = (stage) => {
  const {
    between,
    side,
    sky,
    ink,
    deep: dark,
    mid,
    glow,
    paper,
    accent,
    figure,
    standing,
    hasEmblem,
  } = stage;
  const dune = (x: number, top: number, lit: string, shade: string): string =>
    moved(
      `translate(${x} ${top}) scale(${side} 1)`,
      path('M-900 260Q-220 130 0 0Q240 140 900 260Z', lit),
      path('M0 0C70 70-110 90 10 260H900Q240 140 0 0Z', shade),
    );
  const wanderer = moved(
    `translate(${side * -30} 446)`,
    disc(0, -50, 6, ink),
    path('M-6-44h12l14 32-12-3-2 17h-4l-2-14-3 14h-4Z', ink),
  );
  return {
    layers: [
      wash(sky, 0, 520),
      stars(stage, 200),
      disc(0, 340, 132, accent),
      disc(side * 150, 226, 24, paper),
      [-430, 420, -165, 170].map((x) =>
        dune(x, between(385, 415), blend(glow, mid, 0.5), blend(mid, dark, 0.3)),
      ),
      hasEmblem
        ? [dune(side * 120, 450, mid, dark), swell(0, 452, 60, 150, ink), standing(0, 458, 150, ink)]
        : [dune(side * -30, 442, mid, dark), dune(side * 150, 505, dark, ink), wanderer],
    ],
    titleAt: 'head',
    titleColour: figure,
  };
};

export const hills: Scene = ({
  between,
  side,
  sky,
  ink,
  deep: dark,
  mid,
  glow,
  paper,
  accent,
  figure,
  standing,
}) => ({
  layers: [
    wash(sky, 0, 520),
    [290, 235, 180, 125].map((radius) => disc(0, 480, radius, sheer(paper, 0.3))),
    swell(side * 190, 400, 36, 80, blend(glow, mid, 0.6)),
    swell(side * -190, 430, 36, 90, blend(mid, dark, 0.35)),
    swell(side * 220, 470, 34, 110, dark),
    swell(0, 480, 42, 130, ink),
    standing(0, 484, 190, ink),
    times(70, () => disc(between(-EDGE, EDGE), between(500, 595), between(1, 3), accent)),
  ],
  titleAt: 'head',
  titleColour: figure,
});
