import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import type { OperatorCommand } from '../people/commands';
import { StartupError } from '../platform/errors';
import { createLogger } from '../platform/logger';
import { readSettings, settingsSchema } from '../platform/settings';
import { createTitleCatalog } from '../titles/catalog';
import { applySeed } from './applySeed';

const MAX_FILE_BYTES = 1_000_000;

async function readSeedFile(typed: string): Promise<string> {
  // npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD.
  const file = path.resolve(process.env.INIT_CWD ?? '', typed);
  try {
    if ((await stat(file)).size > MAX_FILE_BYTES) throw new Error('it is larger than 1 MB');
    return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file));
  } catch (error) {
    throw new StartupError(`Cannot read the seed file ${typed}: ${(error as Error).message}`);
  }
}

export const seedCommand: OperatorCommand = {
  argument: 'FILE',
  summary: 'Apply a seed file of Showdowns and debates, in YAML or JSON',
  async run(db, file) {
    const text = await readSeedFile(file);
    const settings = readSettings(
      settingsSchema.pick({ TMDB_TOKEN: true, TMDB_BASE_URL: true, TMDB_CALLS_PER_SECOND: true }),
      process.env,
    );
    const now = (): Date => new Date();
    const catalog = createTitleCatalog({ db, now, settings, logger: createLogger('error') });
    try {
      return await applySeed({ db, now, catalog }, text);
    } finally {
      catalog.stop();
    }
  },
};
