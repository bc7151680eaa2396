export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface PickedFile {
  name: string;
  /** In bytes, so that a file that is too large need not be read. */
  size: number;
  read: () => Promise<Uint8Array>;
}
