import { createHmac } from 'node:crypto';
import { formatDistanceStrict } from 'date-fns';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from './context';
import { ApiError } from './errors';
import { rateLimits } from './tables';

export interface LimitRule {
  name: string;
  count: number;
  perSeconds: number;
  /** The first sentence of the refusal, such as "Too many codes." */
  refusal: string;
}

/** Counts a use by `key`, and throws a 429 past the limit. */
export type Limit = (key: string, cost?: number) => Promise<void>;

/** A limit that all server processes share through PostgreSQL. */
export function createLimit(
  { pool, settings }: Context,
  { name, count, perSeconds, refusal }: LimitRule,
): Limit {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: name,
    points: count,
    duration: perSeconds,
  });
  return async (key, cost = 1) => {
    try {
      // Keys are often addresses, which should not outlive an account.
      await limiter.consume(createHmac('sha256', settings.AUTH_SECRET).update(key).digest('base64url'), cost);
    } catch (outcome) {
      if (!(outcome instanceof RateLimiterRes)) throw outcome;
      const wait = formatDistanceStrict(outcome.msBeforeNext, 0, { roundingMethod: 'ceil' });
      throw new ApiError(429, 'rate_limited', `${refusal} Try again in ${wait}.`, {
        'Retry-After': String(Math.ceil(outcome.msBeforeNext / 1000)),
      });
    }
  };
}
