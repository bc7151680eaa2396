import { showdownEndpoints, type Showdown, type ShowdownPick } from '@reelbout/core';
import { useAppSelector } from '../../store/hooks';
import { selectPending } from '../../store/slices/outbox';

export interface MyPick extends ShowdownPick {
  /** Still in the queue. */
  pending?: boolean;
}

type FindPick = (round: number, match: number) => MyPick | undefined;

export function useMyPicks({ id, picks }: Showdown): FindPick {
  const queued = useAppSelector((state) => selectPending(state, showdownEndpoints.vote));
  const pending = queued.filter((ballot) => ballot.id === id).map((ballot) => ({ ...ballot, pending: true }));
  const all: MyPick[] = [...picks, ...pending];
  return (round, match) => all.find((pick) => pick.round === round && pick.match === match);
}
