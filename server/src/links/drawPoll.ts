import { createRequire } from 'node:module';
import escapeHtml from 'escape-html';
import sharp, { type OverlayOptions, type Sharp } from 'sharp';

export const PICTURE_SIZE = { width: 1200, height: 630 };

const HALF = { width: PICTURE_SIZE.width / 2, height: PICTURE_SIZE.height };
const POSTER = { width: 320, height: 480 };
const POSTER_TOP = 40;
const POSTER_GAP = 28;
const DISC_RADIUS = 52;
const CAPTION_MIDDLE = 574;
const COLORS = { card: '#222222', accent: '#D11030', accentText: '#FF6B6B', secondary: '#B0B0B0' };

// A server often has no fonts of its own.
const FONT_FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf',
);

type Size = typeof POSTER;

const blank = (size: Size, background: string): Sharp =>
  sharp({ create: { ...size, channels: 4, background } });

const svg = ({ width, height }: Size, shapes: string): Buffer =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`);

const colored = (text: string, color: string): string =>
  `<span foreground="${color}">${escapeHtml(text)}</span>`;

function typeset(markup: string, size: number, width?: number): Sharp {
  const font = `Inter, Ultra-Bold ${size}`;
  return sharp({
    text: { text: markup, font, fontfile: FONT_FILE, width, align: 'centre', wrap: 'word-char', rgba: true },
  }).png();
}

async function centered(layer: Sharp, middle: number): Promise<OverlayOptions> {
  const { data, info } = await layer.toBuffer({ resolveWithObject: true });
  return {
    input: data,
    left: Math.round(HALF.width - info.width / 2),
    top: Math.round(middle - info.height / 2),
  };
}

/** Rejects bytes that are no picture. */
export function fitPoster(bytes: Buffer): Promise<Buffer> {
  return sharp(bytes).resize(POSTER).png({ compressionLevel: 0 }).toBuffer();
}

/** The grey card that stands in for a missing poster. */
export async function drawNameCard(name: string): Promise<Buffer> {
  const room = { width: POSTER.width - 96, height: POSTER.height - 48 };
  const input = await typeset(colored(name, COLORS.secondary), 34, room.width)
    .resize({ ...room, fit: 'inside', withoutEnlargement: true })
    .toBuffer();
  return blank(POSTER, COLORS.card).composite([{ input }]).png().toBuffer();
}

/** Two posters head to head, each over a dark blur of itself. They sit in the middle, since some apps crop the sides. */
export async function drawPoll(posters: Buffer[]): Promise<Buffer> {
  const corners = svg(POSTER, '<rect width="100%" height="100%" rx="20"/>');
  const disc = svg(
    { width: 2 * DISC_RADIUS, height: 2 * DISC_RADIUS },
    `<circle cx="50%" cy="50%" r="${DISC_RADIUS - 4}" fill="${COLORS.accent}" stroke="black" stroke-width="8"/>`,
  );
  const middle = POSTER_TOP + POSTER.height / 2;
  const layers = await Promise.all([
    ...posters.map(async (poster, side) => ({
      input: await sharp(poster).resize(HALF).blur(40).linear(0.35).jpeg({ quality: 95 }).toBuffer(),
      left: side * HALF.width,
      top: 0,
    })),
    ...posters.map(async (poster, side) => ({
      input: await sharp(poster)
        .composite([{ input: corners, blend: 'dest-in' }])
        .png({ compressionLevel: 0 })
        .toBuffer(),
      left: HALF.width - POSTER.width - POSTER_GAP / 2 + side * (POSTER.width + POSTER_GAP),
      top: POSTER_TOP,
    })),
    centered(sharp(disc), middle),
    centered(typeset(colored('VS', 'white'), 36), middle),
    centered(
      typeset(colored('Vote on ', 'white') + colored('Reelbout', COLORS.accentText), 44),
      CAPTION_MIDDLE,
    ),
  ]);
  return blank(PICTURE_SIZE, 'black')
    .composite(layers)
    .jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
