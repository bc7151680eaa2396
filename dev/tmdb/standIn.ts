import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import express, { type ErrorRequestHandler, type RequestHandler } from 'express';
import { listenOnLoopback } from '../ports';
import { apiRouter } from './api';
import { DEMO_TITLES, type CatalogueTitle } from './catalogue';
import { Refusal } from './errors';
import { imageRouter } from './images';
import { Library } from './library';

export type TmdbBehaviour = 'normal' | 'down' | 'hang' | 'rate-limited' | 'garbage' | 'unauthorized';

export interface TmdbStandIn {
  apiUrl: string;
  imageUrl: string;
  token: string;
  titles: readonly CatalogueTitle[];
  /** The latest API calls, oldest first, such as `/movie/603?append_to_response=videos`. */
  calls: string[];
  /** `down` and `hang` affect images too. */
  behave: (mode: TmdbBehaviour) => void;
  /** Holds back every API answer. */
  delay: (ms: number) => void;
  deleteTitle: (titleId: string) => void;
  stop: () => Promise<void>;
}

const TOKEN = 'tmdb-stand-in-token';
const MAX_CALLS_KEPT = 20_000;

const sendRefusal: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof Refusal) response.status(error.status).json(error.body);
  else next(error);
};

/** A loopback server that speaks TMDB's v3 format, so that the real client runs without the internet. */
export async function startTmdbStandIn(
  titles: readonly CatalogueTitle[] = DEMO_TITLES,
  now = (): Date => new Date(),
): Promise<TmdbStandIn> {
  const library = new Library(titles);
  const calls: string[] = [];
  let behaviour: TmdbBehaviour = 'normal';
  let delayMs = 0;

  const receive: RequestHandler = async (request, _response, next) => {
    if (calls.push(request.url) > MAX_CALLS_KEPT) calls.shift();
    if (delayMs > 0) await sleep(delayMs, undefined, { ref: false });
    next();
  };
  const playOutage: RequestHandler = (_request, _response, next) => {
    if (behaviour === 'down') throw new Refusal(behaviour);
    if (behaviour !== 'hang') next();
  };
  const admit: RequestHandler = (request, response, next) => {
    if (behaviour === 'rate-limited' || behaviour === 'unauthorized') throw new Refusal(behaviour);
    if (request.headers.authorization !== `Bearer ${TOKEN}`) throw new Refusal('unauthorized');
    // TMDB has sent gzipped bodies without saying so.
    if (behaviour === 'garbage') response.type('json').send(gzipSync('{}'));
    else next();
  };

  const app = express()
    .set('etag', false)
    .use('/3', receive, playOutage, admit, apiRouter(library, now))
    .use('/t/p', playOutage, imageRouter(titles))
    .use((_request, _response, next) => next(new Refusal('notFound')))
    .use(sendRefusal);
  const server = createServer(app);
  const origin = `http://127.0.0.1:${await listenOnLoopback(server)}`;

  return {
    apiUrl: `${origin}/3`,
    imageUrl: `${origin}/t/p`,
    token: TOKEN,
    titles,
    calls,
    behave: (mode) => {
      behaviour = mode;
    },
    delay: (ms) => {
      delayMs = ms;
    },
    deleteTitle: (titleId) => library.delete(titleId),
    stop: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
