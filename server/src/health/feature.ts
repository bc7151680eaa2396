import { healthEndpoint } from '@reelbout/core';
import type { Context, Feature } from '../platform/context';
import { route } from '../platform/route';

export function healthFeature({ pool }: Context): Feature {
  return {
    routes: [
      route(healthEndpoint, async () => {
        await pool.query('select 1');
        return { ready: true };
      }),
    ],
  };
}
