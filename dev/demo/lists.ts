import { invitePath } from '@reelbout/core';
import { lists } from '@reelbout/server/lists/tables';
import { eq } from 'drizzle-orm';
import { addList, voteInList } from '../lists';
import type { Member } from '../members';
import type { Stack } from '../stack';
import { DEMO_TITLES } from '../tmdb';

const LIST_ID = '5d1f6c1e-7b0a-4c53-9a44-0d3e2f8b6a01';

/** Each member's order of the films, best first. They fall out over the third. */
const ORDERS = [
  [0, 2, 1, 3, 4, 5, 6, 7],
  [1, 0, 3, 5, 4, 6, 7, 2],
  [2, 0, 1, 4, 3, 6, 5, 7],
  [0, 1, 3, 2, 5, 7],
  [],
];
const FILM_COUNT = 9;

async function makeList([owner, ...others]: Member[]): Promise<{ inviteCode: string }> {
  const titleIds = DEMO_TITLES.filter(({ id }) => id.startsWith('movie:'))
    .sort((a, b) => b.voteCount - a.voteCount)
    .slice(0, FILM_COUNT)
    .map(({ id }) => id);
  const list = await addList(owner, {
    id: LIST_ID,
    name: 'Friday film club',
    kind: 'film',
    titleIds,
    members: others,
  });
  for (const [place, member] of [owner, ...others].entries()) {
    const order = ORDERS[place % ORDERS.length].map((slot) => titleIds[slot]);
    for (const [rank, winner] of order.entries())
      for (const loser of order.slice(rank + 1, rank + 3)) await voteInList(member, LIST_ID, winner, loser);
  }
  return list;
}

/** Gives the invite link of a list among the demo members, which it makes if it is not there. */
export async function seedList(stack: Stack, members: Member[]): Promise<string> {
  const { db, settings } = stack.server.context;
  const [existing] = await db.select().from(lists).where(eq(lists.id, LIST_ID));
  return new URL(invitePath((existing ?? (await makeList(members))).inviteCode), settings.PUBLIC_URL).href;
}
