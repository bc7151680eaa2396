/** Scenes are drawn wide, with x = 0 in the middle. A poster is the middle 400 units. */
export const HEIGHT = 600;
export const EDGE = 540;

export type Point = [x: number, y: number];

export const times = <Item>(count: number, make: (index: number) => Item): Item[] =>
  Array.from({ length: count }, (_, index) => make(index));

/** One item every `step` units, from edge to edge, with one at x = 0. */
export function across<Item>(step: number, make: (x: number, index: number) => Item): Item[] {
  const half = Math.ceil(EDGE / step);
  return times(2 * half + 1, (index) => make((index - half) * step, index));
}

export const rect = (x: number, y: number, width: number, height: number, fill: string, radius = 0): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const band = (fill: string, top = 0, bottom = HEIGHT): string =>
  rect(-EDGE, top, 2 * EDGE, bottom - top, fill);

export const disc = (x: number, y: number, radius: number, fill: string): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const path = (outline: string, fill: string): string => `<path d="${outline}" fill="${fill}"/>`;

export const stroke = (outline: string, colour: string, width: number): string =>
  `<path d="${outline}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;

/** Fills from a line of points down to the foot of the picture. */
export const land = (ridge: Point[], fill: string): string =>
  path(`M${-EDGE} ${HEIGHT}L${ridge.join(' ')} ${EDGE} ${HEIGHT}Z`, fill);

export const moved = (transform: string, ...shapes: string[]): string =>
  `<g transform="${transform}">${shapes.join('')}</g>`;

export const clipped = (id: string, outline: string, ...shapes: string[]): string =>
  `<clipPath id="${id}">${outline}</clipPath><g clip-path="url(#${id})">${shapes.join('')}</g>`;

export const sheer = (colour: string, opacity: number): string =>
  colour +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

const stops = (colours: string[]): string =>
  colours
    .map((colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`)
    .join('');

const idOf = (kind: string, colours: string[]): string => kind + colours.join('').replaceAll('#', '');

/** A band that runs through the colours from top to bottom. */
export function wash(colours: string[], top = 0, bottom = HEIGHT): string {
  const id = idOf('wash', colours);
  return `<linearGradient id="${id}" x2="0" y2="1">${stops(colours)}</linearGradient>${band(`url(#${id})`, top, bottom)}`;
}

export function halo(x: number, y: number, radius: number, colour: string): string {
  const id = idOf('halo', [colour]);
  const fading = [1, 0.85, 0.45, 0.14, 0].map((opacity) => sheer(colour, opacity));
  return `<radialGradient id="${id}">${stops(fading)}</radialGradient>${disc(x, y, radius, `url(#${id})`)}`;
}

/** A PNG as a data URL. */
export interface Cutout {
  url: string;
  width: number;
  height: number;
}

export const pasted = ({ url }: Cutout, x: number, y: number, width: number, height: number): string =>
  `<image href="${url}" x="${x}" y="${y}" width="${width}" height="${height}" preserveAspectRatio="none"/>`;
