import type { PushMessage } from '@reelbout/core';

/** Where, on the development server, a local PushService connects with its token. */
export const RELAY_PATH = '/dev/push';

export interface RelayEvents {
  push: (message: PushMessage) => void;
}
