import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Shares a view as a PNG file. */
export async function sharePicture(view: View, name: string): Promise<void> {
  const path = await captureRef(view, { format: 'png', fileName: name });
  // iOS gives a bare path.
  await shareAsync(path.startsWith('/') ? `file://${path}` : path, {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
}
