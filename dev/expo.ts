import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

export const APP_FOLDER = path.join(import.meta.dirname, '../mobile');
export const DEV_APP_FOLDER = path.join(import.meta.dirname, 'app');

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Keeps Expo's tools from calling the internet. */
const OFFLINE = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export async function runExpo(
  folder: string,
  args: string[],
  settings: Record<string, string> = {},
): Promise<string> {
  const env = { ...process.env, ...OFFLINE, NODE_ENV: 'production', ...settings };
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI, ...args], {
    cwd: folder,
    env,
    maxBuffer: 64_000_000,
  });
  return stdout;
}

export function startBundler(bundlerPort: number, serverPort: number): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, 'start', '--port', String(bundlerPort)], {
    cwd: DEV_APP_FOLDER,
    env: { ...process.env, ...OFFLINE, REELBOUT_SERVER_PORT: String(serverPort) },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}
