import { hash, randomBytes } from 'node:crypto';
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
  const findSession = db
    .select({ sessionId: sessions.id, uid: sessions.uid, expiresAt: sessions.expiresAt })
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session');

  return async (token) => {
    const [session] = await findSession.execute({ tokenHash: hashOf(token) });
    if (!session || session.expiresAt <= now()) throw notSignedIn();
    const { sessionId, uid, expiresAt } = session;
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
