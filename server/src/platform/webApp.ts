import { readFile } from 'node:fs/promises';
import path from 'node:path';
import express, { type RequestHandler } from 'express';
import { StartupError } from './errors';

/** The app's browser build. */
export interface WebApp {
  /** Serves its scripts, fonts and images, and passes on any other request. */
  serveFiles: RequestHandler;
  readPage: () => Promise<string>;
}

export async function openWebBuild(folder: string): Promise<WebApp> {
  const page = await readFile(path.join(folder, 'index.html'), 'utf8').catch(() => {
    throw new StartupError('The web app is not built yet: run `npm run build` first.');
  });
  const serveFiles = express.Router();
  // File names in these folders carry a hash of their content.
  for (const hashed of ['/_expo', '/assets']) {
    serveFiles.use(hashed, express.static(path.join(folder, hashed), { immutable: true, maxAge: '1y' }));
  }
  return { serveFiles: serveFiles.use(express.static(folder, { index: false })), readPage: async () => page };
}
