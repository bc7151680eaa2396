import type { Title } from '@reelbout/core';
import type { ApiFailure } from '../services/http';
import { titlesApi } from '../services/titlesApi';
import { selectStatus } from './slices/marks';
import type { AppThunk } from './types';

const HAND_SIZE = 24;

export interface Hand {
  titles: Title[];
  /** Every title dealt so far, this hand included. */
  dealtIds: string[];
  /** The first page that may still hold titles not dealt, or null past the last. */
  page: number | null;
  stale: boolean;
  failure?: ApiFailure;
}

export const NO_HAND: Hand = { titles: [], dealtIds: [], page: 1, stale: false };

/** The next 24 well-known titles that were neither dealt before nor marked as seen. */
export function dealHand(previous: Hand): AppThunk<Promise<Hand>> {
  return async (dispatch, getState) => {
    const dealt = new Set(previous.dealtIds);
    const hand: Hand = { ...NO_HAND, titles: [], page: previous.page };
    const takeFrom = (candidates: Title[]): void => {
      for (const title of candidates) {
        if (hand.titles.length === HAND_SIZE) return;
        if (dealt.has(title.id) || selectStatus(getState(), title.id) === 'seen') continue;
        dealt.add(title.id);
        hand.titles.push(title);
      }
    };

    while (hand.page !== null && hand.titles.length < HAND_SIZE) {
      const { data, error } = await dispatch(
        titlesApi.endpoints.wellKnownTitles.initiate(
          { page: hand.page },
          { subscribe: false, forceRefetch: true },
        ),
      );
      takeFrom(data?.titles ?? getState().recentTitles);
      if (!data) return { ...hand, dealtIds: [...dealt], failure: error as ApiFailure };
      hand.stale ||= data.stale;
      if (hand.titles.length < HAND_SIZE) hand.page = data.more ? hand.page + 1 : null;
    }
    return { ...hand, dealtIds: [...dealt] };
  };
}
