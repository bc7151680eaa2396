import { hasBody, type AnswerOf, type Endpoint, type ParsedInputOf } from '@reelbout/core';
import express, { type Request, type Response, type Router } from 'express';
import type { Authenticate, Viewer } from './context';
import { notFound, notSignedIn, parseInput } from './errors';

const MAX_BODY_SIZE = '512kb';

export interface Call<E extends Endpoint> {
  input: ParsedInputOf<E>;
  viewer: E['access'] extends 'member' ? Viewer : Viewer | null;
  request: Request;
  response: Response;
}

/** Returns the answer, which is sent as JSON. A handler that sends bytes sets their type and returns a Buffer. */
type Handler<E extends Endpoint> = (call: Call<E>) => AnswerOf<E> | Promise<AnswerOf<E>>;

export interface Route {
  endpoint: Endpoint;
  handle: Handler<Endpoint>;
}

export function route<E extends Endpoint>(endpoint: E, handle: Handler<NoInfer<E>>): Route {
  return { endpoint, handle: handle as Route['handle'] };
}

/** Checks the token and the input of every call before its handler runs. */
export function createApiRouter(routes: Route[], authenticate: Authenticate): Router {
  const router = express.Router().use(express.json({ limit: MAX_BODY_SIZE }));
  // Fixed paths go first, so that /titles/search is not read as /titles/:id.
  const parameterCount = ({ endpoint }: Route): number => endpoint.path.split(':').length;
  for (const { endpoint, handle } of routes.toSorted((a, b) => parameterCount(a) - parameterCount(b))) {
    const method = endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>;
    router[method](endpoint.path, async (request, response) => {
      const token = request.headers.authorization?.replace(/^Bearer /i, '');
      const viewer = token ? await authenticate(token) : null;
      if (!viewer && endpoint.access === 'member') throw notSignedIn();
      const input = parseInput(endpoint.input, {
        ...(hasBody(endpoint) ? request.body : request.query),
        ...request.params,
      });
      response.setHeader('Cache-Control', 'no-store');
      response.send(await handle({ input, viewer, request, response }));
    });
  }
  return router.use(() => {
    throw notFound('There is no such call.');
  });
}
