import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { PickedFile, SharedFile } from './fileTypes';

/** Opens the share sheet, from which the file can be saved or sent. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Null if the user backs out. Any type is offered, since file managers label CSV files in many ways. */
export async function pickFile(): Promise<PickedFile | null> {
  // Android reads the content:// URI directly: in Expo Go, the picker's cached copy is not readable.
  const result = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'ios' });
  const asset = result.assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, read: () => file.bytes() };
}
