import express, { type RequestHandler } from 'express';
import type { Context, Feature } from '../platform/context';
import type { WebApp } from '../platform/webApp';
import { noSuchPoll } from '../polls/queries';
import type { ImageLoader } from '../titles/images';
import { appLinkFiles } from './appLinks';
import { createPollPictures } from './pollPictures';
import {
  findLinkedPoll,
  pollPicturePath,
  previewInvite,
  previewPoll,
  previewProfile,
  type Previewer,
} from './previews';
import { withPreview } from './tags';

export function linksFeature(
  { db, settings, logger }: Context,
  webApp: WebApp,
  loadImage: ImageLoader,
): Feature {
  const pictureOf = createPollPictures(loadImage);

  // A dead link, or a failed look-up, still gets the app, which says what is wrong.
  const pageWith =
    (previewOf: Previewer): RequestHandler<{ key: string }> =>
    async (request, response) => {
      const preview = await previewOf(db, request.params.key).catch((err) =>
        logger.warn({ err }, 'link preview failed'),
      );
      const page = await webApp.readPage();
      response
        .set('Cache-Control', 'no-cache')
        .send(preview ? withPreview(page, preview, settings.PUBLIC_URL) : page);
    };

  const pages = express
    .Router()
    .use(appLinkFiles(settings))
    .get('/poll/:key', pageWith(previewPoll))
    .get('/join/:key', pageWith(previewInvite))
    .get('/u/:key', pageWith(previewProfile))
    .get(pollPicturePath(':key'), async (request, response) => {
      const poll = await findLinkedPoll(db, request.params.key);
      if (!poll) throw noSuchPoll();
      const { bytes, keepSeconds } = await pictureOf(poll.titles);
      response
        .set({
          'Cache-Control': `public, max-age=${keepSeconds}`,
          'Cross-Origin-Resource-Policy': 'cross-origin',
        })
        .type('jpeg')
        .send(bytes);
    });
  return { pages };
}
