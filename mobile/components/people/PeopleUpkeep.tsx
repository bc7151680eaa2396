import { peopleChannel } from '@reelbout/core';
import { useThrottledCallback } from 'use-debounce';
import { useLive } from '../../hooks/useLive';
import { PEOPLE_TAG, peopleApi } from '../../services/peopleApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSignedInUser } from '../../store/membership';

const REFETCH_GAP_MS = 1_000;

/** Refreshes whatever shows people when someone follows, approves, removes or blocks me. */
export function PeopleUpkeep(): null {
  const dispatch = useAppDispatch();
  const me = useAppSelector(selectSignedInUser);
  const refetch = useThrottledCallback(
    () => dispatch(peopleApi.util.invalidateTags([PEOPLE_TAG])),
    REFETCH_GAP_MS,
  );
  useLive(peopleChannel, me?.uid ?? null, { onMessage: refetch, onRejoin: refetch });
  return null;
}
