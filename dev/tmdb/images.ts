import { Router } from 'express';
import type { CatalogueTitle } from './catalogue';
import { logoPathOf, PROVIDERS } from './providers';

const SIZES = /^(w(45|92|154|185|300|342|500|780|1280)|original)$/;
const ORIGINAL_WIDTH = 1280;
const MAX_IMAGES_KEPT = 1000;

type Draw = (width: number) => Promise<Buffer>;

/** Loaded on first use, since most tests never ask for a picture. */
const pictures = (): Promise<typeof import('./art/pictures')> => import('./art/pictures');

function drawersByPath(titles: readonly CatalogueTitle[]): Map<string | null, Draw> {
  const drawers = new Map<string | null, Draw>();
  for (const title of titles) {
    drawers.set(title.posterPath, async (width) => (await pictures()).drawPoster(title, width));
    drawers.set(title.backdropPath, async (width) => (await pictures()).drawBackdrop(title, width));
  }
  for (const provider of PROVIDERS) {
    drawers.set(logoPathOf(provider), async (width) => (await pictures()).drawLogo(provider, width));
  }
  return drawers;
}

/** Posters, backdrops and provider logos at TMDB's sizes, drawn when first asked for. */
export function imageRouter(titles: readonly CatalogueTitle[]): Router {
  const drawers = drawersByPath(titles);
  const drawn = new Map<string, Promise<Buffer>>();
  return Router().get('/:size/:file', async ({ path, params: { size, file } }, response, next) => {
    const draw = drawers.get(`/${file}`);
    if (!draw || !SIZES.test(size)) return next();
    const image = drawn.get(path) ?? draw(Number(size.slice(1)) || ORIGINAL_WIDTH);
    drawn.set(path, image);
    const [oldest] = drawn.keys();
    if (drawn.size > MAX_IMAGES_KEPT) drawn.delete(oldest);
    const body = await image;
    response
      .type('jpeg')
      .set({ 'Cache-Control': 'public, max-age=86400', 'Access-Control-Allow-Origin': '*' })
      .send(body);
  });
}
