import { skipToken } from '@reduxjs/toolkit/query';
import type { ListedPerson } from '@reelbout/core';
import { useDebounce } from 'use-debounce';
import { peopleApi } from '../../services/peopleApi';
import { TYPING_PAUSE_MS } from '../title/useTitleSearch';
import { useRead, type Read } from '../useRead';

export function usePeopleSearch(text: string): { query: string; read: Read<{ people: ListedPerson[] }> } {
  const [query] = useDebounce(text.replace(/\s+/g, ' ').trim(), TYPING_PAUSE_MS);
  const read = useRead(peopleApi.endpoints.searchPeople, query ? { q: query } : skipToken, { keep: false });
  return { query, read };
}
