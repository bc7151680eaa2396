import { listEndpoints, type ListVote, type SharedList } from '@reelbout/core';
import { useEffect, useMemo, useState } from 'react';
import { listsApi, listTags } from '../../services/listsApi';
import { useAppStore } from '../../store/hooks';
import { castListVote, undoListVote } from '../../store/lists/edits';
import { selectPending } from '../../store/slices/outbox';
import { useRead } from '../useRead';

interface ListVotes {
  votes: ListVote[];
  cast: (vote: ListVote) => void;
  retract: (voteId: string) => void;
}

/** The member's standing votes in a list: the server's, the queued ones and those cast since this screen opened. */
export function useListVotes(list: SharedList): ListVotes {
  const { id } = list;
  const { dispatch, getState } = useAppStore();
  const stored = useRead(listsApi.endpoints.myListVotes, { id }).data?.votes;
  const [recent, setRecent] = useState<ListVote[]>(() =>
    selectPending(getState(), listEndpoints.vote).filter((vote) => vote.id === id),
  );
  const [voidIds, setVoidIds] = useState(() =>
    selectPending(getState(), listEndpoints.undoVote).map(({ voteId }) => voteId),
  );
  // Once on leaving, in place of once a vote. The list too, in case a network lets no socket through.
  useEffect(
    () => () => void dispatch(listsApi.util.invalidateTags([listTags.votes(id), listTags.list(id)])),
    [dispatch, id],
  );

  const votes = useMemo(() => {
    const byId = new Map([...(stored ?? []), ...recent].map((vote) => [vote.voteId, vote]));
    for (const voteId of voidIds) byId.delete(voteId);
    return [...byId.values()];
  }, [stored, recent, voidIds]);

  const makeVoid = (voteId: string): void => setVoidIds((ids) => [...ids, voteId]);
  return {
    votes,
    cast(vote) {
      setRecent((earlier) => [...earlier, vote]);
      void dispatch(castListVote(list, vote)).then(
        ({ state }) => state === 'refused' && makeVoid(vote.voteId),
      );
    },
    retract(voteId) {
      makeVoid(voteId);
      void dispatch(undoListVote(list, voteId));
    },
  };
}
