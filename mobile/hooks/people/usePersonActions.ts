import { peopleEndpoints, type Endpoint, type InputOf, type Person, type ReportForm } from '@reelbout/core';
import { haptics } from '../../services/haptics';
import { PEOPLE_TAG } from '../../services/peopleApi';
import { useAppDispatch } from '../../store/hooks';
import { showToast } from '../../store/slices/toast';
import { enqueue } from '../../store/sync/enqueue';

type Action = 'follow' | 'unfollow' | 'approve' | 'deny' | 'removeFollower' | 'block' | 'unblock';
type PersonActions = Record<Action, () => void> & { report: (form: ReportForm) => void };

const { follow, unfollow, approve, removeFollower, block, unblock, report } = peopleEndpoints;

/** Each goes through the queue, which tells the user of a refusal. */
export function usePersonActions({ uid, handle }: Person): PersonActions {
  const dispatch = useAppDispatch();
  async function send<E extends Endpoint>(
    verb: string,
    endpoint: E,
    input: InputOf<E>,
    success?: string,
  ): Promise<void> {
    haptics.tap();
    const { state } = await dispatch(
      enqueue(endpoint, input, { label: `${verb} @${handle}`, invalidates: [PEOPLE_TAG] }),
    );
    if (state === 'waiting') dispatch(showToast({ text: 'Saved. It will be sent as soon as it can be.' }));
    if (state === 'done' && success) dispatch(showToast({ text: success, tone: 'success' }));
  }
  return {
    follow: () => send('Follow', follow, { followeeUid: uid }),
    unfollow: () => send('Unfollow', unfollow, { followeeUid: uid }),
    approve: () => send('Approve', approve, { followerUid: uid }, `@${handle} now follows you.`),
    deny: () => send('Deny', removeFollower, { followerUid: uid }),
    removeFollower: () =>
      send('Remove', removeFollower, { followerUid: uid }, `@${handle} no longer follows you.`),
    block: () => send('Block', block, { uid }, `You blocked @${handle}.`),
    unblock: () => send('Unblock', unblock, { uid }, `You unblocked @${handle}.`),
    report: (form) => send('Report', report, { uid, ...form }, 'Report sent. Thank you.'),
  };
}
