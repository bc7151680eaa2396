import { syncChannel, type User, type UserChanges } from '@reelbout/core';
import { eq, getTableColumns } from 'drizzle-orm';
import type { Context, Viewer } from '../platform/context';
import type { Database } from '../platform/database';
import { ApiError, notSignedIn } from '../platform/errors';
import { refuseOffensive } from './offensiveWords';
import { openSession, recordAccountDeletion } from './sessions';
import { signInCodes, users } from './tables';

type AfterCommit = () => unknown;

/**
 * Another area's part in a change to an account. It runs in the same transaction, with the user's
 * row locked, and may return what to do once that has committed, such as telling sockets.
 */
export type AccountHook = (tx: Database, uid: string) => Promise<AfterCommit | void>;

export interface AccountHooks {
  /** Run after a member with a handle gets it, changes it or changes their name. */
  onRenamed: AccountHook[];
  /** Run after a private profile is made public. */
  onGoingPublic: AccountHook[];
  /** Run before the user's row is deleted. */
  onDeleting: AccountHook[];
}

const { suspendedAt, createdAt, ...userColumns } = getTableColumns(users);

function found([user]: User[]): User {
  if (!user) throw notSignedIn();
  return user;
}

export async function readUser(db: Database, uid: string): Promise<User> {
  return found(await db.select(userColumns).from(users).where(eq(users.uid, uid)));
}

export async function lockUser(tx: Database, uid: string): Promise<User> {
  return found(await tx.select(userColumns).from(users).where(eq(users.uid, uid)).for('no key update'));
}

async function runHooks(hooks: AccountHook[], tx: Database, uid: string): Promise<AfterCommit> {
  const later: (AfterCommit | void)[] = [];
  for (const hook of hooks) later.push(await hook(tx, uid));
  return () => Promise.all(later.map((step) => step?.()));
}

/** Signs in whoever has proved this address, making their account the first time. */
export function admitUser({ db, now }: Context, email: string): Promise<{ token: string; user: User }> {
  return db.transaction(async (tx) => {
    const [{ suspended, ...user }] = await tx
      .insert(users)
      .values({ email, createdAt: now() })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning({ ...userColumns, suspended: suspendedAt });
    if (suspended)
      throw new ApiError(403, 'suspended', 'This account is suspended for breaking the community rules.');
    return { token: await openSession(tx, user.uid, now()), user };
  });
}

function explainTakenHandle(error: Error): never {
  if ((error.cause as { constraint?: string } | undefined)?.constraint === 'users_handle_unique')
    throw new ApiError(409, 'taken_handle', 'That handle is taken. Try another.');
  throw error;
}

export async function changeUser(
  { db, live }: Context,
  uid: string,
  changes: UserChanges,
  { onRenamed, onGoingPublic }: AccountHooks,
): Promise<User> {
  if (changes.handle) refuseOffensive(changes.handle, 'handle');
  if (changes.displayName) refuseOffensive(changes.displayName, 'name');
  const { user, afterCommit } = await db.transaction(async (tx) => {
    const before = await lockUser(tx, uid);
    const displayName = changes.displayName || before.displayName || changes.handle || '';
    const [user] = await tx
      .update(users)
      .set({ ...changes, displayName })
      .where(eq(users.uid, uid))
      .returning(userColumns)
      .catch(explainTakenHandle);
    const renamed =
      user.handle !== null && (before.handle !== user.handle || before.displayName !== user.displayName);
    const wentPublic = before.private && !user.private;
    const hooks = [...(renamed ? onRenamed : []), ...(wentPublic ? onGoingPublic : [])];
    return { user, afterCommit: await runHooks(hooks, tx, uid) };
  });
  live.publish(syncChannel, uid, {});
  await afterCommit();
  return user;
}

/** Every other table that holds personal data cascades from `users`. */
export async function deleteUser(
  { db, live }: Context,
  { uid, sessionId }: Viewer,
  onDeleting: AccountHook[],
): Promise<void> {
  const afterCommit = await db.transaction(async (tx) => {
    // The stronger lock also holds back new rows that refer to the user, which the hooks would miss.
    const { email } = found(await tx.select(userColumns).from(users).where(eq(users.uid, uid)).for('update'));
    const afterCommit = await runHooks(onDeleting, tx, uid);
    await recordAccountDeletion(tx, sessionId);
    await tx.delete(signInCodes).where(eq(signInCodes.email, email));
    await tx.delete(users).where(eq(users.uid, uid));
    return afterCommit;
  });
  live.closeMember(uid);
  await afterCommit();
}
