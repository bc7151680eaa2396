import { STATUS_TIE_ORDER, type StatusEdit, type Vote } from '@reelbout/core';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../platform/database';
import { marks, syncCounters, votes } from './tables';

export interface MemberCaps {
  votes: number;
  titles: number;
}

/** `place` numbers the items of a batch from 1. No two rows may share a vote id or a title id. */
export interface BatchRows {
  size: number;
  votes: (Omit<Vote, 'createdAt'> & { place: number; createdAt: number; retracted: boolean })[];
  marks: (StatusEdit & { place: number })[];
}

export interface Written {
  cursor: number;
  /** The places that changed something. */
  applied: number[];
  /** The places that were turned away because the member is at a cap. */
  overCap: number[];
}

export type WriteRows = (uid: string, rows: BatchRows) => Promise<Written>;

const { placeholder } = sql;

/** Stores a batch in one prepared statement, which is also its transaction. */
export function createRowWriter(db: Database, caps: MemberCaps): WriteRows {
  const uid = sql`${placeholder('uid')}::uuid`;
  const size = sql`${placeholder('size')}::int`;
  const tieOrder = sql`${sql.param(STATUS_TIE_ORDER)}::text[]`;
  // No member has more rows than changes, so nearly every batch skips the count.
  const hasRoom = (table: typeof votes | typeof marks, cap: number, isSameRow: SQL): SQL => sql`case
    when (select base from counter) < ${cap} then true
    when (select count(*) from ${table} where uid = ${uid}) < ${cap} then true
    else exists (select from ${table} held where held.uid = ${uid} and ${isSameRow}) end`;

  const steps = {
    counter: sql`
      insert into ${syncCounters} as held (uid, last_change) values (${uid}, ${size})
      on conflict (uid) do update set last_change = held.last_change + excluded.last_change
      returning last_change, last_change - ${size} as base`,
    sent_votes: sql`
      select *, ${hasRoom(votes, caps.votes, sql`held.id = sent.id`)} as fits
      from json_to_recordset(${placeholder('votes')}) as sent (place int, id uuid, "createdAt" float8,
        "leftId" text, "rightId" text, result text, context text, retracted boolean)`,
    sent_marks: sql`
      select *, ${hasRoom(marks, caps.titles, sql`held.title_id = sent.title ->> 'id'`)} as fits
      from json_to_recordset(${placeholder('marks')})
        as sent (place int, "updatedAt" bigint, status text, title jsonb)`,
    stored_votes: sql`
      insert into ${votes} as held (uid, change, id, created_at, left_id, right_id, result, context, retracted)
      select ${uid}, base + place, id, to_timestamp("createdAt" / 1000), "leftId", "rightId", result,
        context, retracted
      from counter, sent_votes where fits
      on conflict (uid, id) do update set retracted = true, change = excluded.change
        where excluded.retracted and not held.retracted
      returning change`,
    stored_marks: sql`
      insert into ${marks} as held (uid, change, updated_at, title_id, status, title)
      select ${uid}, base + place, "updatedAt", title ->> 'id', status, title
      from counter, sent_marks where fits
      on conflict (uid, title_id) do update set (change, updated_at, status, title) =
          (excluded.change, excluded.updated_at, excluded.status, excluded.title)
        where (excluded.updated_at, array_position(${tieOrder}, excluded.status))
          > (held.updated_at, array_position(${tieOrder}, held.status))
      returning change`,
  };

  const statement = db
    .with(...Object.entries(steps).map(([name, step]) => db.$with(name, {}).as(step)))
    .select({
      cursor: sql`last_change`.mapWith(Number),
      applied: sql<number[]>`array(select (change - base)::int from stored_votes
        union all select (change - base)::int from stored_marks)`,
      overCap: sql<number[]>`array(select place from sent_votes where not fits
        union all select place from sent_marks where not fits)`,
    })
    .from(sql`counter`)
    .prepare('write_sync_batch');

  return async (uid, rows) => {
    const sent = { votes: JSON.stringify(rows.votes), marks: JSON.stringify(rows.marks) };
    const [written] = await statement.execute({ uid, size: rows.size, ...sent });
    return written;
  };
}
