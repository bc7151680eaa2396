import { accountEndpoints } from '@reelbout/core';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { addMember, stackForFile } from '../support';

const { me, removeAvatar, deleteMe } = accountEndpoints;
const stack = await stackForFile();
const TEN_MEGABYTES = 10 * 2 ** 20;

const picture = (width = 64, height = 64, background = 'white') =>
  sharp({ create: { width, height, channels: 3, background } });
const jpeg = await picture().jpeg().toBuffer();
const statusOf = async (url) => (await fetch(url)).status;

function upload(client, ...files) {
  const data = new FormData();
  for (const file of files) data.append('any name', new Blob([file]), 'photo.jpg');
  return client.send({ method: 'POST', url: '/media', data });
}

it('stores an upright square with none of the metadata', async () => {
  const blackLeftHalf = { input: await picture(400, 600, 'black').png().toBuffer(), left: 0, top: 0 };
  const sideways = await picture(800, 600)
    .composite([blackLeftHalf])
    .withExif({ IFD0: { Artist: 'Ada at home' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { body } = await upload(await addMember(stack), sideways);

  const stored = sharp(await (await fetch(body.url)).arrayBuffer());
  const { format, width, height, exif } = await stored.metadata();
  expect([format, width, height, exif]).toEqual(['webp', 512, 512, undefined]);
  const pixels = await stored.greyscale().raw().toBuffer();
  expect(pixels[500], 'top right').toBeLessThan(20);
});

it('removes an avatar that is replaced, taken down or left by a deleted account', async () => {
  const member = await addMember(stack);
  const [first, second] = [await upload(member, jpeg), await upload(member, jpeg)];
  expect([await statusOf(first.body.url), await statusOf(second.body.url)]).toEqual([404, 200]);
  expect((await member.call(removeAvatar, {})).avatarId).toBeNull();
  expect(await statusOf(second.body.url)).toBe(404);

  const third = await upload(member, jpeg);
  await member.call(deleteMe, {});
  expect(await statusOf(third.body.url)).toBe(404);
});

it('takes a file of exactly 10 MB', async () => {
  expect((await upload(await addMember(stack), Buffer.concat([jpeg], TEN_MEGABYTES))).status).toBe(200);
});

it.each([
  ['a file over 10 MB', [Buffer.concat([jpeg], TEN_MEGABYTES + 1)], 413, /at most 10 MB/],
  ['too many pixels', [await picture(8000, 7000).png({ compressionLevel: 1 }).toBuffer()], 413, /megapixels/],
  ['text', ['hello'], 415, /JPEG, PNG/],
  ['an empty file', [''], 415, /JPEG, PNG/],
  ['half an image', [jpeg.subarray(0, jpeg.length / 2)], 415, /JPEG, PNG/],
  ['an SVG', ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'], 415, /JPEG, PNG/],
  ['two files', [jpeg, jpeg], 400, /one image/],
  ['no file', [], 400, /one image/],
])('refuses %s, and keeps the avatar', async (_name, files, status, message) => {
  const member = await addMember(stack);
  const { user } = (await upload(member, jpeg)).body;
  expect(await upload(member, ...files)).toMatchObject({
    status,
    body: { error: { message: expect.stringMatching(message) } },
  });
  expect(await member.call(me, {})).toEqual(user);
});

it('takes no upload from a guest', async () => {
  expect((await upload(stack.guest, jpeg)).status).toBe(401);
});
