import { skipToken } from '@reduxjs/toolkit/query';
import type { Title, TitleList } from '@reelbout/core';
import { useDebounce } from 'use-debounce';
import { titlesApi } from '../../services/titlesApi';
import { useAppSelector } from '../../store/hooks';
import { selectKnownMatches } from '../../store/knownTitles';
import { selectOffline } from '../../store/slices/connection';
import { useRead, type Read } from '../useRead';

export const TYPING_PAUSE_MS = 250;

export interface TitleSearch {
  /** What was searched for; empty while trending titles are shown. */
  query: string;
  /** Undefined while loading. */
  titles: Title[] | undefined;
  read: Read<TitleList>;
}

/** Searches the server, or the titles on the device when the server cannot answer. */
export function useTitleSearch(text: string): TitleSearch {
  const [query] = useDebounce(text.replace(/\s+/g, ' ').trim(), TYPING_PAUSE_MS);
  const trending = useRead(titlesApi.endpoints.trendingTitles, undefined);
  const found = useRead(titlesApi.endpoints.searchTitles, query ? { q: query } : skipToken, { keep: false });
  const read = query ? found : trending;
  const onDevice = useAppSelector((state) =>
    !read.data && (read.failure || selectOffline(state)) ? selectKnownMatches(state, query) : undefined,
  );
  return { query, titles: read.data?.titles ?? onDevice, read };
}
