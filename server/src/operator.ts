import { moderationCommands } from './people/commands';
import { openDatabase } from './platform/database';
import { exitOnStartupError, StartupError } from './platform/errors';
import { createLogger } from './platform/logger';
import { readSettings, settingsSchema } from './platform/settings';

const commands = new Map(Object.entries(moderationCommands));

function usage(): StartupError {
  const lines = [...commands].map(
    ([name, { argument = '', summary }]) => `  ${`${name} ${argument}`.padEnd(16)}${summary}`,
  );
  return new StartupError(['Usage: npm run operator -- COMMAND', ...lines].join('\n'));
}

async function main([name, ...rest]: string[]): Promise<void> {
  const command = commands.get(name);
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
