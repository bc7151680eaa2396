import type { ListedPerson } from '@reelbout/core';
import { useAppSelector } from '../../store/hooks';
import { selectQueuedWrites, tieAfter, type Tie } from '../../store/ties';

export function useTie(person: ListedPerson): Tie {
  return tieAfter(useAppSelector(selectQueuedWrites), person);
}
