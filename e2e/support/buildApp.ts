import { DEV_APP_FOLDER, runExpo } from '../../dev/expo';

/** Browser tests run a production build of the dev entry. SKIP_BUILD=1 reuses the last one. */
export default async function buildApp() {
  if (!process.env.SKIP_BUILD) await runExpo(DEV_APP_FOLDER, ['export', '--platform', 'web']);
}
