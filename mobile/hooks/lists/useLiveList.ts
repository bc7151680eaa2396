import { useIsFocused } from '@react-navigation/native';
import { listChannel, type ListUpdate, type SharedList } from '@reelbout/core';
import { useEffect, useRef } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { listsApi, listTags } from '../../services/listsApi';
import { useAppDispatch } from '../../store/hooks';
import { applyListUpdates } from '../../store/lists/live';
import { useLive } from '../useLive';

/** Gathers a burst of votes into one redraw, and lets a late message catch up. */
const GATHER_MS = 250;
const MAX_HELD_UPDATES = 200;

/** Keeps the cached list current. Behind another screen, scores wait until this one is back. */
export function useLiveList({ id, feedKey }: SharedList, fetching: boolean): void {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const held = useRef<ListUpdate[]>([]);

  const applySoon = useThrottledCallback(
    () => {
      const due = held.current.some(({ opinion }) => focused || !opinion);
      // An answer on its way would overwrite them.
      if (due && !fetching) dispatch(applyListUpdates(id, held.current.splice(0)));
    },
    GATHER_MS,
    { leading: false },
  );
  useEffect(() => void applySoon(), [applySoon, focused, fetching]);

  useLive(listChannel, feedKey || null, {
    onMessage(update) {
      held.current = [...held.current, update].slice(-MAX_HELD_UPDATES);
      applySoon();
    },
    onRejoin: () => dispatch(listsApi.util.invalidateTags([listTags.list(id)])),
  });
}
