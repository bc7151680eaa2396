import { titleEndpoints } from '@reelbout/core';
import { LRUCache } from 'lru-cache';
import type { Context } from '../platform/context';
import { notFound } from '../platform/errors';
import { route, type Route } from '../platform/route';
import { TitlesUnavailable } from './errors';
import { createSingleFlight } from './waiting';

const IMAGE_TIMEOUT_MS = 8_000;
const MAX_IMAGE_BYTES = 3 * 2 ** 20;
const MAX_DOWNLOADS_AT_ONCE = 500;
const IMAGE_MEMORY_BYTES = 24 * 2 ** 20;
const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/svg+xml'];

const IMAGE_HEADERS = {
  // TMDB gives a changed image a new name, and lets us keep one for six months.
  'Cache-Control': 'public, max-age=15552000, immutable',
  // An SVG opened as a page must not run scripts on our origin.
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'; sandbox",
  // Link previews show posters on other sites.
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

interface Image {
  type: string;
  bytes: Buffer;
}

/** Null when there is no such image. */
async function download(url: string): Promise<Image | null> {
  const response = await fetch(url, { redirect: 'error', signal: AbortSignal.timeout(IMAGE_TIMEOUT_MS) });
  const type = response.headers.get('Content-Type')?.split(';')[0] ?? '';
  if (!response.ok || !response.body || !IMAGE_TYPES.includes(type)) {
    await response.body?.cancel();
    if (response.status === 404) return null;
    throw new Error(`TMDB answered ${response.status} with type "${type}"`);
  }
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body) {
    size += chunk.length;
    if (size > MAX_IMAGE_BYTES) throw new Error('The image is too large');
    chunks.push(chunk);
  }
  if (size === 0) throw new Error('The image is empty');
  return { type, bytes: Buffer.concat(chunks) };
}

/** Gives the image at a path such as `/w500/a.jpg`, or null if TMDB has none. Throws TitlesUnavailable. */
export type ImageLoader = (path: string) => Promise<Image | null>;

export function createImageLoader({ settings, logger }: Context): ImageLoader {
  const memory = new LRUCache<string, Image>({
    maxSize: IMAGE_MEMORY_BYTES,
    sizeCalculation: (image) => image.bytes.length,
  });
  const loadOnce = createSingleFlight<Image | null>();
  let downloads = 0;

  async function load(path: string): Promise<Image | null> {
    if (downloads >= MAX_DOWNLOADS_AT_ONCE) throw new TitlesUnavailable();
    downloads += 1;
    try {
      const image = await download(settings.TMDB_IMAGE_URL + path);
      if (image) memory.set(path, image);
      return image;
    } catch (err) {
      logger.warn({ err }, 'TMDB image failed');
      throw new TitlesUnavailable();
    } finally {
      downloads -= 1;
    }
  }

  return async (path) => memory.get(path) ?? loadOnce(path, () => load(path));
}

export function imageRoute(loadImage: ImageLoader): Route {
  return route(titleEndpoints.image, async ({ input, response }) => {
    const image = await loadImage(`/${input.size}/${input.file}`);
    if (!image) throw notFound('There is no such image.');
    response.set(IMAGE_HEADERS).type(image.type);
    return image.bytes;
  });
}
