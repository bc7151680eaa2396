import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { healthEndpoint } from '@reelbout/core';
import type { Environment } from '@reelbout/server/platform/settings';
import pRetry from 'p-retry';
import project from '../package.json' with { type: 'json' };
import { createClient, type Client } from './client';
import { freePort } from './ports';

const SERVER_FOLDER = path.join(import.meta.dirname, '../server');
const BLANK_PAGE = '<!DOCTYPE html><html><head><title>Reelbout</title></head><body></body></html>';
const START_FLAGS = project.scripts.start.split(' ').filter((word) => word.startsWith('--'));
const START_MS = 60_000;

/** The production build of the server, in a process of its own. */
export interface ServerProcess {
  url: string;
  pid: number;
  guest: Client;
  /** The lines that it has logged. */
  log: string[];
  /** Sends SIGTERM unless told otherwise, and gives the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Builds under a name of its own, so that runs side by side never share a file. */
async function build(): Promise<{ entry: string; webFolder: string; remove: () => Promise<unknown> }> {
  const name = `main-${randomBytes(6).toString('hex')}`;
  await promisify(execFile)('npm', ['run', 'build', '--', `--entry-names=${name}`], { cwd: SERVER_FOLDER });
  const entry = path.join(SERVER_FOLDER, 'dist', `${name}.js`);
  const webFolder = await mkdtemp(path.join(tmpdir(), 'reelbout-web-'));
  await writeFile(path.join(webFolder, 'index.html'), BLANK_PAGE);
  const made = [entry, `${entry}.map`, webFolder];
  return { entry, webFolder, remove: () => Promise.all(made.map((file) => rm(file, { recursive: true }))) };
}

/** Takes a stack's `environment`, and listens on a free port. A blank page stands for the web app. */
export async function startServerProcess(environment: Environment): Promise<ServerProcess> {
  const { entry, webFolder, remove } = await build();
  const port = await freePort();
  const child = spawn(process.execPath, [...START_FLAGS, entry], {
    env: { ...process.env, WEB_BUILD_FOLDER: webFolder, ...environment, PORT: String(port) },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const log: string[] = [];
  createInterface(child.stdout).on('line', (line) => log.push(line));

  const kill = (): boolean => child.kill('SIGKILL');
  process.once('exit', kill);
  const ended = once(child, 'close').then(async () => {
    process.off('exit', kill);
    await remove();
    return child.exitCode;
  });
  const stop: ServerProcess['stop'] = (signal = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };

  const url = `http://127.0.0.1:${port}`;
  const guest = createClient(url);
  await pRetry(() => guest.call(healthEndpoint, {}), {
    retries: Infinity,
    factor: 1,
    minTimeout: 50,
    maxRetryTime: START_MS,
    shouldRetry: () => child.exitCode === null,
  }).catch(async () => {
    await stop('SIGKILL');
    throw new Error(`The server did not start.\n${log.join('\n')}`);
  });
  return { url, pid: child.pid!, guest, log, stop };
}
