import { useIsFocused } from '@react-navigation/native';
import { tonightPicks, type TonightPick, type TypeFilter } from '@reelbout/core';
import { useMemo, useState } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectCanon, selectCanonLoaded } from '../../store/slices/canon';
import { tasteOf } from '../../store/watch/viewing';
import { usePreferences } from '../usePreferences';
import { useWatchlist, type Watchlist } from './useWatchlist';

export interface TonightFilters {
  type: TypeFilter;
  minutes: number;
}

export const NO_FILTERS: TonightFilters = { type: 'all', minutes: Infinity };

export interface Tonight {
  watchlist: Watchlist;
  /** True while offers that could change the pick are on their way. */
  loading: boolean;
  pick: TonightPick | undefined;
  /** How many titles there are to pick from. With some, and no pick, all have been shown. */
  count: number;
  place: number;
  another: () => void;
  filters: TonightFilters;
  filterCount: number;
  setFilters: (filters: TonightFilters) => void;
}

export function useTonight(): Tonight {
  const watchlist = useWatchlist();
  const { titles, today, read } = watchlist;
  const { services } = usePreferences();
  const focused = useIsFocused();
  // Behind Rank now, it keeps the canon that it had, and so does no work on each vote.
  const canon = useAppSelector(selectCanon, (a, b) => a === b || !focused);
  const canonLoaded = useAppSelector(selectCanonLoaded);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [passed, setPassed] = useState<ReadonlySet<string>>(new Set());

  const picks = useMemo(
    () => tonightPicks(tasteOf(canon), titles, { services, today, ...filters }),
    [canon, titles, services, today, filters],
  );
  const left = picks.filter(({ title }) => !passed.has(title.id));
  const next = left.at(0);
  const awaitingOffers = read.fetching && !read.failure && titles.some(({ offers }) => !offers);
  const loading = !canonLoaded || (awaitingOffers && next?.availability !== 'on-services');

  return {
    watchlist,
    loading,
    pick: loading ? undefined : next,
    count: picks.length,
    place: picks.length - left.length + 1,
    another: () => setPassed(new Set(next ? [...passed, next.title.id] : [])),
    filters,
    filterCount: Number(filters.type !== NO_FILTERS.type) + Number(filters.minutes !== NO_FILTERS.minutes),
    setFilters(chosen) {
      setFilters(chosen);
      setPassed(new Set());
    },
  };
}
