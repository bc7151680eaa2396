import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile, SharedFile } from './fileTypes';

const DOWNLOAD_START_MS = 60_000;

export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}

export async function pickFile(): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
  if (!file) return null;
  return { name: file.name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) };
}
