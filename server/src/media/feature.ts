import { accountEndpoints, mediaUrl } from '@reelbout/core';
import { eq } from 'drizzle-orm';
import type { Context, Feature } from '../platform/context';
import { notFound } from '../platform/errors';
import { createLimit } from '../platform/limits';
import { route } from '../platform/route';
import { encodeAvatar, storeAvatar } from './avatars';
import { media } from './tables';
import { readUpload } from './upload';

export function mediaFeature(context: Context): Feature {
  const { db, settings } = context;
  const limitUploads = createLimit(context, {
    name: 'uploads',
    count: 30,
    perSeconds: 3600,
    refusal: 'Too many uploads.',
  });
  return {
    routes: [
      route(accountEndpoints.uploadAvatar, async ({ viewer, request, response }) => {
        await limitUploads(viewer.uid);
        const image = await encodeAvatar(await readUpload(request, response));
        const user = await storeAvatar(context, viewer.uid, image);
        return { url: mediaUrl(settings.PUBLIC_URL, user.avatarId!), user };
      }),
      route(accountEndpoints.removeAvatar, ({ viewer }) => storeAvatar(context, viewer.uid, null)),
      route(accountEndpoints.media, async ({ input, response }) => {
        const [avatar] = await db.select({ image: media.image }).from(media).where(eq(media.id, input.id));
        if (!avatar) throw notFound('There is no such image.');
        // Private, so that no shared cache keeps the picture of someone who has removed it.
        response.type('webp').set('Cache-Control', 'private, max-age=31536000, immutable');
        return avatar.image;
      }),
    ],
  };
}
