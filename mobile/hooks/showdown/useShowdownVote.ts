import { ALREADY_VOTED_IN_MATCH, showdownEndpoints, type Showdown, type Title } from '@reelbout/core';
import type { Side } from '../../components/ranking/Matchup';
import { haptics } from '../../services/haptics';
import { SHOWDOWN_TAG } from '../../services/showdownApi';
import { useAppDispatch } from '../../store/hooks';
import { showToast } from '../../store/slices/toast';
import { enqueue } from '../../store/sync/enqueue';
import { useRequireMember } from '../auth/useRequireMember';
import { useMyPicks } from './useMyPicks';

export function useShowdownVote(showdown: Showdown): (match: number, side: Side, title: Title) => void {
  const dispatch = useAppDispatch();
  const requireMember = useRequireMember();
  const findPick = useMyPicks(showdown);
  const { id, round } = showdown;
  return (match, side, title) => {
    if (findPick(round, match))
      return void dispatch(showToast({ text: ALREADY_VOTED_IN_MATCH, tone: 'error' }));
    requireMember(`Sign in to vote for ${title.name}.`, () => {
      haptics.tap();
      const ballot = { id, round, match, side, titleId: title.id };
      const label = `Vote for ${title.name}`;
      void dispatch(enqueue(showdownEndpoints.vote, ballot, { label, invalidates: [SHOWDOWN_TAG] }));
    });
  };
}
