import { useWatchUpkeep } from '../../hooks/watch/useWatchUpkeep';

/** Sits beside the navigator, so that it works whichever screen is open. */
export function WatchUpkeep(): null {
  useWatchUpkeep();
  return null;
}
