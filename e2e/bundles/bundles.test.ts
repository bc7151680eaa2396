import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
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

it.each(['ios', 'android', 'web'])('the %s bundle exports, with nothing from dev/', async (platform) => {
  const folder = path.join(output, platform);
  // Hermes' compiler has no build for Linux on Arm.
  const flags = ['--platform', platform, '--output-dir', folder, '--source-maps', '--no-bytecode'];
  await runExpo(APP_FOLDER, ['export', ...flags], { PUBLIC_URL: 'https://reelbout.example' });
  const sources = ownSourcesIn(folder);
  expect(sources).toContainEqual(expect.stringContaining('RankScreen'));
  expect(sources.filter(isForDevelopment)).toEqual([]);
});

it('the server builds, with nothing from dev/', () => {
  execFileSync('npm', ['run', 'build', '--workspace', 'server'], { stdio: 'pipe' });
  const sources = ownSourcesIn('server/dist');
  expect(sources).toContainEqual(expect.stringContaining('src/main.ts'));
  expect(sources.filter(isForDevelopment)).toEqual([]);
});
