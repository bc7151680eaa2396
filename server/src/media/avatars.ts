import { randomUUID } from 'node:crypto';
import { AVATAR_PIXELS, syncChannel, type User } from '@reelbout/core';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { users } from '../accounts/tables';
import { lockUser } from '../accounts/users';
import type { Context } from '../platform/context';
import { ApiError } from '../platform/errors';
import { media } from './tables';

const MAX_MEGAPIXELS = 52;
const FORMATS = ['jpeg', 'png', 'webp', 'gif'];

const notAnImage = (): ApiError =>
  new ApiError(
    415,
    'not_an_image',
    "That file couldn't be read as an image. Choose a JPEG, PNG, WebP or GIF.",
  );

/** An upright square WebP that keeps none of the upload's metadata. */
export async function encodeAvatar(upload: Buffer): Promise<Buffer> {
  try {
    // Reads only the header, so the size is known before any pixel is.
    const image = sharp(upload, { autoOrient: true, failOn: 'error', limitInputPixels: false });
    const { format, width, height } = await image.metadata();
    if (!FORMATS.includes(format)) throw notAnImage();
    if (width * height > MAX_MEGAPIXELS * 1e6)
      throw new ApiError(413, 'too_large', `Choose an image of at most ${MAX_MEGAPIXELS} megapixels.`);
    return await image.resize(AVATAR_PIXELS, AVATAR_PIXELS).timeout({ seconds: 8 }).webp().toBuffer();
  } catch (error) {
    throw error instanceof ApiError ? error : notAnImage();
  }
}

/** Replaces the member's avatar, or with null removes it. */
export async function storeAvatar({ db, live }: Context, uid: string, image: Buffer | null): Promise<User> {
  const changed = await db.transaction(async (tx) => {
    const user = await lockUser(tx, uid);
    const avatar = image && { id: randomUUID(), uid, image };
    const avatarId = avatar?.id ?? null;
    await tx.delete(media).where(eq(media.uid, uid));
    if (avatar) await tx.insert(media).values(avatar);
    await tx.update(users).set({ avatarId }).where(eq(users.uid, uid));
    return { ...user, avatarId };
  });
  live.publish(syncChannel, uid, {});
  return changed;
}
