import { MAX_POLLS_PER_MEMBER } from '@reelbout/core';
import { and, eq } from 'drizzle-orm';
import { lockUser } from '../accounts/users';
import type { Context } from '../platform/context';
import type { Database } from '../platform/database';
import { ApiError, forbidden } from '../platform/errors';
import type { TitleCatalog } from '../titles/catalog';
import { requireSummaries } from '../titles/summaries';
import { polls } from './tables';

export async function createPoll(
  { db, now }: Context,
  catalog: TitleCatalog,
  uid: string,
  { id, leftId, rightId }: { id: string; leftId: string; rightId: string },
): Promise<void> {
  const isMine = eq(polls.ownerUid, uid);
  const isStored = async (tx: Database): Promise<boolean> =>
    (await tx.$count(polls, and(eq(polls.id, id), isMine))) > 0;
  if (await isStored(db)) return;

  const [left, right] = await requireSummaries(catalog, [leftId, rightId]);
  await db.transaction(async (tx) => {
    await lockUser(tx, uid);
    await tx
      .insert(polls)
      .values({ id, ownerUid: uid, titles: [left, right], createdAt: now() })
      .onConflictDoNothing();
    if (!(await isStored(tx))) throw new ApiError(409, 'taken_id', 'Another poll has that id.');
    if ((await tx.$count(polls, isMine)) > MAX_POLLS_PER_MEMBER) {
      const message = `You can keep ${MAX_POLLS_PER_MEMBER} polls. Delete one in My polls first.`;
      throw new ApiError(409, 'too_many_polls', message);
    }
  });
}

export async function deletePoll(db: Database, uid: string, id: string): Promise<void> {
  await db.delete(polls).where(and(eq(polls.id, id), eq(polls.ownerUid, uid)));
  if (await db.$count(polls, eq(polls.id, id))) throw forbidden('Only whoever made a poll can delete it.');
}
