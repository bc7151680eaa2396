import type { Poll, PollSide } from '@reelbout/core';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { haptics } from '../../services/haptics';
import { pollsApi } from '../../services/pollsApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUnsentPolls, selectUnsentVote, voteInPoll } from '../../store/polls';
import { actAsMember } from '../../store/slices/signInPrompt';
import { useRead, type Read } from '../useRead';

const RECOUNT_MS = 5_000;

export interface Polling {
  poll: Poll | undefined;
  read: Read<Poll>;
  /** True while the poll is only on this device, so that its link leads nowhere. */
  unsent: boolean;
  /** My vote, counted or on its way. */
  picked: PollSide | undefined;
  vote: (side: PollSide) => void;
}

interface Options {
  openSignIn: () => void;
  onVoted?: () => void;
  hidden?: boolean;
}

/** A poll or debate. While its counts are on screen, they are kept fresh. */
export function usePoll(pollId: string, { openSignIn, onVoted, hidden }: Options): Polling {
  const id = pollId.toLowerCase();
  const dispatch = useAppDispatch();
  const read = useRead(pollsApi.endpoints.poll, id);
  const draft = useAppSelector(selectUnsentPolls).find((unsent) => unsent.id === id);
  const unsentVote = useAppSelector((state) => selectUnsentVote(state, id));
  const poll = read.data ?? draft;

  const counting = Boolean(poll?.myVote && poll.open && !hidden);
  const recount = useEffectEvent(
    () => AppState.currentState !== 'background' && !read.failure && read.retry(),
  );
  useEffect(() => {
    if (!counting) return;
    const timer = setInterval(() => recount(), RECOUNT_MS);
    return () => clearInterval(timer);
  }, [counting]);

  const vote = (side: PollSide): void => {
    if (!poll) return;
    haptics.tap();
    const action = (): void => void dispatch(voteInPoll(poll, side)).then(onVoted);
    if (poll.debate) dispatch(actAsMember({ reason: 'Sign in to vote in debates.', action, openSignIn }));
    else action();
  };
  return { poll, read, unsent: !read.data, picked: poll?.myVote ?? unsentVote, vote };
}
