import sharp from 'sharp';
import type { CatalogueTitle } from '../catalogue';
import { pickBy } from '../chance';
import { PROVIDERS, type CatalogueProvider } from '../providers';
import { cutEmblem } from './emblems';
import { inter, span, typeset } from './fonts';
import { letterTitle } from './lettering';
import { PALETTES } from './palettes';
import { SCENES } from './scenes';
import { HEIGHT, pasted, wash } from './shapes';
import { EMBLEM_MASK, setStage, type Drawing } from './stage';

const POSTER_SHAPE = 2 / 3;
const BACKDROP_SHAPE = 16 / 9;
const LARGEST_EMBLEM = 320;
const SCENES_WITHOUT_EMBLEM = [
  'planet',
  'eclipse',
  'skyline',
  'mountains',
  'sea',
  'road',
  'desert',
  'eye',
  'forest',
];
const BRANDS = [...new Set(PROVIDERS.map(({ name }) => name.split(' ')[0]))];
const LOGO_PALETTES = [
  'blood',
  'ocean',
  'teal',
  'plum',
  'noir',
  'acid',
  'midnight',
  'gold',
  'rose',
  'storm',
  'forest',
  'neon',
  'dusk',
  'ember',
  'lime',
];

function toJpeg(layers: Drawing['layers'], width: number, shape: number): Promise<Buffer> {
  const units = HEIGHT * shape;
  const frame = `width="${width}" height="${Math.round(width / shape)}" viewBox="${-units / 2} 0 ${units} ${HEIGHT}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${frame} preserveAspectRatio="none">${layers.flat().join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88, chromaSubsampling: '4:4:4' }).toBuffer();
}

async function drawScene({ id, look }: CatalogueTitle, scale: number): Promise<Drawing> {
  const scene = SCENES[look?.scene ?? pickBy(`scene ${id}`, SCENES_WITHOUT_EMBLEM)];
  const palette = PALETTES[look?.palette ?? pickBy(`palette ${id}`, Object.keys(PALETTES))];
  const emblem = look?.emblem ? await cutEmblem(look.emblem, LARGEST_EMBLEM * scale) : undefined;
  const drawing = scene(setStage(id, palette, emblem));
  if (!emblem) return drawing;
  const mask = `<mask id="${EMBLEM_MASK}" maskContentUnits="objectBoundingBox">${pasted(emblem, 0, 0, 1, 1)}</mask>`;
  return { ...drawing, layers: [mask, ...drawing.layers] };
}

export async function drawPoster(title: CatalogueTitle, width: number): Promise<Buffer> {
  const scale = width / POSTER_SHAPE / HEIGHT;
  const drawing = await drawScene(title, scale);
  return toJpeg(
    [...drawing.layers, drawing.plate ?? '', await letterTitle(title, drawing, scale)],
    width,
    POSTER_SHAPE,
  );
}

export async function drawBackdrop(title: CatalogueTitle, width: number): Promise<Buffer> {
  const { layers } = await drawScene(title, width / BACKDROP_SHAPE / HEIGHT);
  return toJpeg(layers, width, BACKDROP_SHAPE);
}

/** A coloured tile with initials, and not the service's real logo. */
export async function drawLogo({ name }: CatalogueProvider, width: number): Promise<Buffer> {
  const words = name.split(' ').slice(0, 2);
  const { deep, mid, paper } = PALETTES[LOGO_PALETTES[BRANDS.indexOf(words[0]) % LOGO_PALETTES.length]];
  const initials = words.map((word) => word[0]).join('');
  const letters = await typeset(span(initials, { color: paper }), inter('800ExtraBold', 'Ultra-Bold'), 270);
  const centred = pasted(
    letters,
    -letters.width / 2,
    (HEIGHT - letters.height) / 2,
    letters.width,
    letters.height,
  );
  return toJpeg([wash([mid, deep]), centred], width, 1);
}
