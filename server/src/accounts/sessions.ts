import { hash, randomBytes } from 'node:crypto';
import { ACCOUNT_DELETED_ERROR_CODE } from '@reelbout/core';
import DataLoader from 'dataloader';
import { addDays } from 'date-fns';
import { eq, lte, sql } from 'drizzle-orm';
import type { Authenticate, Context } from '../platform/context';
import type { Database } from '../platform/database';
import { ApiError, notSignedIn } from '../platform/errors';
import { accountDeletions, sessions } from './tables';

const SESSION_DAYS = 30;

const hashToken = (token: string): string => hash('sha256', token, 'base64url');

/** Returns the new session's token, of which only a hash is stored. */
export async function openSession(db: Database, uid: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insert(sessions)
    .values({ uid, tokenHash: hashToken(token), expiresAt: addDays(now, SESSION_DAYS) });
  return token;
}

export async function closeSession({ db, live }: Context, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
  live.closeSession(sessionId);
}

export async function purgeSessions({ db, now }: Context): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, now()));
}

/** Call this before deleting the user, which cascades to the session `sessionId`. */
export async function recordAccountDeletion(tx: Database, sessionId: string): Promise<void> {
  await tx
    .insert(accountDeletions)
    .select(tx.select({ tokenHash: sessions.tokenHash }).from(sessions).where(eq(sessions.id, sessionId)));
}

async function createInvalidTokenError(db: Database, tokenHash: string): Promise<ApiError> {
  const deletionCount = await db.$count(accountDeletions, eq(accountDeletions.tokenHash, tokenHash));
  if (deletionCount === 0) return notSignedIn();
  return new ApiError(401, ACCOUNT_DELETED_ERROR_CODE, 'Your account is deleted.');
}

export function createAuthenticator({ db, now }: Context): Authenticate {
  const findSessions = db
    .select()
    .from(sessions)
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('hashes')})`)
    .prepare('find_sessions');
  // Requests that arrive together share a query. Nothing is cached, so a sign-out holds at once on every server.
  const sessionLoader = new DataLoader(
    async (hashes: readonly string[]) => {
      const found = new Map((await findSessions.execute({ hashes })).map((row) => [row.tokenHash, row]));
      return hashes.map((tokenHash) => found.get(tokenHash));
    },
    { cache: false, batchScheduleFn: (run) => setImmediate(run) },
  );

  return async (token) => {
    const tokenHash = hashToken(token);
    const session = await sessionLoader.load(tokenHash);
    if (!session) throw await createInvalidTokenError(db, tokenHash);
    if (session.expiresAt <= now()) throw notSignedIn();
    const { id: sessionId, uid, expiresAt } = session;
    // Use renews a session, with at most one write a day.
    if (expiresAt < addDays(now(), SESSION_DAYS - 1)) {
      await db
        .update(sessions)
        .set({ expiresAt: addDays(now(), SESSION_DAYS) })
        .where(eq(sessions.id, sessionId));
    }
    return { sessionId, uid };
  };
}
