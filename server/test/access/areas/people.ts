import { peopleChannel, peopleEndpoints as people } from '@reelbout/core';
import { addMember } from '../../support';
import { ANYONE, call, everyone, feed, MEMBERS, onlyOwner } from '../rules';

const FOLLOWERS = { ...everyone('forbidden'), follower: 'ok', owner: 'ok', blocked: 'not_found' };
const OTHER_MEMBERS = { ...MEMBERS, owner: 'own_profile' };
const ownersHandle = ({ owner }) => ({ handle: owner.handle });

export const rules = [
  call(people.search, ANYONE, ({ owner }) => ({ q: owner.handle })),
  call(people.profile, { ...ANYONE, blocked: 'not_found' }, ownersHandle),
  call(people.canon, FOLLOWERS, ownersHandle),
  call(people.order, FOLLOWERS, ownersHandle),
  call(people.followers, FOLLOWERS, ownersHandle),
  call(people.following, FOLLOWERS, ownersHandle),
  call(people.follow, { ...OTHER_MEMBERS, blocked: 'not_found' }, ({ owner }) => ({
    followeeUid: owner.uid,
  })),
  call(people.unfollow, OTHER_MEMBERS, ({ owner }) => ({ followeeUid: owner.uid })),
  call(people.requests, MEMBERS),
  call(people.approve, onlyOwner('not_found'), async ({ stack, owner }) => {
    const asker = await addMember(stack);
    await asker.call(people.follow, { followeeUid: owner.uid });
    return { followerUid: asker.uid };
  }),
  call(people.removeFollower, OTHER_MEMBERS, ({ owner }) => ({ followerUid: owner.uid })),
  call(people.blocked, MEMBERS),
  call(people.block, OTHER_MEMBERS, ({ owner }) => ({ uid: owner.uid })),
  call(people.unblock, OTHER_MEMBERS, ({ owner }) => ({ uid: owner.uid })),
  call(people.report, OTHER_MEMBERS, ({ owner }) => ({ uid: owner.uid, reason: 'spam' })),
  feed(peopleChannel, onlyOwner('forbidden'), ({ owner }) => owner.uid),
];
