import express, { type Router } from 'express';
import type { Settings } from '../platform/settings';

// As in mobile/app.config.ts.
const APP_ID = 'app.reelbout';
const LINK_PATHS = ['/poll/*', '/join/*', '/u/*', '/showdown'];

/** The files by which iOS and Android let our links open the app. Each is served once its setting is given. */
export function appLinkFiles({ APPLE_TEAM_ID, ANDROID_CERT_SHA256 }: Settings): Router {
  const router = express.Router();
  const serve = (name: string, content: unknown): void =>
    void router.get(`/.well-known/${name}`, (_request, response) => response.json(content));

  if (APPLE_TEAM_ID) {
    const components = LINK_PATHS.map((path) => ({ '/': path }));
    serve('apple-app-site-association', {
      applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components }] },
    });
  }
  if (ANDROID_CERT_SHA256) {
    serve('assetlinks.json', [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256,
        },
      },
    ]);
  }
  return router;
}
