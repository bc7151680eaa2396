import { useEffect, useState } from 'react';
import { dealHand, NO_HAND, type Hand } from '../../store/dealing';
import { useAppDispatch } from '../../store/hooks';
import type { Read } from '../useRead';

/** The onboarding grid's titles, a hand at a time. */
export function useDealtTitles(): { read: Read<Hand>; dealMore: () => void } {
  const dispatch = useAppDispatch();
  const [request, setRequest] = useState({ after: NO_HAND });
  const [dealt, setDealt] = useState<{ request: typeof request; hand: Hand }>();

  useEffect(() => {
    void dispatch(dealHand(request.after)).then((hand) => setDealt({ request, hand }));
  }, [dispatch, request]);

  const hand = dealt?.request === request ? dealt.hand : undefined;
  const read = {
    data: hand?.failure && hand.titles.length === 0 ? undefined : hand,
    failure: hand?.failure,
    fetching: !hand,
    retry: () => setRequest({ ...request }),
  };
  return { read, dealMore: () => hand && setRequest({ after: hand }) };
}
