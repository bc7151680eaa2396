import { openSession } from '@reelbout/server/accounts/sessions';
import { users } from '@reelbout/server/accounts/tables';
import { indexNames } from '@reelbout/server/people/search';
import { createClient, type Client } from './client';
import type { Stack } from './stack';

export interface Member extends Client {
  uid: string;
  handle: string;
  email: string;
  token: string;
}

let membersAdded = 0;

/** A signed-in member with a finished profile, put straight into the database: no mail, no code limits. */
export async function addMember(
  stack: Stack,
  profile: Partial<typeof users.$inferInsert> = {},
): Promise<Member> {
  const { db, now } = stack.server.context;
  const handle = profile.handle ?? `member_${++membersAdded}`;
  const [{ uid, email }] = await db
    .insert(users)
    .values({ email: `${handle}@reelbout.test`, handle, displayName: handle, ...profile })
    .returning();
  if (profile.handle !== null) await indexNames(db, uid);
  const token = await openSession(db, uid, now());
  return { ...createClient(stack.url, token), uid, handle, email, token };
}
