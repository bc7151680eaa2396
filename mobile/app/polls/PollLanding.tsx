import type { ReactNode } from 'react';
import { PollPage } from '../../components/polls/PollPage';
import { GoBack } from '../../components/ui/BackButton';
import { usePoll } from '../../hooks/polls/usePoll';

interface Props {
  pollId: string;
  onVoted: () => void;
  onLeave: () => void;
  onSignIn: () => void;
}

/** The Poll screen for a browser that came by its link. Nothing that it imports may need the navigator. */
export function PollLanding({ pollId, onVoted, onLeave, onSignIn }: Props): ReactNode {
  const polling = usePoll(pollId, { openSignIn: onSignIn, onVoted });
  return (
    <GoBack value={onLeave}>
      <PollPage {...polling} onRankOwn={onLeave} />
    </GoBack>
  );
}
