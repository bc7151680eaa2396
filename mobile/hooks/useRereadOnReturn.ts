import { useEffect, useEffectEvent } from 'react';
import { useIsInView } from './useIsInView';
import type { Read } from './useRead';

/** For an index whose rows can change while one of them is open. */
export function useRereadOnReturn({ retry, fetching }: Read<unknown>): void {
  const inView = useIsInView();
  const reread = useEffectEvent(() => fetching || retry());
  useEffect(() => {
    if (inView) reread();
  }, [inView]);
}
