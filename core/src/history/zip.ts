import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { checkHistorySize, HistoryError } from './limits';

/** Deflate packs at most about 1,000 to 1, so one step unpacks to 4 MB at most. */
const STEP_BYTES = 4096;
const MAX_FILES = 5000;

export interface UnpackedFile {
  path: string;
  text: string;
}

export const isZip = (bytes: Uint8Array): boolean =>
  bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 0x09;

function unpack(bytes: Uint8Array): UnpackedFile[] {
  let statedBytes = 0;
  // Reads only the directory, which a download that was cut short lacks.
  unzipSync(bytes, {
    filter({ originalSize }) {
      checkHistorySize((statedBytes += originalSize), 'unpacked');
      return false;
    },
  });

  // Headers can understate, so what comes out is counted too.
  let unpackedBytes = 0;
  const files: UnpackedFile[] = [];
  const unzip = new Unzip((packed) => {
    const file = { path: packed.name.replace(/\\/g, '/'), text: '' };
    if (!/\.(csv|json)$/i.test(file.path) || file.path.includes('__MACOSX/')) return;
    if (files.push(file) > MAX_FILES)
      throw new HistoryError('That zip holds too many files. Unzip it, and import the ones you need.');
    const decoder = new TextDecoder();
    packed.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      checkHistorySize((unpackedBytes += chunk.length), 'unpacked');
      file.text += decoder.decode(chunk, { stream: !isLast });
    };
    packed.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += STEP_BYTES) {
    unzip.push(bytes.subarray(start, start + STEP_BYTES), start + STEP_BYTES >= bytes.length);
  }
  return files;
}

/** The zip's CSV and JSON files. */
export function readZip(bytes: Uint8Array): UnpackedFile[] {
  try {
    return unpack(bytes);
  } catch (error) {
    if (error instanceof HistoryError) throw error;
    throw new HistoryError('That zip is damaged or has a password. Download it again.');
  }
}
