import { existsSync } from 'node:fs';
import { seedCommand } from './operator/seedCommand';
import { moderationCommands } from './people/commands';
import { openDatabase } from './platform/database';
import { exitOnStartupError, StartupError } from './platform/errors';
import { createLogger } from './platform/logger';
import { readSettings, settingsSchema } from './platform/settings';

const commands = new Map(Object.entries(moderationCommands));

function usage(): StartupError {
  const lines = [['', seedCommand] as const, ...commands].map(
    ([name, { argument = '', summary }]) => `  ${`${name} ${argument}`.trim().padEnd(16)}${summary}`,
  );
  return new StartupError(['Usage: npm run operator -- FILE or COMMAND', ...lines].join('\n'));
}

/** A bare word that names no file is more likely a mistyped command. */
const isFile = (word: string): boolean => !commands.has(word) && (/[./]/.test(word) || existsSync(word));

async function main(words: string[]): Promise<void> {
  const [first = '', ...others] = words;
  const [command, rest] = isFile(first) ? [seedCommand, words] : [commands.get(first), others];
  if (!command || rest.length !== (command.argument ? 1 : 0)) throw usage();
  const settings = readSettings(
    settingsSchema.pick({ DATABASE_URL: true, DATABASE_POOL_SIZE: true }),
    process.env,
  );
  const { db, pool } = await openDatabase(settings, createLogger('warn'));
  try {
    process.stdout.write(`${await command.run(db, rest[0])}\n`);
  } finally {
    await pool.end();
  }
}

main(process.argv.slice(2)).catch(exitOnStartupError);
