import type { View } from 'react-native';
import { colors } from '../constants/theme';
import { shareFile } from './files';

const PICTURE_WIDTH = 1080;

/** Calls html2canvas itself, since view-shot would draw at the screen's density, which blurs on a desktop. */
export async function sharePicture(view: View, name: string): Promise<void> {
  const { default: html2canvas } = await import('html2canvas');
  const element = view as unknown as HTMLElement;
  const canvas = await html2canvas(element, {
    scale: PICTURE_WIDTH / element.offsetWidth,
    backgroundColor: colors.surface,
    logging: false,
  });
  const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve));
  if (!blob) throw new Error('The picture could not be drawn.');
  await shareFile({
    name: `${name}.png`,
    mimeType: blob.type,
    content: new Uint8Array(await blob.arrayBuffer()),
  });
}
