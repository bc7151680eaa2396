import type { PushAddress } from '@reelbout/core';
import { and, eq, ne } from 'drizzle-orm';
import { sessions } from '../accounts/tables';
import type { Database } from '../platform/database';
import { notSignedIn } from '../platform/errors';
import { pushTokens } from './tables';

export function registerPushToken(
  db: Database,
  sessionId: string,
  { token, platform }: PushAddress,
): Promise<void> {
  return db.transaction(async (tx) => {
    // A second registration, or a sign-out, waits its turn.
    const [session] = await tx
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.id, sessionId))
      .for('update');
    if (!session) throw notSignedIn();
    await tx.delete(pushTokens).where(and(eq(pushTokens.sessionId, sessionId), ne(pushTokens.token, token)));
    await tx
      .insert(pushTokens)
      .values({ token, sessionId, platform })
      .onConflictDoUpdate({ target: pushTokens.token, set: { sessionId, platform } });
  });
}
