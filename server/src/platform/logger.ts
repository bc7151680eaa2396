import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

// A failed query's message lists its parameters, and other errors carry whole clients with
// their passwords, so only these fields are logged.
function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return { query: error.query, ...describeError(error.cause) };
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, stack, code, cause } = error as NodeJS.ErrnoException;
  return { name, message, code, stack, cause: cause ? describeError(cause) : undefined };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
