import { healthEndpoint } from '@reelbout/core';
import type { Context, Feature } from '../platform/context';
import { ApiError } from '../platform/errors';
import { route } from '../platform/route';

export function healthFeature({ pool }: Context): Feature {
  return {
    routes: [
      route(healthEndpoint, async () => {
        await pool.query('select 1').catch(() => {
          throw new ApiError(503, 'database_down', 'The database cannot be reached.');
        });
        return { ready: true };
      }),
    ],
  };
}
