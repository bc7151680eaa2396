import { StackActions, useNavigation } from '@react-navigation/native';
import type { Title } from '@reelbout/core';
import { useAppDispatch } from '../../store/hooks';
import { createPoll } from '../../store/polls';
import { useRequireMember } from '../auth/useRequireMember';
import { useSingleTap } from '../ranking/useSingleTap';

/** Makes a poll and opens it, over this screen or in its place. A guest signs in first. */
export function useCreatePoll(opening: 'push' | 'replace' = 'push'): (left: Title, right: Title) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requireMember = useRequireMember();
  const { once } = useSingleTap();
  return (left, right) =>
    once(() =>
      requireMember('Sign in to make a poll.', () => {
        const pollId = dispatch(createPoll(left, right));
        navigation.dispatch(StackActions[opening]('Poll', { pollId }));
      }),
    );
}
