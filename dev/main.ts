import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { exitOnStartupError } from '@reelbout/server/platform/errors';
import type { Environment } from '@reelbout/server/platform/settings';
import { proxyBundler } from './bundlerProxy';
import { demoClock } from './clock';
import { siblingDatabaseUrl } from './database';
import { seedDemo } from './demo';
import { startBundler } from './expo';
import { requireFreePort } from './ports';
import { startStack } from './stack';

function lanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

async function main(environment: Environment): Promise<void> {
  const {
    PORT = '4000',
    EXPO_PORT = '8081',
    HOST = '0.0.0.0',
    TMDB_TOKEN,
    TMDB_BASE_URL,
    TMDB_IMAGE_URL,
  } = environment;
  await requireFreePort(Number(PORT), 'PORT');
  await requireFreePort(Number(EXPO_PORT), 'EXPO_PORT');

  const webApp = proxyBundler(Number(EXPO_PORT));
  const browserUrl = `http://localhost:${PORT}`;
  const titleSource = TMDB_TOKEN
    ? {
        DATABASE_URL: siblingDatabaseUrl('tmdb'),
        TMDB_TOKEN,
        TMDB_BASE_URL,
        TMDB_IMAGE_URL,
      }
    : { DATABASE_URL: siblingDatabaseUrl('demo') };
  const stack = await startStack({
    environment: { HOST, PORT, PUBLIC_URL: browserUrl, LOG_LEVEL: 'warn', ...titleSource },
    services: { now: demoClock, webApp },
  });
  webApp.forwardReloads(stack.server.http);
  const demoLogins = TMDB_TOKEN ? null : await seedDemo(stack);
  stack.mail.onMail = ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`);
  stack.push.onPush = ({ platform, message }) => console.log(`Push to ${platform}: ${message.body}`);

  const bundler = startBundler(Number(EXPO_PORT), Number(PORT));
  const ended = once(bundler, 'exit');
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) process.on(signal, () => bundler.kill());

  if (typeof (await Promise.race([webApp.readPage(), ended])) === 'string') {
    console.log(`
Reelbout is running, with ${TMDB_TOKEN ? 'the real TMDB' : 'the demo catalogue'}. Ctrl-C stops it.
  In a browser:              ${browserUrl}
  On a phone, with Expo Go:  exp://${lanAddress() ?? 'localhost'}:${EXPO_PORT}
`);
    if (demoLogins) console.log(demoLogins);
  }

  const [exitCode] = await ended;
  await stack.stop();
  process.exit(exitCode ?? 0);
}

main(process.env).catch(exitOnStartupError);
