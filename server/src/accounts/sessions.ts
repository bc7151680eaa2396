import { hash, randomBytes } from 'node:crypto';
import DataLoader from 'dataloader';
import { addDays } from 'date-fns';
import { eq, lte, sql } from 'drizzle-orm';
import type { Authenticate, Context } from '../platform/context';
import type { Database } from '../platform/database';
import { notSignedIn } from '../platform/errors';
import { sessions } from './tables';

const SESSION_DAYS = 30;

const hashOf = (token: string): string => hash('sha256', token, 'base64url');

/** Returns the new session's token, of which only a hash is stored. */
export async function openSession(db: Database, uid: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({ uid, tokenHash: hashOf(token), expiresAt: addDays(now, SESSION_DAYS) });
  return token;
}

export async function closeSession({ db, live }: Context, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
  live.closeSession(sessionId);
}

export async function purgeSessions({ db, now }: Context): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, now()));
}

export function createAuthenticator({ db, now }: Context): Authenticate {
  const findSessions = db
    .select()
    .from(sessions)
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('hashes')})`)
    .prepare('find_sessions');
  // Requests that arrive together share a query. Nothing is cached, so a sign-out holds at once on every server.
  const lookUp = new DataLoader(
    async (hashes: readonly string[]) => {
      const found = new Map((await findSessions.execute({ hashes })).map((row) => [row.tokenHash, row]));
      return hashes.map((tokenHash) => found.get(tokenHash));
    },
    { cache: false, batchScheduleFn: (run) => setImmediate(run) },
  );

  return async (token) => {
    const session = await lookUp.load(hashOf(token));
    if (!session || session.expiresAt <= now()) throw notSignedIn();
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
