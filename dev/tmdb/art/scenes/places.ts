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

export const skyline: Scene = (stage) => {
  const { between, side, sky, ink, deep, mid, paper, accent, emblem, hasEmblem } = stage;
  const farTower = (x: number, top: number): string =>
    `M${x - 17} 440V${top}h7v-12h8l2 ${-between(0, 34)}L${x + 2} ${top - 12}h8v12h7V440Z`;
  const farRow = (step: number, top: number, fill: string): string =>
    path(
      across(step, (x) => farTower(x, top - between(0, Math.min(130, 20 + Math.abs(x) * 0.7)))).join(''),
      fill,
    );
  const nearTower = (x: number): string => {
    const top = between(325, 390);
    const lit = times(3 * Math.floor((418 - top) / 14), (index) =>
      between(0, 1) < 0.45
        ? `M${x - 16 + (index % 3) * 13} ${top + 10 + Math.floor(index / 3) * 14}h6v8h-6Z`
        : '',
    );
    return rect(x - 24, top, 48, 120, ink) + path(lit.join(''), accent);
  };
  return {
    layers: [
      wash(sky, 0, 440),
      stars(stage, 220),
      hasEmblem ? disc(0, 158, 108, accent) : disc(side * 40, 225, 140, accent),
      emblem(0, 156, 138, ink),
      farRow(33, 310, blend(mid, deep, 0.2)),
      farRow(47, 345, deep),
      across(53, nearTower),
      band(ink, 420),
    ],
    titleAt: 'foot',
    titleColour: paper,
  };
};

export const road: Scene = (stage) => {
  const { between, side, sky, ink, deep, mid, paper, accent, figure, emblem, hasEmblem } = stage;
  const dash = (index: number): string => {
    const near = 230 * 0.56 ** index;
    const far = near * 0.7;
    return `M${-near / 26} ${400 + near}H${near / 26}L${far / 26} ${400 + far}H${-far / 26}Z`;
  };
  const pole = (index: number): string =>
    moved(
      `translate(0 400) scale(${side * 0.62 ** index} ${0.62 ** index})`,
      stroke('M440 210V-380M385-340h110M400-300h80', ink, 11),
    );
  return {
    layers: [
      wash(sky, 0, 402),
      stars(stage, 220),
      disc(0, hasEmblem ? 305 : 345, 112, accent),
      emblem(0, 295, 125, ink),
      land(
        across(30, (x): Point => [x, 400 - between(0.3, 1) * Math.min(80, Math.abs(x) / 3)]),
        blend(mid, deep, 0.6),
      ),
      wash([mid, deep], 400),
      path('M0 400L250 600H-250Z', ink),
      stroke('M-222 602L0 401M222 602L0 401', paper, 2.5),
      path(times(7, dash).join(''), accent),
      times(hasEmblem ? 3 : 7, pole),
    ],
    titleAt: 'head',
    titleColour: figure,
  };
};

export const grid: Scene = (stage) => {
  const { ink, deep, mid, glow, paper, accent, standing } = stage;
  const floor = [
    ...across(30, (x) => `M${x} 330L${x * 9} 600`),
    ...times(8, (row) => `M${-EDGE} ${330 + 3 * row ** 2}H${EDGE}`),
  ];
  return {
    layers: [
      wash([ink, deep, mid], 0, 332),
      stars(stage, 240),
      halo(0, 215, 260, mid),
      clipped(
        'sun',
        disc(0, 215, 145, ink),
        wash([accent, glow], 70, 330),
        ...times(6, (index) => band(mid, 200 + index * 22, 203 + index * 23.5)),
      ),
      band(deep, 330),
      stroke(floor.join(''), glow, 2),
      wash([sheer(ink, 0), ink, ink], 340),
      standing(0, 332, 170, ink),
    ],
    titleAt: 'foot',
    titleColour: paper,
  };
};

export const stairs: Scene = ({ side, ground, ink, deep, mid, glow, paper, accent, isDark, standing }) => {
  const flight = (drop: number, fill: string): string =>
    path(`M-630 ${540 + drop}${'h84v-34'.repeat(15)}V900H-630Z`, fill);
  return {
    layers: [
      band(ground),
      disc(0, 200, 128, isDark ? glow : paper),
      moved(`scale(${side} 1)`, ...[accent, mid, deep, ink].map((fill, index) => flight(index * 22, fill))),
      standing(0, 303, 150, ink),
    ],
    titleAt: 'foot',
    titleColour: paper,
  };
};

export const arch: Scene = ({ ground, figure, ink, deep, mid, glow, paper, accent, emblem }) => {
  const outline = (x: number, half: number): string =>
    `M${x - half} 400V200a${half} ${half} 0 0 1 ${2 * half} 0V400`;
  return {
    layers: [
      band(ground),
      across(
        370,
        (x) =>
          stroke(outline(x, 158), figure, 2) +
          path(outline(x, 146), accent) +
          path(outline(x, 130), mid) +
          path(outline(x, 114), blend(deep, ink, 0.5)),
      ),
      clipped('door', path(outline(0, 102), ink), wash([glow, paper], 90, 400)),
      emblem(0, 262, 150, ink),
      times(3, (step) => rect(-160 - step * 14, 396 + step * 10, 320 + step * 28, 6, figure)),
    ],
    titleAt: 'foot',
    titleColour: figure,
  };
};

export const keyhole: Scene = ({ ground, figure, ink, deep, mid, glow, paper, accent, isDark, emblem }) => {
  const outline = 'M-56 252A108 108 0 1 1 56 252L100 412H-100Z';
  return {
    layers: [
      band(ground),
      stroke(across(44, (x) => `M${x - 300} 0l600 600M${x + 300} 0l-600 600`).join(''), sheer(mid, 0.4), 1.5),
      wash([sheer(ground, 0), ground, ground], 280),
      stroke(outline, isDark ? ink : accent, 22),
      clipped('keyhole', path(outline, ink), wash(isDark ? [paper, accent, mid] : [ink, ink, deep], 50, 412)),
      emblem(0, 162, 128, isDark ? ink : glow),
    ],
    titleAt: 'foot',
    titleColour: figure,
  };
};

export const spotlight: Scene = ({ side, between, ink, deep, mid, glow, paper, accent, standing }) => {
  const source = side * between(0, 150);
  return {
    layers: [
      band(deep),
      across(36, (x) => rect(x, 0, between(10, 22), 370, sheer(ink, 0.4))),
      band(ink, 360),
      clipped(
        'beam',
        path(`M${source - 14} 0h28L160 385H-160Z`, ink),
        wash([paper, glow, blend(glow, mid, 0.6)], 0, 385),
      ),
      path('M-160 385a160 32 0 0 0 320 0a160 32 0 0 0-320 0', paper),
      standing(0, 390, 180, ink),
    ],
    titleAt: 'foot',
    titleColour: blend(accent, paper, 0.3),
  };
};

export const blinds: Scene = ({ side, ink, deep, mid, paper, accent, emblem }) => {
  const slats = (x: number): string =>
    times(10, (index) =>
      rect(x - 160, 56 + index * 34, 320, 28, x ? sheer(mid, 0.4) : blend(paper, accent, index / 9)),
    ).join('');
  return {
    layers: [
      wash([blend(deep, mid, 0.4), deep, ink]),
      moved(`skewY(${side * 10})`, ...across(380, slats)),
      emblem(0, 228, 225, ink),
    ],
    titleAt: 'foot',
    titleColour: paper,
  };
};
