import {
  countOf,
  statusEditSchema,
  voteSchema,
  type AnswerOf,
  type ItemResult,
  type ParsedInputOf,
  type StatusEdit,
  type syncEndpoints,
  type Vote,
  compareEdits,
} from '@reelbout/core';
import type * as z from 'zod';
import type { Database } from '../platform/database';
import { createRowWriter, type BatchRows, type MemberCaps } from './writeRows';

const MEMBER_CAPS: MemberCaps = { votes: 500_000, titles: 100_000 };

const personalVoteSchema = voteSchema.refine(
  (vote) => !vote.listId,
  'A vote in a shared list goes to POST /lists/:id/votes.',
);

type Push = typeof syncEndpoints.push;
type StoreBatch = (uid: string, batch: ParsedInputOf<Push>) => Promise<Omit<AnswerOf<Push>, 'serverTime'>>;

/** An item of a batch, with either its value or what is wrong with it. */
interface Item<Value> {
  id: string | null;
  place: number;
  value?: Value;
  fault?: string;
}

function checkEach<Value>(
  sent: unknown[] = [],
  schema: z.ZodType<Value>,
  placesTaken: number,
): Item<Value>[] {
  return sent.map((item, index) => {
    const named = item as { id?: unknown; title?: { id?: unknown } } | null;
    const id = named?.id ?? named?.title?.id;
    const { data, error } = schema.safeParse(item);
    const issue = error?.issues[0];
    return {
      id: typeof id === 'string' ? id : null,
      place: placesTaken + index + 1,
      value: data,
      fault: issue && [issue.path.join('.'), issue.message].filter(Boolean).join(': '),
    };
  });
}

/** One row an id: the first copy of a vote, unless the batch also takes it back. */
function voteRows(votes: Item<Vote>[], retractions: Item<Vote>[]): BatchRows['votes'] {
  const rows = new Map<string, BatchRows['votes'][number]>();
  [...retractions, ...votes].forEach(({ place, value }, index) => {
    if (!value || rows.has(value.id)) return;
    const { id, leftId, rightId, result, context } = value;
    const [createdAt, retracted] = [Date.parse(value.createdAt), index < retractions.length];
    rows.set(id, { place, id, leftId, rightId, result, context, createdAt, retracted });
  });
  return [...rows.values()];
}

/** One row a title: its newest edit. */
function markRows(statuses: Item<StatusEdit>[]): BatchRows['marks'] {
  const rows = new Map<string, BatchRows['marks'][number]>();
  for (const { place, value } of statuses) {
    if (!value) continue;
    const rival = rows.get(value.title.id);
    if (!rival || compareEdits(value, rival) > 0) rows.set(value.title.id, { ...value, place });
  }
  return [...rows.values()];
}

export function createBatchStore(db: Database, caps = MEMBER_CAPS): StoreBatch {
  const writeRows = createRowWriter(db, caps);

  return async (uid, batch) => {
    const votes = checkEach(batch.votes, personalVoteSchema, 0);
    const retractions = checkEach(batch.retractions, personalVoteSchema, votes.length);
    const statuses = checkEach(batch.statuses, statusEditSchema, votes.length + retractions.length);
    const size = votes.length + retractions.length + statuses.length;

    const written = await writeRows(uid, {
      size,
      votes: voteRows(votes, retractions),
      marks: markRows(statuses),
    });
    const applied = new Set(written.applied);
    const resultsOf = (items: Item<unknown>[], cap: number, noun: string): ItemResult[] =>
      items.map(({ id, place, fault }) => {
        const message = written.overCap.includes(place)
          ? `An account holds up to ${countOf(cap, noun)}.`
          : fault;
        if (message) return { id, outcome: 'rejected', message };
        return { id, outcome: applied.has(place) ? 'applied' : 'duplicate' };
      });

    return {
      results: resultsOf(votes, caps.votes, 'vote'),
      retractionResults: resultsOf(retractions, caps.votes, 'vote'),
      statusResults: resultsOf(statuses, caps.titles, 'title'),
      previousCursor: written.cursor - size,
      cursor: written.cursor,
    };
  };
}
