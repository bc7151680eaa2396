import { blend } from '../palettes';
import {
  across,
  band,
  clipped,
  disc,
  EDGE,
  halo,
  moved,
  path,
  rect,
  sheer,
  stroke,
  times,
  wash,
} from '../shapes';
import { stars, type Scene } from '../stage';

export const planet: Scene = (stage) => {
  const { between, side, ink, deep, mid, glow, paper, accent, emblem, hasEmblem } = stage;
  const globe = (radius: number): string =>
    clipped(
      'globe',
      disc(0, 0, radius, ink),
      ...times(14, (index) =>
        band([glow, mid, glow, paper, mid][index % 5], radius * ((index - between(0, 0.7)) / 7 - 1), radius),
      ),
      wash([sheer(mid, 0), sheer(deep, 0.8), ink], -radius / 3, radius),
    );
  const rings = (sweep: number): string =>
    stroke(`M-215 0A215 48 0 0 ${sweep} 215 0`, accent, 13) +
    stroke(`M-245 0A245 66 0 0 ${sweep} 245 0`, paper, 2.5);
  const space = [wash([blend(ink, deep, 0.3), deep]), stars({ ...stage, isDark: true }, 600)];
  if (!hasEmblem) {
    const ringed = moved(
      `translate(0 235) rotate(${side * between(14, 32)})`,
      rings(1),
      globe(128),
      rings(0),
    );
    return {
      layers: [...space, halo(0, 235, 250, mid), ringed, disc(side * 135, 72, 17, paper)],
      titleAt: 'foot',
      titleColour: paper,
    };
  }
  const horizon = moved(
    `translate(${side * 70} 800) rotate(${side * -14})`,
    halo(0, 0, 600, mid),
    globe(360),
  );
  return {
    layers: [...space, horizon, disc(side * -145, 400, 20, accent), emblem(0, 305, 170, paper)],
    titleAt: 'head',
    titleColour: paper,
  };
};

export const eclipse: Scene = (stage) => {
  const { between, side, ink, deep, mid, glow, paper, accent, emblem } = stage;
  const flare = (index: number): string => {
    const [angle, reach] = [(index * Math.PI) / 90, between(138, 190)];
    return `M0 230l${Math.cos(angle) * reach} ${Math.sin(angle) * reach}`;
  };
  return {
    layers: [
      wash([deep, ink]),
      stars(stage, 420),
      halo(0, 230, 300, mid),
      stroke(times(180, flare).join(''), glow, 1.6),
      disc(0, 230, 132, paper),
      disc(side * -4, 234, 124, ink),
      halo(side * 92, 140, 44, paper),
      emblem(side * -4, 234, 140, accent),
    ],
    titleAt: 'foot',
    titleColour: paper,
  };
};

export const moon: Scene = (stage) => {
  const { between, ink, deep, mid, glow, paper, accent, emblem } = stage;
  const house = (x: number): string => {
    const eaves = between(385, 412);
    return (
      path(`M${x - 29} 445V${eaves}l29-28 12 12v-12h8v20l9 8V445Z`, ink) + rect(x - 5, eaves, 10, 13, accent)
    );
  };
  const craters = [
    [-78, 140, 24],
    [70, 262, 30],
    [88, 150, 13],
    [-84, 250, 11],
    [16, 92, 15],
  ];
  return {
    layers: [
      wash([blend(ink, deep, 0.6), deep, mid], 0, 445),
      stars(stage, 360),
      halo(0, 198, 250, glow),
      disc(0, 198, 138, paper),
      craters.map(([x, y, radius]) => disc(x, y, radius, sheer(glow, 0.3))),
      emblem(0, 198, 165, ink),
      across(62, house),
      band(ink, 432),
    ],
    titleAt: 'foot',
    titleColour: paper,
  };
};

export const clouds: Scene = ({ between, side, ground, figure, mid, glow, paper, accent, emblem }) => {
  const bank = (top: number, fill: string): string[] => [
    ...across(58, (x) => disc(x, top + between(0, 30) - Math.min(55, (x / 26) ** 2), between(38, 58), fill)),
    band(fill, top),
  ];
  const cloud = (x: number, y: number): string =>
    rect(x - 52, y, 104, 26, paper, 13) + disc(x - 14, y + 2, 22, paper) + disc(x + 17, y + 5, 16, paper);
  return {
    layers: [
      wash([ground, ground, mid, mid]),
      disc(side * -120, 450, 78, accent),
      [-460, -320, -185, 190, 330, 470].map((x, index) => cloud(x * side, 225 + (index % 2) * 90)),
      emblem(0, 315, 205, figure),
      bank(505, blend(glow, mid, 0.25)),
      bank(550, blend(glow, paper, 0.5)),
      bank(598, paper),
    ],
    titleAt: 'head',
    titleColour: figure,
  };
};

export const rain: Scene = ({
  between,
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
  const shower = (count: number, colour: string, width: number): string =>
    stroke(
      times(count, () => `M${between(-EDGE - 60, EDGE + 60)} ${between(-60, 420)}v${between(20, 90)}`).join(
        '',
      ),
      colour,
      width,
    );
  const floor = isDark ? ink : ground;
  return {
    layers: [
      band(ground),
      halo(0, 240, 250, isDark ? mid : paper),
      moved(`skewX(${side * 8})`, shower(260, mid, 3), shower(110, isDark ? glow : deep, 1.6)),
      wash([sheer(floor, 0), floor, floor], 290),
      emblem(7, 247, 215, ink),
      emblem(0, 240, 215, accent),
    ],
    titleAt: 'foot',
    titleColour: figure,
  };
};
