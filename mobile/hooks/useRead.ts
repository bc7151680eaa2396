import { skipToken, type SkipToken, type TypedUseQuery } from '@reduxjs/toolkit/query/react';
import { useEffect, useEffectEvent, useState } from 'react';
import type { BaseQuery } from '../services/api';
import { isRefusal, type ApiFailure } from '../services/http';
import { useAppSelector, useServices } from '../store/hooks';
import { selectOffline } from '../store/slices/connection';
import { selectOwner } from '../store/slices/saving';

export interface Read<Answer> {
  /** The latest answer, or else the one kept from an earlier visit. */
  data: Answer | undefined;
  failure: ApiFailure | undefined;
  fetching: boolean;
  retry: () => void;
}

/** Reads from the server, and keeps the answer on the device for the next launch or a lost connection. */
export function useRead<Answer, Input>(
  endpoint: { name: string; useQuery: TypedUseQuery<Answer, Input, BaseQuery> },
  input: NoInfer<Input> | SkipToken,
  { keep = true }: { keep?: boolean } = {},
): Read<Answer> {
  const { keptReads } = useServices();
  const owner = useAppSelector(selectOwner);
  const offline = useAppSelector(selectOffline);
  const query = endpoint.useQuery(input, { refetchOnMountOrArgChange: true });
  const failure = query.isError ? (query.error as ApiFailure) : undefined;
  // After a refusal, such as removal from a list, the old answer is never again the user's to see.
  const answerId = JSON.stringify([owner, input, query.fulfilledTimeStamp]);
  const [refusedId, setRefusedId] = useState<string>();
  if (failure && isRefusal(failure) && refusedId !== answerId) setRefusedId(answerId);
  const refused = refusedId === answerId;
  const latest: Answer | undefined = refused ? undefined : query.currentData;

  const key = keep && input !== skipToken ? `${owner}/${endpoint.name}/${JSON.stringify(input)}` : null;
  const [kept, setKept] = useState<{ key: string; answer: unknown }>();
  useEffect(() => {
    if (!key) return;
    if (latest !== undefined || refused) void keptReads.keep(key, latest);
    else void keptReads.get(key).then((answer) => answer !== undefined && setKept({ key, answer }));
  }, [keptReads, key, latest, refused]);

  const retry = (): void => void (query.isUninitialized || query.refetch());
  const onBackOnline = useEffectEvent(() => failure?.status === 0 && retry());
  useEffect(() => {
    if (!offline) onBackOnline();
  }, [offline]);

  const fallback = !refused && kept?.key === key ? (kept.answer as Answer) : undefined;
  return { data: latest ?? fallback, failure, fetching: query.isFetching, retry };
}
