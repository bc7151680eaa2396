import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, it } from 'vitest';
import { APP_FOLDER, runExpo } from '../../dev/expo';

const output = mkdtempSync(path.join(tmpdir(), 'reelbout-bundles-'));
afterAll(() => rmSync(output, { recursive: true }));

function ownSourcesIn(folder) {
  return readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(path.join(folder, file), 'utf8')).sources)
    .filter((source) => !source.includes('node_modules'));
}

const isForDevelopment = (source) => /(^|\/)(dev|e2e|bench|test)\//.test(source);

async function exported(platform) {
  const folder = path.join(output, platform);
  if (existsSync(folder)) return folder;
  // Hermes' compiler has no build for Linux on Arm.
  const flags = ['--platform', platform, '--output-dir', folder, '--source-maps', '--no-bytecode'];
  await runExpo(APP_FOLDER, ['export', ...flags], { PUBLIC_URL: 'https://reelbout.example' });
  return folder;
}

it.each(['ios', 'android', 'web'])('the %s bundle exports, with nothing from dev/', async (platform) => {
  const sources = ownSourcesIn(await exported(platform));
  expect(sources).toContainEqual(expect.stringContaining('RankScreen'));
  expect(sources.filter(isForDevelopment)).toEqual([]);
});

it("the page's own scripts, which are all that a poll link needs, are under 500 KB gzipped", async () => {
  const folder = await exported('web');
  const page = readFileSync(path.join(folder, 'index.html'), 'utf8');
  const sizes = [...page.matchAll(/<script[^>]* src="(.*?)"/g)].map(
    ([, script]) => gzipSync(readFileSync(path.join(folder, script))).length,
  );
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(500_000);
});

it('the server builds, with nothing from dev/', () => {
  execFileSync('npm', ['run', 'build', '--workspace', 'server'], { stdio: 'pipe' });
  const sources = ownSourcesIn('server/dist');
  expect(sources).toContainEqual(expect.stringContaining('src/main.ts'));
  expect(sources.filter(isForDevelopment)).toEqual([]);
});
