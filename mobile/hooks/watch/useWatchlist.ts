import type { WatchlistTitle } from '@reelbout/core';
import { useAppSelector, useServices } from '../../store/hooks';
import { localDate } from '../../store/watch/viewing';
import { refreshFacts, selectWatchlist } from '../../store/watch/watchlist';
import { usePreferences } from '../usePreferences';
import type { Read } from '../useRead';
import { useFetchInView } from './useFetchInView';

export interface Watchlist {
  /** Newest first. */
  titles: WatchlistTitle[];
  today: string;
  /** How the look-up of their offers is going. */
  read: Read<object>;
}

export function useWatchlist(): Watchlist {
  const { now } = useServices();
  const { country } = usePreferences();
  const titles = useAppSelector((state) => selectWatchlist(state, country));
  const { fetching = false, failure } = useAppSelector((state) => state.watchFacts);
  const retry = useFetchInView(refreshFacts, `${country} ${titles.length}`);
  return { titles, today: localDate(now()), read: { data: titles, failure, fetching, retry } };
}
