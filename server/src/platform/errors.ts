import type { ErrorBody } from '@reelbout/core';
import type { Logger } from 'pino';
import type * as z from 'zod';
import { isDatabaseOutage } from './outage';

/** A refusal meant for the caller. The app shows its message as it is. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }

  get body(): ErrorBody {
    return { error: { code: this.code, message: this.message } };
  }
}

/** A fault that whoever runs the command can fix: printed with no stack. */
export class StartupError extends Error {}

export function exitOnStartupError(error: unknown): never {
  if (!(error instanceof StartupError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}

export const notSignedIn = (): ApiError => new ApiError(401, 'not_signed_in', 'Sign in to continue.');
export const forbidden = (message: string): ApiError => new ApiError(403, 'forbidden', message);
export const notFound = (message: string): ApiError => new ApiError(404, 'not_found', message);
export const databaseDown = (): ApiError =>
  new ApiError(503, 'database_down', 'Reelbout is unavailable right now. Try again in a moment.');

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const [{ path, message }] = parsed.error.issues;
  throw new ApiError(400, 'bad_input', path.length > 0 ? `${path.join('.')}: ${message}` : message);
}

/** What the caller is told about a failure. An unexpected one is logged and kept from them. */
export function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  // Express and its body parser mark the caller's own faults with a status.
  const status = (error as { status?: number } | null)?.status ?? 500;
  if (status === 413) return new ApiError(413, 'too_large', 'That request is too large.');
  if (status >= 400 && status < 500)
    return new ApiError(status, 'bad_request', 'That request could not be read.');
  if (isDatabaseOutage(error)) {
    logger.warn({ err: error }, 'database unavailable');
    return databaseDown();
  }
  logger.error({ err: error }, 'request failed');
  return new ApiError(500, 'server_error', 'Something went wrong on our side. Try again in a moment.');
}
