import { subDays } from 'date-fns';
import { and, eq, inArray, lte } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../platform/context';
import type { Database } from '../platform/database';
import { queueJob, type ShowdownNotice } from './queue';
import { notifications } from './tables';
import { wants } from './toggles';

/** The same news of the same person is told at most once in this time. */
const QUIET_DAYS = 7;

interface PersonNotice {
  kind: 'follower' | 'request';
  actorUid: string;
}

/** Each call takes the caller's transaction. Sockets and push hear of it only after the commit. */
export interface Notifier {
  tell(tx: Database, uid: string, notice: PersonNotice): Promise<void>;
  /** Hides a member's items about a person, of a kind, or both. */
  withdraw(tx: Database, uid: string, about: Partial<PersonNotice>): Promise<void>;
  /** Tells each member once, however often it is called. */
  tellEveryone(tx: Database, notice: ShowdownNotice): Promise<void>;
}

export function createNotifier({ now }: Pick<Context, 'now'>): Notifier {
  return {
    async tell(tx, uid, { kind, actorUid }) {
      if (!(await tx.$count(users, and(eq(users.uid, uid), wants(kind))))) return;
      const same = and(
        eq(notifications.uid, uid),
        eq(notifications.kind, kind),
        eq(notifications.dedupeKey, actorUid),
      );
      await tx
        .delete(notifications)
        .where(and(same, lte(notifications.createdAt, subDays(now(), QUIET_DAYS))));
      const [fresh] = await tx
        .insert(notifications)
        .values({ uid, kind, actorUid, dedupeKey: actorUid, createdAt: now() })
        .onConflictDoNothing()
        .returning({ id: notifications.id });
      if (!fresh) await tx.update(notifications).set({ withdrawn: false }).where(same);
      await queueJob(tx, 'announce_inbox', { uid, freshId: fresh?.id });
    },

    async withdraw(tx, uid, { kind, actorUid }) {
      const { rowCount } = await tx
        .update(notifications)
        .set({ withdrawn: true })
        .where(
          and(
            eq(notifications.uid, uid),
            inArray(notifications.kind, kind ? [kind] : ['follower', 'request']),
            actorUid ? eq(notifications.dedupeKey, actorUid) : undefined,
            eq(notifications.withdrawn, false),
          ),
        );
      if (rowCount) await queueJob(tx, 'announce_inbox', { uid });
    },

    tellEveryone: (tx, notice) => queueJob(tx, 'tell_everyone', { notice }),
  };
}
