import { promisify } from 'node:util';
import { MAX_UPLOAD_MEGABYTES } from '@reelbout/core';
import type { Request, Response } from 'express';
import multer from 'multer';
import { ApiError } from '../platform/errors';

const readForm = promisify(
  multer({
    limits: { fileSize: MAX_UPLOAD_MEGABYTES * 2 ** 20, files: 1, fields: 10, fieldSize: 1_000 },
  }).any(),
);

const noFile = (): ApiError => new ApiError(400, 'bad_upload', 'Send one image, as multipart/form-data.');

/** The one file in a multipart request, under any field name. */
export async function readUpload(request: Request, response: Response): Promise<Buffer> {
  await readForm(request, response).catch((error) => {
    throw error.code === 'LIMIT_FILE_SIZE'
      ? new ApiError(413, 'too_large', `Choose an image of at most ${MAX_UPLOAD_MEGABYTES} MB.`)
      : noFile();
  });
  const [file] = Array.isArray(request.files) ? request.files : [];
  if (!file) throw noFile();
  return file.buffer;
}
