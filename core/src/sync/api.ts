import * as z from 'zod';
import { defineChannel } from '../api/channel';
import { defineEndpoint } from '../api/endpoint';
import { instantSchema, uuidSchema } from '../api/fields';
import { voteSchema } from '../ranking/vote';
import { statusEditSchema } from './status';

/** The most items of each kind in one batch. */
export const MAX_BATCH_ITEMS = 200;

/** A member's change counter: it rises with every vote, retraction and status that is stored. */
const cursorSchema = z.int().min(0);

// Items are checked one by one, so that a bad one never blocks the rest.
const itemsOf = (what: string): z.ZodOptional<z.ZodArray<z.ZodUnknown>> =>
  z
    .array(z.unknown())
    .max(MAX_BATCH_ITEMS, `Send at most ${MAX_BATCH_ITEMS} at a time.`)
    .optional()
    .describe(`${what}, shaped as GET /sync gives them`);

const itemResultSchema = z.object({
  /** The vote's id or the title's, as it was sent. Null if the item had none. */
  id: z.string().nullable(),
  /** `duplicate` means that the server already holds this change, or one that replaces it. */
  outcome: z.enum(['applied', 'duplicate', 'rejected']),
  message: z.string().optional(),
});

export type ItemResult = z.infer<typeof itemResultSchema>;

export const syncEndpoints = {
  push: defineEndpoint({
    method: 'POST',
    path: '/votes/batch',
    summary: 'Stores votes, retractions and statuses, with a result for each in the order sent',
    access: 'member',
    input: z
      .object({
        votes: itemsOf('Votes'),
        retractions: itemsOf('Votes that were taken back'),
        statuses: itemsOf('Statuses'),
      })
      .refine(
        ({ votes, retractions, statuses }) => votes ?? retractions ?? statuses,
        'Send votes, retractions or statuses.',
      ),
    answer: z.object({
      results: z.array(itemResultSchema),
      retractionResults: z.array(itemResultSchema),
      statusResults: z.array(itemResultSchema),
      /** A device that was at this cursor has missed nothing, and can move on to `cursor`. */
      previousCursor: cursorSchema,
      cursor: cursorSchema,
      serverTime: instantSchema,
    }),
  }),
  pull: defineEndpoint({
    method: 'GET',
    path: '/sync',
    summary: "The member's changes after a cursor, or from the start",
    access: 'member',
    input: z.object({
      cursor: z.coerce.number<number>('Use the cursor of an earlier answer.').int().min(0).default(0),
    }),
    answer: z.object({
      votes: z.array(voteSchema),
      retractions: z.array(voteSchema),
      statuses: z.array(statusEditSchema),
      /** Lower than the one sent only if the server has lost changes, as after a restore from backup. */
      cursor: cursorSchema,
      more: z.boolean(),
      serverTime: instantSchema,
    }),
  }),
};

/** Tells a member's devices of a write. A message without a cursor says that the account itself changed. */
export const syncChannel = defineChannel({
  name: 'sync',
  key: uuidSchema,
  message: z.object({ cursor: cursorSchema.optional() }),
});
