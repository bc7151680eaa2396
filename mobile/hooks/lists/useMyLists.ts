import type { ListSummary } from '@reelbout/core';
import { shallowEqual } from 'react-redux';
import { listsApi } from '../../services/listsApi';
import { useAppSelector } from '../../store/hooks';
import { indexWithEdit, selectListEdits } from '../../store/lists/pending';
import { useRead, type Read } from '../useRead';
import { useRereadOnReturn } from '../useRereadOnReturn';

interface MyLists {
  read: Read<object>;
  lists: (ListSummary & { waiting: boolean })[];
}

export function useMyLists(): MyLists {
  const read = useRead(listsApi.endpoints.myLists, undefined);
  useRereadOnReturn(read);
  const edits = useAppSelector(selectListEdits, shallowEqual);
  const lists = edits
    .reduce(indexWithEdit, read.data?.lists ?? [])
    .map((list) => ({ ...list, waiting: edits.some(({ input }) => input.id === list.id) }));
  return { read, lists };
}
