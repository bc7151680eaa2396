import { useIsFocused } from '@react-navigation/native';
import {
  matchTastes,
  unseenFavourites,
  type ShownEntry,
  type TasteMatch,
  type VotedOrder,
} from '@reelbout/core';
import { useMemo } from 'react';
import { peopleApi } from '../../services/peopleApi';
import { useAppSelector } from '../../store/hooks';
import { selectCanon, selectCanonLoaded } from '../../store/slices/canon';
import { useRead, type Read } from '../useRead';

/** Computed here, so that a guest's votes never leave the device. */
export function useTasteMatch(
  handle: string,
  theirTop: ShownEntry[],
): { match: TasteMatch | undefined; favourites: ShownEntry[]; read: Read<VotedOrder> } {
  const read = useRead(peopleApi.endpoints.memberOrder, { handle });
  const focused = useIsFocused();
  const canon = useAppSelector(selectCanon, (before, after) => !focused || before === after);
  const order = useAppSelector(selectCanonLoaded) ? read.data : undefined;
  const match = useMemo(() => order && matchTastes(canon, order), [canon, order]);
  return { match, favourites: unseenFavourites(canon, theirTop), read };
}
