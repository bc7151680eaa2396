import type { ParsedInputOf, RoundCounts, showdownEndpoints, ShowdownPick } from '@reelbout/core';
import { and, desc, eq, getTableColumns, lte, sql } from 'drizzle-orm';
import type { Database } from '../platform/database';
import { anySlot } from './boxes';
import { ballotBoxes, ballots, showdowns } from './tables';

export type Ballot = ParsedInputOf<typeof showdownEndpoints.vote>;

/** A Showdown as one viewer finds it at one instant. */
export type Standing = typeof showdowns.$inferSelect & {
  /** Null while no round is open. */
  openCounts: RoundCounts | null;
  picks: ShowdownPick[];
};

interface ShowdownQueries {
  /** That week's, or else the last one before it. */
  latest(id: string, uid: string | null): Promise<Standing | undefined>;
  /** If the ballot is counted, gives the standing from just before it. */
  cast(ballot: Ballot, uid: string): Promise<Standing | undefined>;
}

export function prepareQueries(db: Database): ShowdownQueries {
  const given = sql.placeholder;
  const standing = {
    ...getTableColumns(showdowns),
    openCounts: sql<RoundCounts | null>`(
      select json_agg(pair order by match) from (
        select match, array[sum(votes_left), sum(votes_right)] as pair
        from ${ballotBoxes} where showdown_id = showdowns.id group by match) as sums)`,
    picks: sql<ShowdownPick[]>`(
      select coalesce(json_agg(pick), '[]') from (
        select round, match, side from ${ballots}
        where uid = ${given('uid')} and showdown_id = showdowns.id order by round, match) as pick)`,
  };
  const latest = db
    .select(standing)
    .from(showdowns)
    .where(lte(showdowns.id, given('id')))
    .orderBy(desc(showdowns.id))
    .limit(1)
    .prepare('showdown_latest');

  const isChosenBox = sql`(showdown_id, round, match, slot)
    = (${given('id')}, ${given('round')}, ${given('match')}, ${given('slot')})`;
  const box = db.$with('box', {}).as(sql`
    select showdown_id, round, match from ${ballotBoxes}
    where ${isChosenBox}
      and (${given('titleId')} = case ${given('side')}::text when 'left' then left_id else right_id end) is not false
    for no key update`);
  const ballot = db.$with('ballot', {}).as(sql`
    insert into ${ballots} (uid, showdown_id, round, match, side)
    select ${given('uid')}, showdown_id, round, match, ${given('side')} from box
    on conflict do nothing returning side`);
  const count = db.$with('count', {}).as(sql`
    update ${ballotBoxes}
    set votes_left = votes_left + (side = 'left')::int, votes_right = votes_right + (side = 'right')::int
    from ballot where ${isChosenBox}`);
  const cast = db
    .with(box, ballot, count)
    .select(standing)
    .from(showdowns)
    .where(and(eq(showdowns.id, given('id')), sql`exists (select from ballot)`))
    .prepare('showdown_cast');

  return {
    latest: async (id, uid) => (await latest.execute({ id, uid }))[0],
    cast: async ({ titleId = null, ...pick }, uid) =>
      (await cast.execute({ ...pick, titleId, uid, slot: anySlot(pick.round) }))[0],
  };
}
