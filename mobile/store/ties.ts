import { peopleEndpoints, type FollowState, type ListedPerson } from '@reelbout/core';
import type { QueuedWrite } from './slices/outbox';
import type { RootState } from './types';

/** How things stand between me and another member. */
export interface Tie {
  follow: FollowState | null;
  followOfMe: FollowState | null;
  blocked: boolean;
  /** True while a change has yet to reach the server. */
  waiting: boolean;
}

const { follow, unfollow, approve, removeFollower, block, unblock } = peopleEndpoints;

function effectOf({ endpoint }: QueuedWrite, tie: Tie, person: ListedPerson): Partial<Tie> | undefined {
  const effects = [
    [follow, { follow: tie.follow ?? (person.private ? 'pending' : 'active') }],
    [unfollow, { follow: null }],
    [approve, { followOfMe: 'active' }],
    [removeFollower, { followOfMe: null }],
    [block, { follow: null, followOfMe: null, blocked: true }],
    [unblock, { blocked: false }],
  ] as const;
  return effects.find(([{ method, path }]) => method === endpoint.method && path === endpoint.path)?.[1];
}

export const selectQueuedWrites = (state: RootState): QueuedWrite[] => state.outbox.writes;

/** What the server last said, with my queued changes laid over it in order. */
export function tieAfter(writes: QueuedWrite[], person: ListedPerson & Partial<Tie>): Tie {
  const { uid, follow, followOfMe = null, blocked = false } = person;
  let tie: Tie = { follow, followOfMe, blocked, waiting: false };
  for (const write of writes) {
    const effect = Object.values(write.input).includes(uid) && effectOf(write, tie, person);
    if (effect) tie = { ...tie, ...effect, waiting: write.stage !== 'done' };
  }
  return tie;
}
