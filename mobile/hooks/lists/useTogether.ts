import { togetherPicks, type TonightPick } from '@reelbout/core';
import { useMemo, useState } from 'react';
import { listsApi } from '../../services/listsApi';
import { useServices } from '../../store/hooks';
import { withFacts } from '../../store/watch/factSheet';
import { localDate } from '../../store/watch/viewing';
import { usePreferences } from '../usePreferences';
import { useRead, type Read } from '../useRead';
import type { MyList } from './useSharedList';

/** In a list up to this size, everyone starts out ticked. */
const SOFA_SIZE = 6;

export interface Together {
  /** How the look-up of the offers is going. */
  offers: Read<object>;
  loading: boolean;
  presentUids: string[];
  setPresent: (uids: string[]) => void;
  /** With titles to pick from, and no pick, all have been shown. */
  pick: TonightPick | undefined;
  count: number;
  another: () => void;
}

export function useTogether({ titles, titleIds, members, me }: MyList): Together {
  const { country, services } = usePreferences();
  const today = localDate(useServices().now());
  const offers = useRead(listsApi.endpoints.listOffers, { titleIds, country }, { keep: false });
  const sheet = offers.data?.sheet;
  const [presentUids, setPresentUids] = useState(() =>
    (members.length <= SOFA_SIZE ? members : [me]).map(({ uid }) => uid),
  );
  const [passedIds, setPassedIds] = useState<string[]>([]);

  const picks = useMemo(
    () =>
      togetherPicks(
        sheet ? titles.map((title) => withFacts(title, sheet)) : titles,
        members.filter(({ uid }) => presentUids.includes(uid)),
        { services, today },
      ),
    [titles, sheet, members, presentUids, services, today],
  );
  const pick = picks.find(({ title }) => !passedIds.includes(title.id));

  return {
    offers,
    loading: !sheet && !offers.failure,
    presentUids,
    setPresent(uids) {
      setPresentUids(uids);
      setPassedIds([]);
    },
    pick,
    count: picks.length,
    another: () => setPassedIds(pick ? [...passedIds, pick.title.id] : []),
  };
}
