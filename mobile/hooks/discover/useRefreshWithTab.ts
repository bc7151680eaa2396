import { useEffect, useEffectEvent } from 'react';
import type { Read } from '../useRead';
import { useRereadOnReturn } from '../useRereadOnReturn';

/** For a section with a read of its own: reads again whenever Discover is refreshed or returned to. */
export function useRefreshWithTab(read: Read<unknown>, refreshing: boolean): void {
  useRereadOnReturn(read);
  const reread = useEffectEvent(read.retry);
  useEffect(() => {
    if (refreshing) reread();
  }, [refreshing]);
}
