import { pollEndpoints, type Poll } from '@reelbout/core';
import { pollsApi } from '../../services/pollsApi';
import { useAppSelector } from '../../store/hooks';
import { selectUnsentPolls } from '../../store/polls';
import { selectPending } from '../../store/slices/outbox';
import { useRead, type Read } from '../useRead';
import { useRereadOnReturn } from '../useRereadOnReturn';

export type MyPoll = Poll & { unsent?: boolean };

/** What the server last said, with my queued changes laid over it. */
export function useMyPolls(): { polls: MyPoll[]; read: Read<{ polls: Poll[] }> } {
  const read = useRead(pollsApi.endpoints.myPolls, undefined);
  useRereadOnReturn(read);
  const deleted = useAppSelector((state) => selectPending(state, pollEndpoints.delete));
  const stored = read.data?.polls ?? [];
  const unsent = useAppSelector(selectUnsentPolls)
    .filter((poll) => !stored.some(({ id }) => id === poll.id))
    .map((poll) => ({ ...poll, unsent: true }));
  return { read, polls: [...unsent, ...stored].filter((poll) => !deleted.some(({ id }) => id === poll.id)) };
}
