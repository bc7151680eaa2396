import { countOf, pollResult, type Poll } from '@reelbout/core';
import { useAppSelector } from '../../store/hooks';
import { selectUnsentVote } from '../../store/polls';

/** "Alien leads with 60% of 5 votes". Undefined while the counts are withheld. */
export function describeStanding(poll: Poll): string | undefined {
  const result = pollResult(poll);
  if (!result) return undefined;
  const { total, leader } = result;
  if (total === 0) return 'Nobody voted';
  if (total === 1 && poll.myVote && poll.open) return 'Yours is the first vote';
  if (!leader) return `Tied after ${countOf(total, 'vote')}`;
  const { name } = poll.titles[leader === 'left' ? 0 : 1];
  return `${name} ${poll.open ? 'leads' : 'won'} with ${result[leader].percent}% of ${countOf(total, 'vote')}`;
}

/** The same for a poll's card, which also tells of a vote that is still in the queue. */
export function useStanding(poll: Poll): string | undefined {
  const unsent = useAppSelector((state) => selectUnsentVote(state, poll.id));
  return describeStanding(poll) ?? (unsent && 'Your vote is waiting to be sent');
}
