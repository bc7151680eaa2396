import type {
  InfiniteData,
  SkipToken,
  TypedUseInfiniteQuery,
  TypedUseQuery,
} from '@reduxjs/toolkit/query/react';
import type { BaseQuery } from '../services/api';
import { useRead, type Read } from './useRead';

export interface PagedRead<Page> {
  read: Read<InfiniteData<Page, unknown>>;
  /** Undefined on the last page. */
  loadMore?: () => void;
}

/** `useRead` for a list that comes in pages. */
export function usePagedRead<Page, Input, Cursor>(
  {
    name,
    useInfiniteQuery,
  }: { name: string; useInfiniteQuery: TypedUseInfiniteQuery<Page, Input, Cursor, BaseQuery> },
  input: NoInfer<Input> | SkipToken,
): PagedRead<Page> {
  const useQuery = useInfiniteQuery as unknown as TypedUseQuery<
    InfiniteData<Page, unknown>,
    Input,
    BaseQuery
  >;
  const read = useRead({ name, useQuery }, input);
  const { hasNextPage, fetchNextPage } = useInfiniteQuery(input);
  return { read, loadMore: hasNextPage ? () => void fetchNextPage() : undefined };
}
