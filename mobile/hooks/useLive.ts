import type { Channel, MessageOf } from '@reelbout/core';
import { useEffect, useEffectEvent } from 'react';
import type { LiveHandlers } from '../services/live';
import { useServices } from '../store/hooks';

/** Watches a live feed while mounted. A null key watches nothing. */
export function useLive<C extends Channel>(channel: C, key: string | null, handlers: LiveHandlers<C>): void {
  const { live } = useServices();
  const onMessage = useEffectEvent((message: MessageOf<C>) => handlers.onMessage?.(message));
  const onRejoin = useEffectEvent(() => handlers.onRejoin?.());
  useEffect(() => {
    if (key === null) return;
    return live.watch(channel, key, {
      onMessage: (message) => onMessage(message),
      onRejoin: () => onRejoin(),
    });
  }, [live, channel, key]);
}
