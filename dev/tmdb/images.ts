import { Router } from 'express';
import sharp from 'sharp';
import { digestOf } from './chance';

export function imageRouter(): Router {
  return Router().get('/:size/:file', async (request, response) => {
    const { size, file } = request.params;
    const shape = { poster: 1.5, backdrop: 9 / 16, logo: 1 }[file.split('-')[0]];
    if (!shape) return void response.sendStatus(404);
    const width = Math.min(1280, Number(size.slice(1)) || 780);
    const background = `#${digestOf(file).toString('hex', 0, 3)}`;
    const image = sharp({ create: { width, height: Math.round(width * shape), channels: 3, background } });
    response.type('jpeg').send(await image.jpeg().toBuffer());
  });
}
