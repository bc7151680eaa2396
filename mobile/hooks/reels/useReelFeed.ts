import { summaryOf, type Reel } from '@reelbout/core';
import { useEffect, useState } from 'react';
import type { ApiFailure } from '../../services/http';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { createReelDealer } from '../../store/reelDealer';
import { selectOffline } from '../../store/slices/connection';
import { selectStatus } from '../../store/slices/marks';
import { titlesReceived } from '../../store/slices/recentTitles';
import { reelReached } from '../../store/slices/reels';
import type { Read } from '../useRead';

const REELS_AHEAD = 4;

/** The reels dealt so far, topped up ahead of the furthest one reached. */
export function useReelFeed(furthest: number): { reels: Reel[]; finished: boolean; read: Read<Reel[]> } {
  const store = useAppStore();
  const offline = useAppSelector(selectOffline);
  const [deal] = useState(() => createReelDealer(store));
  const [reels, setReels] = useState<Reel[]>([]);
  const [failure, setFailure] = useState<ApiFailure>();
  const [finished, setFinished] = useState(false);
  const [retrying, setRetrying] = useState(false);
  const fetching = retrying || (!failure && !finished && reels.length - furthest <= REELS_AHEAD);

  useEffect(() => {
    if (!fetching) return;
    void deal(reels).then(({ data, error }) => {
      const state = store.getState();
      if (data) {
        store.dispatch(titlesReceived(data.map(summaryOf)));
        setReels([...reels, ...data]);
      } else if (reels.length === 0) {
        setReels(state.reels.waiting.filter((reel) => selectStatus(state, reel.id) === 'unseen'));
      }
      setFailure(error);
      setFinished(data?.length === 0);
      setRetrying(false);
    });
  }, [deal, fetching, reels, store]);

  useEffect(() => {
    if (furthest < reels.length) store.dispatch(reelReached(reels.slice(furthest)));
  }, [furthest, reels, store]);

  const retry = (): void => setRetrying(true);
  const [wasOffline, setWasOffline] = useState(offline);
  if (offline !== wasOffline) {
    setWasOffline(offline);
    if (!offline && failure?.status === 0) retry();
  }

  return { reels, finished, read: { data: reels, failure, fetching, retry } };
}
