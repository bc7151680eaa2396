import type { Title } from '@reelbout/core';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import type { ImageLoader } from '../titles/images';
import { createSingleFlight } from '../titles/waiting';
import { drawNameCard, drawPoll, fitPoster } from './drawPoll';

const PICTURE_MEMORY_BYTES = 8 * 2 ** 20;
const DRAWINGS_AT_ONCE = 2;
const WHOLE_SECONDS = 24 * 60 * 60;
const MAKESHIFT_SECONDS = 30;

interface Picture {
  bytes: Buffer;
  /** Short when a poster could not be loaded. */
  keepSeconds: number;
}

export function createPollPictures(loadImage: ImageLoader): (titles: Title[]) => Promise<Picture> {
  const memory = new LRUCache<string, Picture>({
    maxSize: PICTURE_MEMORY_BYTES,
    sizeCalculation: ({ bytes }) => bytes.length,
  });
  const drawOnce = createSingleFlight<Picture>();
  const drawings = new PQueue({ concurrency: DRAWINGS_AT_ONCE });

  async function loadPoster({ posterPath }: Title): Promise<Buffer | undefined> {
    const image = posterPath && (await loadImage(`/w500${posterPath}`));
    return image ? fitPoster(image.bytes) : undefined;
  }

  async function draw(key: string, titles: Title[]): Promise<Picture> {
    let keepSeconds = WHOLE_SECONDS;
    const posters = await Promise.all(
      titles.map(async (title) => {
        const poster = await loadPoster(title).catch(() => void (keepSeconds = MAKESHIFT_SECONDS));
        return poster ?? drawNameCard(title.name);
      }),
    );
    const picture = { bytes: await drawings.add(() => drawPoll(posters)), keepSeconds };
    memory.set(key, picture, { ttl: keepSeconds * 1000 });
    return picture;
  }

  return async (titles) => {
    const key = titles.map(({ id }) => id).join();
    return memory.get(key) ?? drawOnce(key, () => draw(key, titles));
  };
}
