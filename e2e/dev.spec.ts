import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, test } from '@playwright/test';
import { dropDatabase, siblingDatabaseUrl } from '../dev/database';
import { freePort } from '../dev/ports';
import { field } from './support/accounts';
import { button, text } from './support/steps';

test('development serves the demo at its printed links, shows mail, and stops on Ctrl-C', async ({
  page,
}) => {
  // The bundler may start with nothing cached.
  test.setTimeout(900_000);
  const [PORT, EXPO_PORT] = [String(await freePort()), String(await freePort())];
  const name = `test_dev_${PORT}`;
  const env = {
    ...process.env,
    HOST: '127.0.0.1',
    PORT,
    EXPO_PORT,
    TMDB_TOKEN: '',
    DATABASE_URL: siblingDatabaseUrl(name),
  };
  const dev = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(dev, 'exit');
  let printed = '';
  dev.stdout.on('data', (chunk) => (printed += chunk));
  const untilPrinted = async (pattern) => {
    await expect.poll(() => printed, { timeout: 180_000 }).toMatch(pattern);
    return printed.match(pattern)[1];
  };

  try {
    await page.goto(await untilPrinted(/(http:\S+\/join\/\w+)/), { waitUntil: 'commit' });
    await button(page, 'Sign in to join').click({ timeout: 600_000 });
    await field(page, 'E-mail address').fill('ada@reelbout.test');
    await button(page, 'Send me a code').click();
    await field(page, 'Sign-in code').fill(await untilPrinted(/Mail to .*: (\d{8})/));
    await expect(text(page, '5 members')).toBeVisible({ timeout: 60_000 });
    await page.reload();
    await expect(text(page, '5 members')).toBeVisible({ timeout: 60_000 });
  } finally {
    dev.kill('SIGINT');
    await ended;
    await dropDatabase(siblingDatabaseUrl(`${name}_demo`));
  }
  expect(dev.exitCode).toBe(0);
  await expect(fetch(`http://localhost:${EXPO_PORT}`)).rejects.toThrow();
});
