import { useEffect, useEffectEvent } from 'react';
import type { Read } from '../useRead';
import { useRefresh } from './useRefresh';

/** For a section with a read of its own: reads again whenever Discover is refreshed. */
export function useRefreshWithTab(read: Read<unknown>, refreshing: boolean): void {
  const refresh = useEffectEvent(useRefresh(read).refresh);
  useEffect(() => {
    if (refreshing) refresh();
  }, [refreshing]);
}
