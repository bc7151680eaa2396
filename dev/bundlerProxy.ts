import type { Server } from 'node:http';
import { SOCKET_PATH } from '@reelbout/core';
import type { WebApp } from '@reelbout/server/platform/webApp';
import { createProxyServer } from 'http-proxy-3';
import pRetry from 'p-retry';
import { RELAY_PATH } from './pushProtocol';

/** Serves the app from Expo's bundler through our server, so that development has one origin, as production does. */
export function proxyBundler(port: number): WebApp & { forwardReloads: (http: Server) => void } {
  const target = `http://localhost:${port}`;
  const proxy = createProxyServer({ target });
  // A page that reloads resets its sockets, which would otherwise end the process.
  proxy.on('error', () => {});
  return {
    serveFiles(request, response, next) {
      // Fast refresh evaluates the code that it is sent.
      response.removeHeader('Content-Security-Policy');
      const isScreen = request.method === 'GET' && !/\.|^\/assets\b/.test(request.path);
      if (isScreen || /^\/(previews|\.well-known)\//.test(request.path)) next();
      else proxy.web(request, response, {}, next);
    },
    readPage: () =>
      pRetry(async () => (await fetch(`${target}/?platform=web`)).text(), {
        retries: 240,
        factor: 1,
        minTimeout: 500,
      }),
    forwardReloads(http) {
      http.on('upgrade', (request, socket, head) => {
        if (![SOCKET_PATH, RELAY_PATH].some((ours) => request.url?.startsWith(ours)))
          proxy.ws(request, socket, head, {}, () => socket.destroy());
      });
    },
  };
}
