import * as z from 'zod';
import { joinOutboxes, type OutboxState } from '../slices/outbox';
import { wholeShelf, type Shelf } from './shelf';

const tagSchema = z.string().or(z.object({ type: z.string(), id: z.string().or(z.number()).optional() }));

const writeSchema = z
  .object({
    id: z.string(),
    endpoint: z.object({
      method: z.enum(['GET', 'POST', 'PUT', 'PATCH', 'DELETE']),
      path: z.string(),
      access: z.enum(['anyone', 'member']),
    }),
    input: z.record(z.string(), z.unknown()),
    label: z.string(),
    invalidates: z.array(tagSchema),
  })
  // The app may have been closed with the call under way.
  .transform((write) => ({ ...write, stage: 'tried' as const }));

const schema = z.object({
  writes: z.array(writeSchema),
  refusals: z.array(z.object({ label: z.string(), message: z.string() })),
});

export const outboxShelf: Shelf<'outbox', OutboxState> = {
  ...wholeShelf('outbox', schema),
  encode: ({ writes, refusals }) => ({
    writes: writes.flatMap(({ stage, ...write }) => (stage === 'done' ? [] : [write])),
    refusals,
  }),
  merge: joinOutboxes,
  adopt: joinOutboxes,
};
