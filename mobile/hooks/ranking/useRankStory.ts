import { useIsFocused } from '@react-navigation/native';
import {
  explainRank,
  findEntry,
  likelyRankRange,
  type CanonEntry,
  type RankExplanation,
  type RankRange,
} from '@reelbout/core';
import { useMemo } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectCanon } from '../../store/slices/canon';
import { standingVotes } from '../../store/slices/votes';

interface RankStory extends RankExplanation, RankRange {
  entry: CanonEntry | undefined;
}

/** The votes behind a title's rank, and how sure that rank is. */
export function useRankStory(titleId: string): RankStory {
  const focused = useIsFocused();
  // It reads every vote, so it stands still while the user votes on a screen in front.
  const sameOrHidden = (a: unknown, b: unknown): boolean => !focused || a === b;
  const canon = useAppSelector(selectCanon, sameOrHidden);
  const pages = useAppSelector((state) => state.votes.pages, sameOrHidden);
  return useMemo(
    () => ({
      entry: findEntry(canon, titleId),
      ...likelyRankRange(canon, titleId),
      ...explainRank(canon, titleId, standingVotes(pages)),
    }),
    [canon, pages, titleId],
  );
}
