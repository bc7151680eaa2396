import { createSmtpMail } from './mail/smtp';
import { exitOnStartupError } from './platform/errors';
import { createLogger } from './platform/logger';
import { readSettings, settingsSchema } from './platform/settings';
import { openWebBuild } from './platform/webApp';
import { startServer } from './server';

/** Under the 30 s after which most process managers kill. */
const MAX_STOP_MS = 25_000;

async function main(): Promise<void> {
  const settings = readSettings(settingsSchema, process.env);
  const services = {
    now: () => new Date(),
    mail: createSmtpMail(settings),
    webApp: await openWebBuild(settings.WEB_BUILD_FOLDER),
  };
  const server = await startServer(settings, services, createLogger(settings.LOG_LEVEL));
  await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  setTimeout(() => process.exit(1), MAX_STOP_MS);
  await server.stop();
  process.exit(0);
}

main().catch(exitOnStartupError);
