import { peopleChannel, type FollowState } from '@reelbout/core';
import { and, eq, inArray, or, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { AccountHook } from '../accounts/users';
import type { Notifier } from '../notifications/notifier';
import type { Context } from '../platform/context';
import type { Database } from '../platform/database';
import { ApiError, notFound } from '../platform/errors';
import { followOf, followsInvolving, shiftCounts } from './counts';
import { noSuchMember, notYourself } from './errors';
import { blocks, follows } from './tables';
import { isShownTo } from './visibility';

/** Others learn of their approval when they next look. */
const MAX_TOLD_ON_GOING_PUBLIC = 200;

type Change<Result = void> = (myUid: string, otherUid: string) => Promise<Result>;

/** Every change to follows and blocks. Each is harmless to repeat. */
export interface Ties {
  follow: Change<FollowState>;
  unfollow: Change;
  approve: Change;
  removeFollower: Change;
  block: Change;
  unblock: Change;
  approveAll: AccountHook;
  uncountAll: AccountHook;
}

const isPending = eq(follows.state, 'pending');

async function stateOf(tx: Database, which: SQL): Promise<FollowState | undefined> {
  const [follow] = await tx.select({ state: follows.state }).from(follows).where(which);
  return follow?.state;
}

async function activate(tx: Database, which: SQL): Promise<{ uid: string }[]> {
  const requests = and(which, isPending)!;
  await shiftCounts(tx, requests, 'approved');
  return tx.update(follows).set({ state: 'active' }).where(requests).returning({ uid: follows.followerUid });
}

export function createTies({ db, live, now }: Context, notifier: Notifier): Ties {
  const announce = (uid: string): void => live.publish(peopleChannel, uid, {});

  /** Holds both members' rows, as going public, suspension and deletion each hold one, so none can overlap. */
  function betweenTwo<Result>(
    change: (tx: Database, myUid: string, otherUid: string) => Promise<Result>,
  ): Change<Result> {
    return async (myUid, otherUid) => {
      if (myUid === otherUid) throw notYourself();
      const both = [myUid, otherUid];
      const result = await db.transaction(async (tx) => {
        await tx
          .select({ uid: users.uid })
          .from(users)
          .where(inArray(users.uid, both))
          .orderBy(users.uid)
          .for('no key update');
        return change(tx, myUid, otherUid);
      });
      both.forEach(announce);
      return result;
    };
  }

  async function end(tx: Database, which: SQL): Promise<void> {
    await shiftCounts(tx, which, 'removed');
    for (const { followerUid, followeeUid } of await tx.delete(follows).where(which).returning()) {
      await notifier.withdraw(tx, followeeUid, { actorUid: followerUid });
    }
  }

  return {
    follow: betweenTwo(async (tx, followerUid, followeeUid) => {
      const shown = await tx
        .select({ uid: users.uid, private: users.private })
        .from(users)
        .where(and(inArray(users.uid, [followerUid, followeeUid]), isShownTo(followerUid)));
      const followee = shown.find(({ uid }) => uid === followeeUid);
      if (!followee) throw noSuchMember();
      // Nobody could see such a follower, or remove them.
      if (shown.length < 2)
        throw new ApiError(409, 'no_profile', 'Choose a handle before you follow anyone.');

      const which = followOf(followerUid, followeeUid);
      const existing = await stateOf(tx, which);
      if (existing) return existing;
      const state = followee.private ? 'pending' : 'active';
      await tx.insert(follows).values({ followerUid, followeeUid, state, createdAt: now() });
      await shiftCounts(tx, which, 'added');
      await notifier.tell(tx, followeeUid, {
        kind: followee.private ? 'request' : 'follower',
        actorUid: followerUid,
      });
      return state;
    }),

    unfollow: betweenTwo((tx, myUid, followeeUid) => end(tx, followOf(myUid, followeeUid))),

    approve: betweenTwo(async (tx, myUid, followerUid) => {
      const which = followOf(followerUid, myUid);
      if (!(await stateOf(tx, which))) throw notFound('That request is no longer there.');
      await activate(tx, which);
      await notifier.withdraw(tx, myUid, { kind: 'request', actorUid: followerUid });
    }),

    removeFollower: betweenTwo((tx, myUid, followerUid) => end(tx, followOf(followerUid, myUid))),

    block: betweenTwo(async (tx, blockerUid, blockedUid) => {
      if (!(await tx.$count(users, eq(users.uid, blockedUid)))) throw noSuchMember();
      await tx.insert(blocks).values({ blockerUid, blockedUid }).onConflictDoNothing();
      await end(tx, or(followOf(blockerUid, blockedUid), followOf(blockedUid, blockerUid))!);
    }),

    unblock: betweenTwo(async (tx, myUid, blockedUid) => {
      await tx.delete(blocks).where(and(eq(blocks.blockerUid, myUid), eq(blocks.blockedUid, blockedUid)));
    }),

    async approveAll(tx, uid) {
      const approved = await activate(tx, eq(follows.followeeUid, uid));
      await notifier.withdraw(tx, uid, { kind: 'request' });
      return () =>
        [{ uid }, ...approved.slice(-MAX_TOLD_ON_GOING_PUBLIC)].forEach((member) => announce(member.uid));
    },

    uncountAll: (tx, uid) => shiftCounts(tx, followsInvolving(uid), 'removed'),
  };
}
