import { MAX_LIST_MEMBERS, MAX_LIST_TITLES, titleEndpoints, type SharedList } from '@reelbout/core';
import { addList, voteInList } from './lists';
import { addMember, type Member } from './members';
import type { Stack } from './stack';

/** Pairs spread over the list, in which the title that was added first tends to win. */
const INSERT_VOTES = `
  insert into list_votes (list_id, uid, id, version, left_id, right_id, result)
  select list_id, uid, gen_random_uuid(), 0, ids[1 + a], ids[1 + b],
    case when a + hashtext(position || ' mood ' || n) % 60 < b then 'left' else 'right' end
  from list_members, generate_series(1, $3) n, cast($2 as text[]) ids,
    lateral (select abs(hashtext(position || ' left ' || n) % cardinality(ids)) a) first,
    lateral (select (a + 1 + abs(hashtext(position || ' right ' || n) % (cardinality(ids) - 1))) % cardinality(ids) b) second
  where list_id = $1`;

/** A list at both of its limits. The first member owns it. */
export async function addFullList(
  stack: Stack,
  votesEach: number,
  name?: string,
): Promise<{ list: Required<SharedList>; members: Member[] }> {
  const titleIds = stack.tmdb.titles.slice(0, MAX_LIST_TITLES).map(({ id }) => id);
  for (let ids = titleIds; ids.length > 0;)
    ids = (await stack.guest.call(titleEndpoints.lookup, { ids })).missing;
  const members = await Promise.all(Array.from({ length: MAX_LIST_MEMBERS }, () => addMember(stack)));
  const list = await addList(members[0], { name, titleIds, members: members.slice(1) });
  await stack.server.context.pool.query(INSERT_VOTES, [list.id, titleIds, votesEach - 1]);
  // A real vote makes the server fit each member's scores.
  for (const member of members) await voteInList(member, list.id, titleIds[0], titleIds[1]);
  return { list, members };
}
