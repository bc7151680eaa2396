// Remakes the app's icons from mark.svg: npx tsx dev/brand/main.ts
import { fileURLToPath } from 'node:url';
import sharp, { type Sharp } from 'sharp';

const TRANSPARENT = '#00000000';
/** Android may crop an adaptive icon to a circle 61% of its width, and the mark's corners stay inside that. */
const ADAPTIVE_SHARE = 0.5;

const asset = (name: string): string =>
  fileURLToPath(new URL(`../../mobile/assets/images/${name}`, import.meta.url));

const mark = await sharp(asset('mark.svg'), { density: 216 }).trim().png().toBuffer();
const whiteMark = await sharp(mark).linear(0, 255).png().toBuffer();

/** Centres the art on a transparent square, across `share` of its width. */
async function square(art: Buffer, side: number, share: number): Promise<Sharp> {
  const input = await sharp(art)
    .resize(Math.round(side * share))
    .toBuffer();
  const canvas = sharp({ create: { width: side, height: side, channels: 4, background: TRANSPARENT } });
  return sharp(await canvas.composite([{ input }]).png().toBuffer());
}

const images = {
  'icon.png': (await square(mark, 1024, 0.74)).flatten(),
  'adaptive-icon.png': await square(mark, 1024, ADAPTIVE_SHARE),
  'monochrome-icon.png': await square(whiteMark, 1024, ADAPTIVE_SHARE),
  'notification-icon.png': await square(whiteMark, 96, 0.92),
  'splash-icon.png': await square(mark, 1024, 0.78),
  'favicon.png': (await square(mark, 96, 0.88)).flatten(),
  'mark.png': sharp(mark).resize({ height: 144 }),
};

for (const [name, image] of Object.entries(images)) {
  await image.png({ compressionLevel: 9 }).toFile(asset(name));
}
