import * as z from 'zod';
import { instantSchema, textLine, uuidSchema } from '../api/fields';
import { titleIdSchema } from '../titles/title';

export const VOTE_RESULTS = ['left', 'right', 'draw'] as const;
export type VoteResult = (typeof VOTE_RESULTS)[number];

export const voteSchema = z
  .object({
    id: uuidSchema,
    leftId: titleIdSchema,
    rightId: titleIdSchema,
    result: z.enum(VOTE_RESULTS),
    /** The reason that was shown for the pair. */
    context: textLine(200).or(z.literal('')),
    createdAt: instantSchema,
    listId: uuidSchema.nullish(),
  })
  .refine((vote) => vote.leftId !== vote.rightId, 'A vote needs two different titles.');

export type Vote = z.infer<typeof voteSchema>;
