import { createRequire } from 'node:module';
import escapeHtml from 'escape-html';
import sharp from 'sharp';
import type { Cutout } from './shapes';

/** A font file in node_modules, so that no picture depends on the machine's fonts. */
export interface Font {
  /** Pango's description, without a size. */
  name: string;
  file: string;
}

const { resolve } = createRequire(import.meta.url);

export const inter = (cut: string, style: string): Font => ({
  name: `Inter, ${style}`,
  file: `@expo-google-fonts/inter/${cut}/Inter_${cut}.ttf`,
});

export const SPACE_MONO: Font = {
  name: 'Space Mono, Bold',
  file: '@expo-google-fonts/space-mono/700Bold/SpaceMono_700Bold.ttf',
};

/** Text as Pango markup. */
export function span(text: string, attributes: Record<string, string | number>): string {
  const list = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`);
  return `<span ${list.join(' ')}>${escapeHtml(text)}</span>`;
}

/** Draws markup at `size` pixels, cropped to its ink. */
export async function typeset(
  markup: string,
  font: Font,
  size: number,
  align: 'left' | 'centre' = 'left',
): Promise<Cutout> {
  const text = {
    text: markup,
    font: `${font.name} ${Math.ceil(size)}`,
    fontfile: resolve(font.file),
    align,
    rgba: true,
  };
  const { data, info } = await sharp({ text })
    .png({ compressionLevel: 1 })
    .toBuffer({ resolveWithObject: true });
  return { url: `data:image/png;base64,${data.toString('base64')}`, width: info.width, height: info.height };
}
