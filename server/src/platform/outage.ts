import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** A failed connection, exhausted resources, a shutdown or timeout, and a standby that cannot write. */
const SQL_STATES = /^(08(?!P01)|53|57|25P03|25006)/;
const NETWORK_CODES = /^E(CONN\w+|HOST\w+|NET\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN)$/;
/** pg's own errors have no code. */
const DRIVER_MESSAGES =
  /^Connection terminated|is not queryable$|when trying to connect$|^timeout expired$|after calling end on the pool$/;

/** True when PostgreSQL is out of reach or overwhelmed, rather than asked something wrong. */
export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof DrizzleQueryError) return isDatabaseOutage(error.cause);
  if (error instanceof pg.DatabaseError)
    return error.severity === 'FATAL' || SQL_STATES.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  // Mail and TMDB turn their own network errors into refusals before they get here.
  return (
    NETWORK_CODES.test((error as NodeJS.ErrnoException).code ?? '') || DRIVER_MESSAGES.test(error.message)
  );
}
